/** pdfkit wraps text in one font and one direction. This wraps and draws text that mixes them. */
import type { Weight } from './fonts';
import { graphemesOf, runsOf, type Run } from './runs';

export interface Style {
  size: number;
  weight: Weight;
  color: string;
}

export const leading = ({ size }: Style) => size * 1.45;

// pdfkit takes a fontkit font, though its types know only files.
const select = (pdf: PDFKit.PDFDocument, { font }: Run, { size }: Style) =>
  pdf.font(font as unknown as Buffer).fontSize(size);

function widthOf(pdf: PDFKit.PDFDocument, text: string, style: Style) {
  return runsOf(text, style.weight).reduce(
    (width, run) => width + select(pdf, run, style).widthOfString(run.text),
    0,
  );
}

function wrapParagraph(pdf: PDFKit.PDFDocument, paragraph: string, style: Style, width: number) {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  const measure = (piece: string) => ({ piece, needed: widthOf(pdf, piece, style) });

  for (const word of paragraph.split(/(?<= )/).map(measure)) {
    const fits = word.needed <= width;
    const pieces = fits ? [word] : graphemesOf(word.piece).map(({ segment }) => measure(segment));
    for (const { piece, needed } of pieces) {
      if (line && used + needed > width) {
        lines.push(line.trimEnd());
        line = '';
        used = 0;
      }
      line += piece;
      used += needed;
    }
  }
  return [...lines, line.trimEnd()];
}

export function wrap(pdf: PDFKit.PDFDocument, text: string, style: Style, width: number) {
  return text
    .normalize()
    .split(/\r?\n/)
    .flatMap((paragraph) => wrapParagraph(pdf, paragraph.replace(/\s+/g, ' '), style, width));
}

/** Draws lines from the top down, and returns the height at which they end. */
export function draw(pdf: PDFKit.PDFDocument, lines: string[], style: Style, x: number, y: number) {
  pdf.fillColor(style.color);
  lines.forEach((line, index) => {
    const baseline = y + index * leading(style) + style.size * 1.07;
    let left = x;
    for (const run of runsOf(line, style.weight)) {
      select(pdf, run, style).text(run.text, left, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      left += pdf.widthOfString(run.text);
    }
  });
  return y + lines.length * leading(style);
}
