import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../domain/attachment';
import { useRecordPageCount } from '../../queries/attachments';
import type { PdfFailure } from '../../services/native-views';
import { useServices } from '../../services/services-context';
import { Badge } from '../../ui/Badge';
import { layoutStyles } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';

import { PdfPasswordForm } from './PdfPasswordForm';

interface PagedPdfProps {
  uri: string;
  attachment: Attachment;
  /** Also called when the password prompt appears. */
  onLoad: () => void;
  onDamaged: () => void;
}

export function PagedPdf({ uri, attachment, onLoad, onDamaged }: PagedPdfProps): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = useServices().views;
  const recording = useRecordPageCount(attachment);
  const [password, setPassword] = useState<string>();
  const [needsPassword, setNeedsPassword] = useState(false);
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(0);

  function handleLoad(loadedPageCount: number): void {
    setPageCount(loadedPageCount);
    if (loadedPageCount !== attachment.pageCount) recording.mutate(loadedPageCount);
    onLoad();
  }

  function handleError(failure: PdfFailure): void {
    if (failure === 'damaged') return onDamaged();
    setNeedsPassword(true);
    onLoad();
  }

  function tryPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setNeedsPassword(false);
  }

  if (needsPassword) return <PdfPasswordForm refusedPassword={password} onSubmit={tryPassword} />;
  return (
    <>
      <View style={layoutStyles.fill}>
        <PdfView
          uri={uri}
          mode="paged"
          password={password}
          onLoad={handleLoad}
          onPageChange={setPageNumber}
          onError={handleError}
        />
      </View>
      <View style={styles.pageIndicator}>
        {pageCount > 0 && (
          <Badge tone="neutral" label={t('attachments.viewer.page', { pageNumber, pageCount })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pageIndicator: { minHeight: 46, alignItems: 'center', paddingVertical: SPACING.md },
});
