import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** What a reader finds on each page of a PDF, with single spaces between its pieces. */
export async function readPdf(bytes: Uint8Array): Promise<string[]> {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const pieces = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
    // A mark that the font draws apart from its letter reads as a control character.
    pages.push(pieces.join('').replace(/[\s\p{Cc}]+/gu, ' '));
  }
  await pdf.destroy();
  return pages;
}
