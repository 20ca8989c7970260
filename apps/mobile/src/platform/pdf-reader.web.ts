/** pdf.js, in a script of its own that is loaded when the first PDF is opened. */
import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

export const WORKER_URL = '/vendor/pdf.worker.min.mjs';
GlobalWorkerOptions.workerSrc = WORKER_URL;

// The worker takes over the buffer that it is given, so it gets a copy.
export const openPdf = (bytes: Uint8Array) =>
  getDocument({ data: bytes.slice(), isEvalSupported: false });
