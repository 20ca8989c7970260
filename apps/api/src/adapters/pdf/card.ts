import type { Labelled, PdfCard } from './content';
import { page, styles } from './page';
import { draw, wrap, type Style } from './typesetting';

const WIDTH = 396;
const PADDING = 16;
const GAP = 8;

/** Draws a framed card that grows with what it says, and returns the height at which it ends. */
export function drawCard(pdf: PDFKit.PDFDocument, card: PdfCard, brand: string, top: number) {
  const left = page.left + PADDING;
  const inner = WIDTH - 2 * PADDING;

  const write = (text: string, style: Style, y: number, x = left, width = inner) =>
    draw(pdf, wrap(pdf, text, style, width), style, x, y);

  function writeLine(fields: Labelled[], y: number) {
    const width = inner / fields.length;
    const ends = fields.map(([label, value], index) => {
      const x = left + index * width;
      return write(value, styles.value, write(label, styles.small, y, x, width), x, width - GAP);
    });
    return Math.max(...ends) + GAP;
  }

  let y = write(card.title, styles.heading, top + PADDING - 4);
  y = write(card.subtitle, styles.label, y) + GAP;
  pdf.rect(page.left, y, WIDTH, 3).fill(brand);
  y = card.lines.reduce((end, fields) => writeLine(fields, end), y + 3 + GAP);
  y = write(card.notice, styles.small, y) + PADDING - 4;

  pdf
    .roundedRect(page.left, top, WIDTH, y - top, 10)
    .lineWidth(1.5)
    .stroke(brand);
  return y;
}
