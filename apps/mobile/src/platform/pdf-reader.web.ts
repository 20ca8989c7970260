/** pdf.js, in a script of its own that is loaded when the first PDF is wanted. */
import { getDocument, GlobalWorkerOptions, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';

GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';

/** Fetched only by a PDF that needs them: a scan, a form's tick boxes, Asian text with no font. */
const RESOURCES = {
  wasmUrl: '/vendor/pdfjs/wasm/',
  standardFontDataUrl: '/vendor/pdfjs/standard_fonts/',
  cMapUrl: '/vendor/pdfjs/cmaps/',
  iccUrl: '/vendor/pdfjs/iccs/',
};

let worker: PDFWorker | undefined;

/** One worker reads every PDF, since starting it takes longer than drawing a page. */
export async function startWorker(): Promise<PDFWorker> {
  if (worker) return worker;
  // pdf.js never tries again once its worker has failed to load, so the script is fetched first.
  const response = await fetch(GlobalWorkerOptions.workerSrc);
  if (!response.ok) throw new Error(`The PDF worker's script answered ${response.status}`);
  await response.arrayBuffer();
  worker ??= new PDFWorker();
  return worker;
}

export async function openPdf(bytes: Uint8Array) {
  return getDocument({
    // The worker takes over the buffer that it is given, so it gets a copy.
    data: bytes.slice(),
    worker: await startWorker(),
    isEvalSupported: false,
    ...RESOURCES,
  });
}
