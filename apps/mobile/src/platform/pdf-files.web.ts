import type * as phone from './pdf-files';

const asFile = (bytes: Uint8Array, filename: string) =>
  new File([bytes.slice()], filename, { type: 'application/pdf' });

let printFrame: HTMLIFrameElement | undefined;
let address: string | undefined;

export const removeTemporaryPdfs: typeof phone.removeTemporaryPdfs = async () => {
  printFrame?.remove();
  if (address) URL.revokeObjectURL(address);
};

/** No event says when a print or a download is done, so each lasts until the next one. */
const temporaryPdf: typeof phone.temporaryPdf = (bytes, filename) => {
  void removeTemporaryPdfs();
  address = URL.createObjectURL(asFile(bytes, filename));
  return address;
};

/** A phone's browser cannot print a PDF in a frame. It prints from its share sheet. */
export const canPrint: typeof phone.canPrint = () =>
  navigator.pdfViewerEnabled && matchMedia('(pointer: fine)').matches;

export const canShare: typeof phone.canShare = () =>
  'canShare' in navigator && navigator.canShare({ files: [asFile(new Uint8Array(1), 'a.pdf')] });

export const printPdf: typeof phone.printPdf = async (bytes, filename) => {
  const frame = document.createElement('iframe');
  frame.src = temporaryPdf(bytes, filename);
  frame.hidden = true;
  frame.onload = () => frame.contentWindow?.print();
  printFrame = document.body.appendChild(frame);
};

/** Downloads the file where the browser cannot share it. */
export const sharePdf: typeof phone.sharePdf = async (bytes, filename) => {
  if (!canShare()) {
    const link = document.createElement('a');
    link.href = temporaryPdf(bytes, filename);
    link.download = filename;
    link.click();
    return;
  }
  try {
    await navigator.share({ files: [asFile(bytes, filename)] });
  } catch (error) {
    const wasClosed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasClosed) throw error;
  }
};
