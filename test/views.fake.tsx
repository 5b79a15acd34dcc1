import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';

import type {
  DatePickerProps,
  NativeViews,
  PdfFailure,
  PdfViewProps,
} from '../src/services/native-views';
import { useServices } from '../src/services/services-context';

/** `fireEvent.changeText(picker, date)` selects a date, and `fireEvent(picker, 'blur')` dismisses. */
function FakeDatePicker({ value, onChange, onDismiss }: DatePickerProps): ReactElement {
  return (
    <TextInput
      accessibilityLabel="Date picker"
      value={value}
      onChangeText={onChange}
      onBlur={onDismiss}
    />
  );
}

/**
 * Has the label "PDF, 3 pages" or "PDF thumbnail, 3 pages" once the file has been read.
 * `fireEvent(view, 'pageChange', 2)` turns the page.
 */
function FakePdfView({ uri, mode, password, onLoad, onError }: PdfViewProps): ReactElement {
  const { files } = useServices();
  const [pageCount, setPageCount] = useState<number | null>(null);

  const reportResult = useEffectEvent((result: number | PdfFailure) => {
    if (typeof result !== 'number') return onError?.(result);
    setPageCount(result);
    onLoad?.(result);
  });

  useEffect(() => {
    let isCurrent = true;
    void files
      .readBytes(uri)
      .then((bytes) => countPages(bytes, password))
      .catch(() => 'damaged' as const)
      .then((result) => isCurrent && reportResult(result));
    return () => {
      isCurrent = false;
    };
  }, [files, uri, password]);

  const name = mode === 'thumbnail' ? 'PDF thumbnail' : 'PDF';
  return <View accessibilityLabel={pageCount === null ? name : `${name}, ${pageCount} pages`} />;
}

async function countPages(bytes: Uint8Array, password = ''): Promise<number | 'password'> {
  const parseSpeed = ParseSpeeds.Fastest;
  const document = await PDFDocument.load(bytes, { parseSpeed, ignoreEncryption: true });
  if (!document.isEncrypted) return document.getPageCount();
  return PDFDocument.load(bytes, { parseSpeed, password }).then(
    (decryptedDocument) => decryptedDocument.getPageCount(),
    () => 'password',
  );
}

export const fakeViews: NativeViews = {
  DatePicker: FakeDatePicker,
  PdfView: FakePdfView,
  sheetOptions: { presentation: 'formSheet', sheetAllowedDetents: 'fitToContents' },
};
