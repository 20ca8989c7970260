import { buffer } from 'node:stream/consumers';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { localeOf } from '@insurance/domain/language';
import PDFDocument from 'pdfkit';
import { drawCard } from './card';
import type { Labelled, PdfBlock, PdfContent } from './content';
import { page, RULE, styles } from './page';
import { draw, leading, wrap, type Style } from './typesetting';

const LABEL_WIDTH = 170;
const ROW_PADDING = 5;
const BLOCK_GAP = 12;

/** Writes down the page, and on to a new one when this one is full. */
class Letter {
  private y = 0;

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly insurer: PdfContent['insurer'],
  ) {
    this.startPage();
  }

  add(block: PdfBlock) {
    if ('heading' in block) return this.addHeading(block.heading);
    if ('text' in block) this.write(block.text, styles.body);
    if ('smallPrint' in block) this.write(block.smallPrint, styles.small);
    if ('rows' in block) block.rows.forEach((row) => this.addRow(row));
    if ('card' in block) this.y = drawCard(this.pdf, block.card, this.insurer.colors.brand, this.y);
    if ('figure' in block) {
      this.write(block.figure[0], styles.label);
      this.write(block.figure[1], styles.figure);
    }
    this.y += BLOCK_GAP;
  }

  addTitle(title: string) {
    this.write(title, styles.title);
    this.y += BLOCK_GAP;
  }

  private addHeading(heading: string) {
    // A heading is never the last thing on its page.
    this.makeRoom(4 * leading(styles.body));
    this.y += ROW_PADDING;
    this.write(heading, styles.heading);
    this.y += ROW_PADDING;
  }

  private addRow([label, value]: Labelled) {
    const labelLines = wrap(this.pdf, label, styles.label, LABEL_WIDTH - BLOCK_GAP);
    this.makeRoom(labelLines.length * leading(styles.label) + ROW_PADDING);
    this.pdf.rect(page.left, this.y, page.width, 0.5).fill(RULE);
    this.y += ROW_PADDING;
    draw(this.pdf, labelLines, styles.label, page.left, this.y);
    this.write(value, styles.value, LABEL_WIDTH, labelLines.length);
    this.y += ROW_PADDING;
  }

  private write(text: string, style: Style, indent = 0, fewestLines = 1) {
    const lines = wrap(this.pdf, text, style, page.width - indent);
    while (lines.length < fewestLines) lines.push('');
    for (const line of lines) {
      this.makeRoom(leading(style));
      this.y = draw(this.pdf, [line], style, page.left + indent, this.y);
    }
  }

  private makeRoom(height: number) {
    if (this.y + height > page.bottom) this.startPage();
  }

  private startPage() {
    const { pdf } = this;
    const { name, legalName, address, phones, colors } = this.insurer;
    const footer = `${legalName} · ${address} · ${phones.service}`;

    pdf.addPage({ size: 'LETTER', margin: 0 });
    draw(
      pdf,
      wrap(pdf, footer, styles.small, page.width),
      styles.small,
      page.left,
      page.bottom + 14,
    );
    const end = draw(pdf, [name], styles.heading, page.left, page.top) + ROW_PADDING;
    pdf.rect(page.left, end, page.width, 3).fill(colors.brand);
    this.y = end + 2 * BLOCK_GAP;
  }
}

export async function render({ insurer, language, title, blocks }: PdfContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    lang: localeOf[language],
    displayTitle: true,
    info: { Title: title, Author: insurer.legalName },
  });
  const bytes = buffer(pdf);
  const letter = new Letter(pdf, insurer);

  letter.addTitle(title);
  for (const block of blocks) {
    await yieldToOthers();
    letter.add(block);
  }
  pdf.end();
  return bytes;
}
