import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type ReactElement, useEffect, useRef, useState } from 'react';

interface PdfPageProps {
  document: PDFDocumentProxy;
  pageNumber: number;
  widthPixels: number;
}

/** The canvas is `hidden` until its page has been drawn. */
export function PdfPage({ document, pageNumber, widthPixels }: PdfPageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    async function drawPage(): Promise<void> {
      const page = await document.getPage(pageNumber);
      const canvas = canvasRef.current;
      if (!canvas) return;
      const scale = widthPixels / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      setIsDrawn(true);
    }
    drawPage().catch((error: unknown) => {
      // Closing the document rejects its outstanding work.
      if (!document.loadingTask.destroyed) throw error;
    });
  }, [document, pageNumber, widthPixels]);

  return <canvas ref={canvasRef} hidden={!isDrawn} />;
}
