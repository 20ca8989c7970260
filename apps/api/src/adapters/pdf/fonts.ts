/**
 * No one font has every script, and a PDF silently drops what its font lacks. Noto comes in small
 * slices with an index of their characters, so only the slices that a text needs are ever read.
 */
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const require = createRequire(import.meta.url);

/** In order of preference: Chinese, Japanese and Korean share many characters. */
const FAMILIES = [
  'noto-sans',
  'noto-sans-arabic',
  'noto-sans-hebrew',
  'noto-sans-thai',
  'noto-sans-armenian',
  'noto-sans-bengali',
  'noto-sans-ethiopic',
  'noto-sans-gujarati',
  'noto-sans-gurmukhi',
  'noto-sans-khmer',
  'noto-sans-tamil',
  'noto-sans-sc',
  'noto-sans-jp',
  'noto-sans-tc',
  'noto-sans-kr',
];

export type Weight = 400 | 700;

interface Slice {
  file: string;
  ranges: (readonly [first: number, last: number])[];
}

/** Reads `U+0400-045F,U+2116`. */
function parseRanges(list: string): Slice['ranges'] {
  return list.split(',').map((range) => {
    const [first = '', last = first] = range.trim().slice(2).split('-');
    return [parseInt(first, 16), parseInt(last, 16)];
  });
}

const slicesByFamily = new Map<string, Slice[]>();

function slicesOf(family: string): Slice[] {
  const known = slicesByFamily.get(family);
  if (known) return known;

  const folder = `@fontsource-variable/${family}`;
  const index = require(`${folder}/unicode.json`) as Record<string, string>;
  // As in CSS, a later slice wins. Basic Latin comes last.
  const slices = Object.entries(index)
    .reverse()
    .map(([name, ranges]) => ({
      file: `${folder}/files/${family}-${name.replace(/[[\]]/g, '')}-wght-normal.woff2`,
      ranges: parseRanges(ranges),
    }));
  slicesByFamily.set(family, slices);
  return slices;
}

const opened = new Map<string, Font>();

function open(file: string, weight: Weight): Font {
  const key = `${file} ${weight}`;
  const known = opened.get(key);
  if (known) return known;

  const variable = create(readFileSync(require.resolve(file))) as Font;
  const font = variable.getVariation({ wght: weight });
  // pdfkit takes fonts of one name for one font, and all slices and weights of a family share theirs.
  Object.defineProperty(font, 'postscriptName', { value: `Noto${opened.size}` });
  opened.set(key, font);
  return font;
}

function fontWith(codePoints: number[], weight: Weight): Font | undefined {
  for (const family of FAMILIES) {
    for (const { file, ranges } of slicesOf(family)) {
      const listed = (point: number) => ranges.some(([from, to]) => from <= point && point <= to);
      if (!codePoints.every(listed)) continue;
      const font = open(file, weight);
      if (codePoints.every((point) => font.hasGlyphForCodePoint(point))) return font;
    }
  }
}

/** The font for a letter with its marks. One that no font has is drawn as a box, never left out. */
export function fontFor(grapheme: string, weight: Weight): Font {
  const codePoints = Array.from(grapheme, (character) => character.codePointAt(0) ?? 0);
  return (
    fontWith(codePoints, weight) ??
    fontWith(codePoints.slice(0, 1), weight) ??
    open('@fontsource-variable/noto-sans/files/noto-sans-latin-wght-normal.woff2', weight)
  );
}
