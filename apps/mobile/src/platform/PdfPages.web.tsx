import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';
import type { PdfPagesProps } from './PdfPages';

/** Small print stays sharp when it is pinched to twice its size. */
const SHARPNESS = 2;
const WIDEST_CANVAS = 2000;
const LETTER_SHAPE = 8.5 / 11;

async function startViewer() {
  const { startWorker } = await import('./pdf-reader.web');
  await startWorker();
}

export function warmPdfViewer(): void {
  // Opening a PDF tries again, and says so if it fails.
  startViewer().catch(() => {});
}

export async function keepPdfViewer(): Promise<void> {
  // On a first visit the service worker may still be installing, and would miss these fetches.
  void navigator.serviceWorker?.ready.then(({ active }) => active?.postMessage('keep-pdf-viewer'));
  await startViewer();
}

export function PdfPages({ bytes, title, pageLabel, onLoad, onError }: PdfPagesProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const loaded = useEffectEvent(onLoad);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    let shown = true;
    const opening = import('./pdf-reader.web').then(({ openPdf }) => openPdf(bytes));
    opening
      .then(async ({ promise }) => {
        const opened = await promise;
        if (!shown) return;
        setPdf(opened);
        loaded();
      })
      .catch(() => shown && failed());
    return () => {
      shown = false;
      opening.then((task) => task.destroy()).catch(() => {});
    };
  }, [bytes]);

  return (
    <div role="document" aria-label={title} tabIndex={0} style={styles.scroller}>
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <Page
            key={index}
            pdf={pdf}
            number={index + 1}
            label={pageLabel(index + 1, pdf.numPages)}
            onError={onError}
          />
        ))}
    </div>
  );
}

interface PageProps {
  pdf: PDFDocumentProxy;
  number: number;
  label: string;
  onError: () => void;
}

/** Only pages in view have a canvas, so a long document opens as fast as a short one. */
function Page({ pdf, number, label, onError }: PageProps) {
  const frame = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const [inView, setInView] = useState(number === 1);
  const [shape, setShape] = useState(LETTER_SHAPE);
  const [text, setText] = useState('');
  const failed = useEffectEvent(onError);

  useEffect(() => {
    const observer = new IntersectionObserver((changes) =>
      setInView(changes.at(-1)?.isIntersecting ?? false),
    );
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const target = canvas.current;
    if (!inView || !target) return;
    let wanted = true;
    let stopDrawing = () => {};

    async function draw(onto: HTMLCanvasElement) {
      const page = await pdf.getPage(number);
      if (!wanted) return;
      const width = Math.min(WIDEST_CANVAS, onto.clientWidth * devicePixelRatio * SHARPNESS);
      const viewport = page.getViewport({
        scale: width / page.getViewport({ scale: 1 }).width,
      });
      setShape(viewport.width / viewport.height);
      onto.width = viewport.width;
      onto.height = viewport.height;
      const drawing = page.render({ canvas: onto, viewport });
      stopDrawing = () => drawing.cancel();
      await drawing.promise;

      const { items } = await page.getTextContent();
      setText(
        items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join(''),
      );
    }

    draw(target).catch(() => wanted && failed());
    return () => {
      wanted = false;
      stopDrawing();
    };
  }, [pdf, number, inView]);

  return (
    <div ref={frame} role="group" aria-label={label} style={{ ...styles.page, aspectRatio: shape }}>
      {inView && <canvas ref={canvas} aria-hidden style={styles.canvas} />}
      <p style={styles.spoken}>{text}</p>
    </div>
  );
}

const styles = {
  scroller: { position: 'absolute', inset: 0, overflowY: 'auto', padding: 8, outlineOffset: -2 },
  page: { position: 'relative', marginBottom: 8, background: 'white' },
  canvas: { position: 'absolute', width: '100%', height: '100%' },
  spoken: {
    position: 'absolute',
    width: 1,
    height: 1,
    margin: 0,
    overflow: 'hidden',
    clipPath: 'inset(50%)',
  },
} satisfies Record<string, CSSProperties>;
