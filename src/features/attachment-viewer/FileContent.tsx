import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Attachment } from '../../domain/attachment';
import { removeExtension } from '../../domain/file-name';
import { QueryContent, type QueryState } from '../../ui/QueryContent';
import { Spinner } from '../../ui/Spinner';
import { StateCard } from '../../ui/StateCard';
import { layoutStyles } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';

import { PagedPdf } from './PagedPdf';
import { ZoomableImage } from './ZoomableImage';

interface FileContentProps {
  attachment: Attachment;
  uriQuery: QueryState<string | null>;
}

/** The file, or the reason why it cannot be shown. */
export function FileContent({ attachment, uriQuery }: FileContentProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'damaged'>('loading');
  const uri = uriQuery.data;

  if (uriQuery.isError || uri === null || status === 'damaged') {
    const problem = status === 'damaged' ? 'damaged' : 'missing';
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[layoutStyles.column, styles.state]}>
        <QueryContent query={uriQuery}>
          {() => (
            <StateCard
              illustration={problem === 'damaged' ? 'error' : 'missing'}
              title={t(`attachments.viewer.${problem}.title`)}
              message={t(`attachments.viewer.${problem}.message`)}
            />
          )}
        </QueryContent>
      </ScrollView>
    );
  }

  const statusProps = { onLoad: () => setStatus('loaded'), onDamaged: () => setStatus('damaged') };
  return (
    <>
      {status === 'loading' && <Spinner size="large" style={StyleSheet.absoluteFill} />}
      {uri && attachment.kind === 'pdf' && (
        <PagedPdf uri={uri} attachment={attachment} {...statusProps} />
      )}
      {uri && attachment.kind === 'image' && (
        <ZoomableImage uri={uri} label={removeExtension(attachment.fileName)} {...statusProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
});
