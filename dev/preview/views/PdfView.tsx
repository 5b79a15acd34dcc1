// Defines `globalThis.pdfjsWorker`, so pdf.js parses on the main thread and needs no second bundle.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
import './pdf-view.css';

import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  type PointerEvent,
  type ReactElement,
  type UIEvent,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import type { PdfViewProps } from '../../../src/services/native-views';

import { PdfPage } from './PdfPage';

const RENDERED_WIDTH_PIXELS = { thumbnail: 320, paged: 1400 };
const MIN_SWIPE_PIXELS = 40;

/** Lets a mouse drag turn the page. Touch and trackpad scroll natively. */
function trackMouseSwipe({ currentTarget: pager, clientX, pointerType }: PointerEvent): void {
  if (pointerType !== 'mouse') return;
  function finishSwipe(event: MouseEvent): void {
    const distance = clientX - event.clientX;
    if (Math.abs(distance) < MIN_SWIPE_PIXELS) return;
    pager.scrollBy({ left: Math.sign(distance) * pager.clientWidth, behavior: 'smooth' });
  }
  window.addEventListener('pointerup', finishSwipe, { once: true });
}

export function PdfView(props: PdfViewProps): ReactElement {
  const { uri, mode, password, onLoad, onPageChange, onError } = props;
  const [document, setDocument] = useState<PDFDocumentProxy | null>(null);
  const [currentPageNumber, setCurrentPageNumber] = useState(1);

  const handleLoad = useEffectEvent((loadedDocument: PDFDocumentProxy) => {
    setDocument(loadedDocument);
    onLoad?.(loadedDocument.numPages);
  });
  const handleError = useEffectEvent((error: Error) =>
    onError?.(error.name === 'PasswordException' ? 'password' : 'damaged'),
  );

  useEffect(() => {
    const task = getDocument({ url: uri, password, verbosity: 0 });
    task.promise.then(
      (loadedDocument) => task.destroyed || handleLoad(loadedDocument),
      (error: Error) => task.destroyed || handleError(error),
    );
    return () => {
      setDocument(null);
      void task.destroy();
    };
  }, [uri, password]);

  function handleScroll({ currentTarget }: UIEvent): void {
    const pageNumber = Math.round(currentTarget.scrollLeft / currentTarget.clientWidth) + 1;
    if (!pageNumber || pageNumber === currentPageNumber) return;
    setCurrentPageNumber(pageNumber);
    onPageChange?.(pageNumber);
  }

  const isPaged = mode === 'paged';
  const pagerProps = {
    role: 'group',
    'aria-label': 'PDF',
    tabIndex: 0,
    onScroll: handleScroll,
    onPointerDown: trackMouseSwipe,
  };
  return (
    <div className={`pdf-view pdf-view-${mode}`} {...(isPaged && pagerProps)}>
      {document &&
        Array.from({ length: isPaged ? document.numPages : 1 }, (_, index) => (
          <div key={index}>
            {Math.abs(index + 1 - currentPageNumber) <= 1 && (
              <PdfPage
                document={document}
                pageNumber={index + 1}
                widthPixels={RENDERED_WIDTH_PIXELS[mode]}
              />
            )}
          </div>
        ))}
    </div>
  );
}
