/** Browsers on phones show no PDF inside a page, so pdf.js draws it. */
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import { Column } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import type { PdfViewProps } from './PdfView';
import { Zoomable } from './Zoomable';

const PAGE_PIXELS = 2000;

/** Holds pixels only while it is in view, so a long document costs no more than a short one. */
function Page({ pdf, page, onError }: { pdf: PDFDocumentProxy; page: number; onError(): void }) {
  const { t } = useWording();
  const frame = useRef<HTMLDivElement>(null);
  const [aspectRatio, setAspectRatio] = useState(Math.SQRT1_2);
  useEffect(() => {
    async function draw(canvas: HTMLCanvasElement) {
      const source = await pdf.getPage(page);
      const { width, height } = source.getViewport({ scale: 1 });
      const viewport = source.getViewport({ scale: PAGE_PIXELS / Math.max(width, height) });
      setAspectRatio(width / height);
      Object.assign(canvas, { width: viewport.width, height: viewport.height }).style.width = '100%';
      await source.render({ canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D, viewport })
        .promise;
    }
    const observer = new IntersectionObserver((changes) => {
      frame.current?.replaceChildren();
      if (changes.at(-1)?.isIntersecting && frame.current)
        draw(frame.current.appendChild(document.createElement('canvas'))).catch(onError);
    });
    if (frame.current) observer.observe(frame.current);
    return () => observer.disconnect();
  }, [pdf, page, onError]);
  const label = t('documents.view.page', { page, pages: pdf.numPages });
  return <div ref={frame} role="img" aria-label={label} style={{ aspectRatio }} />;
}

export function PdfView({ bytes, onError }: PdfViewProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  useEffect(() => {
    const loading = import('./openPdf').then(({ openPdf }) => openPdf(bytes));
    loading.then(({ promise }) => promise).then(setPdf, onError);
    return () => void loading.then((task) => task.destroy()).catch(() => {});
  }, [bytes, onError]);
  const pages = Array.from({ length: pdf?.numPages ?? 0 }, (_, index) => index + 1);
  return (
    <Zoomable>
      <Column>
        {pdf && pages.map((page) => <Page key={page} pdf={pdf} page={page} onError={onError} />)}
      </Column>
    </Zoomable>
  );
}
