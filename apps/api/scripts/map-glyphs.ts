/**
 * MapLibre on phones draws text only from glyph files: for each letter, a bitmap of distances to
 * its outline. The tools that make them are native programs, and one small range is all we need.
 */
import { create, type Font, type Glyph } from 'fontkit';
import { PbfWriter } from 'pbf';

const FONT_SIZE = 24;
const BORDER = 3;
const REACH = 8;
const ON_OUTLINE = 191;
/** `top` counts from the top of the line, which MapLibre takes to be this far above the baseline. */
const ASCENT = 26;
const STEPS_PER_CURVE = 8;

type Point = [x: number, y: number];
type Edge = [from: Point, to: Point];

function pointOnCurve(controls: Point[], t: number): Point {
  const between = controls.slice(1).map(([x, y], index): Point => {
    const [fromX, fromY] = controls[index] ?? [x, y];
    return [fromX + (x - fromX) * t, fromY + (y - fromY) * t];
  });
  return between.length > 1 ? pointOnCurve(between, t) : (between[0] ?? [0, 0]);
}

function edgesOf(glyph: Glyph, scale: number): Edge[] {
  const edges: Edge[] = [];
  let start: Point = [0, 0];
  let pen = start;
  for (const { command, args } of glyph.path.commands) {
    const points = args.flatMap((x, i): Point[] =>
      i % 2 ? [] : [[x * scale, (args[i + 1] ?? 0) * scale]],
    );
    if (command === 'moveTo') {
      start = pen = points[0] ?? pen;
      continue;
    }
    const controls = [pen, ...(command === 'closePath' ? [start] : points)];
    for (let step = 1; step <= STEPS_PER_CURVE; step++) {
      const next = pointOnCurve(controls, step / STEPS_PER_CURVE);
      edges.push([pen, next]);
      pen = next;
    }
  }
  return edges;
}

/** Positive inside the letter. */
function depthAt([x, y]: Point, edges: Edge[]): number {
  let nearest = REACH;
  let winding = 0;
  for (const [[x1, y1], [x2, y2]] of edges) {
    const [dx, dy] = [x2 - x1, y2 - y1];
    const along = ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy || 1);
    const t = Math.max(0, Math.min(1, along));
    nearest = Math.min(nearest, Math.hypot(x1 + dx * t - x, y1 + dy * t - y));
    const isCrossed = y1 <= y !== y2 <= y && x < x1 + ((y - y1) / dy) * dx;
    if (isCrossed) winding += Math.sign(dy);
  }
  return winding === 0 ? -nearest : nearest;
}

function writeGlyph([font, codePoint]: [Font, number], pbf: PbfWriter) {
  const glyph = font.glyphForCodePoint(codePoint);
  const scale = FONT_SIZE / font.unitsPerEm;
  const edges = edgesOf(glyph, scale);
  const box = edges.length > 0 ? glyph.bbox : { minX: 0, minY: 0, maxX: 0, maxY: 0 };
  const left = Math.floor(box.minX * scale);
  const top = Math.ceil(box.maxY * scale);
  const width = Math.ceil(box.maxX * scale) - left;
  const height = top - Math.floor(box.minY * scale);

  pbf.writeVarintField(1, codePoint);
  if (edges.length > 0) {
    const columns = width + 2 * BORDER;
    const bitmap = new Uint8ClampedArray(columns * (height + 2 * BORDER)).map((_, index) => {
      const x = left - BORDER + (index % columns) + 0.5;
      const y = top + BORDER - Math.floor(index / columns) - 0.5;
      return ON_OUTLINE + (depthAt([x, y], edges) * 256) / REACH;
    });
    pbf.writeBytesField(2, Uint8Array.from(bitmap));
  }
  pbf.writeVarintField(3, width);
  pbf.writeVarintField(4, height);
  pbf.writeSVarintField(5, left);
  pbf.writeSVarintField(6, top - ASCENT);
  pbf.writeVarintField(7, Math.round(glyph.advanceWidth * scale));
}

function writeFontStack(font: Font, pbf: PbfWriter) {
  pbf.writeStringField(1, 'Overpass');
  pbf.writeStringField(2, '0-255');
  for (const codePoint of font.characterSet.filter((code) => code >= 32 && code < 256)) {
    pbf.writeMessage(3, writeGlyph, [font, codePoint]);
  }
}

/** The range 0-255 of a font, in the protocol buffer that MapLibre reads. */
export function drawGlyphs(fontFile: Buffer): Uint8Array {
  const pbf = new PbfWriter();
  pbf.writeMessage(1, writeFontStack, create(fontFile) as Font);
  return pbf.finish();
}
