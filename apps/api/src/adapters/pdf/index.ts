import type { PdfContent } from './content';

export type { Labelled, PdfBlock } from './content';

/** Loads the PDF library and the fonts on first use, so that the server starts without them. */
export async function renderPdf(content: PdfContent): Promise<Buffer> {
  const { render } = await import('./render');
  return render(content);
}
