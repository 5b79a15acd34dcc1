import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { joinParts } from '../../i18n/item-text';
import { rotatePage, type ScanPage } from '../../operations/scan-page';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { Toolbar, ToolButton } from '../../ui/Toolbar';
import { layoutStyles, useBottomPadding } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';

import { CaptureNotice } from './CaptureNotice';
import { PagePreview } from './PagePreview';
import { PageStrip } from './PageStrip';
import { BuildProgressCard, CaptureProgressCard } from './ProgressCards';
import type { PageCapture } from './use-page-capture';
import type { PageList } from './use-page-list';
import type { PdfBuild } from './use-pdf-build';

interface ScanReviewProps {
  list: PageList;
  /** The selected page of `list`. */
  page: ScanPage;
  capture: PageCapture;
  build: PdfBuild;
  subtitle: string;
  onCrop: () => void;
  onDelete: () => void;
  onDone: () => void;
}

function ReviewControls({
  list,
  page,
  capture,
  build,
  onCrop,
  onDelete,
}: ScanReviewProps): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const footerStyle = [layoutStyles.column, styles.footer, { paddingBottom }];

  function addPages(): void {
    build.reset();
    capture.open();
  }

  if (build.progress) {
    return (
      <View style={footerStyle}>
        <BuildProgressCard {...build.progress} />
        <Button variant="secondary" label={t('common.cancel')} onPress={build.cancel} />
      </View>
    );
  }
  if (capture.progress) {
    return (
      <View style={footerStyle}>
        <CaptureProgressCard {...capture.progress} />
      </View>
    );
  }
  return (
    <>
      <PageStrip list={list} onAdd={addPages} />
      <Toolbar>
        <ToolButton
          icon="crop-outline"
          label={t('scanner.crop.title')}
          isDisabled={capture.isBusy}
          onPress={onCrop}
        />
        <ToolButton
          icon="refresh-outline"
          label={t('scanner.rotate')}
          isDisabled={capture.isBusy}
          onPress={() => list.update(rotatePage(page))}
        />
        <ToolButton
          isDestructive
          icon="trash-outline"
          label={t('common.delete')}
          isDisabled={capture.isBusy}
          onPress={onDelete}
        />
      </Toolbar>
    </>
  );
}

export function ScanReview(props: ScanReviewProps): ReactNode {
  const { list, page, capture, build, subtitle, onDone } = props;
  const { t } = useTranslation();
  const previewLabel = joinParts([
    subtitle,
    page.rotation !== 0 && t('scanner.rotated', { degrees: page.rotation }),
  ]);
  const doneButton = (
    <Button
      isCompact
      label={t('common.done')}
      isBusy={build.progress !== undefined}
      isDisabled={capture.isBusy}
      onPress={onDone}
    />
  );

  return (
    <ScreenFrame>
      <Header exit="close" title={t('scanner.title')} subtitle={subtitle} actions={doneButton} />
      <ScrollView tabIndex={0} style={styles.notice} contentContainerStyle={layoutStyles.column}>
        {build.failure ? (
          <Notice
            tone="danger"
            title={t('scanner.build.errorTitle')}
            message={t(`scanner.build.${build.failure}`)}
          />
        ) : (
          <CaptureNotice capture={capture} />
        )}
      </ScrollView>
      <PagePreview
        page={page}
        label={previewLabel}
        onSwipe={(step) => list.select(list.selectedIndex + step)}
      />
      <ReviewControls {...props} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // With large text a notice scrolls, so that the page and its controls stay on the screen.
  notice: { flexGrow: 0, maxHeight: '30%' },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
