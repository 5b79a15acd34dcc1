import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { ScanPage } from '../../operations/scan-page';
import type { RootScreenProps } from '../../routes';
import { useServices } from '../../services/services-context';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useShowToast } from '../../ui/Toast';
import { layoutStyles } from '../../ui/layout';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { useSheet } from '../../ui/use-sheet';

import { CropEditor } from './CropEditor';
import { EmptyScan } from './EmptyScan';
import { ScanReview } from './ScanReview';
import { usePageCapture } from './use-page-capture';
import { usePageList } from './use-page-list';
import { usePdfBuild } from './use-pdf-build';

export function ScannerScreen({ navigation, route }: RootScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const showToast = useShowToast();
  const list = usePageList();
  const capture = usePageCapture(list);
  const build = usePdfBuild(route.params.itemId);
  const deleteSheet = useSheet();
  const [isCropping, setIsCropping] = useState(false);

  const page = list.pages[list.selectedIndex];
  const pageNumber = list.selectedIndex + 1;
  const pageCount = list.pages.length;
  const subtitle = t('scanner.pageOf', { number: pageNumber, pageCount });
  const unsavedCount = pageCount + (capture.progress?.pageCount ?? 0);

  // Going back from cropping or from the build returns to the review.
  const isReviewing = !isCropping && !build.isBusy;
  usePreventRemove(!isReviewing, () => (isCropping ? setIsCropping(false) : build.cancel()));
  const guard = useLeaveGuard(isReviewing && unsavedCount > 0);

  function applyCrop(croppedPage: ScanPage): void {
    list.update(croppedPage);
    setIsCropping(false);
  }

  function deletePage(): void {
    if (page) list.remove(page);
    capture.reset();
    device.playHaptic('success');
  }

  function attachPdf(): void {
    capture.reset();
    build.start(list.pages, () => {
      showToast(t('scanner.attached'));
      guard.leave(() => navigation.goBack());
    });
  }

  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      {!page && <EmptyScan capture={capture} />}
      {page && isCropping && <CropEditor page={page} subtitle={subtitle} onApply={applyCrop} />}
      {page && !isCropping && (
        <ScanReview
          list={list}
          page={page}
          capture={capture}
          build={build}
          subtitle={subtitle}
          onCrop={() => setIsCropping(true)}
          onDelete={deleteSheet.open}
          onDone={attachPdf}
        />
      )}
      <ConfirmSheet
        control={deleteSheet}
        title={t('scanner.deletePage.title', { number: pageNumber })}
        message={t('scanner.deletePage.message')}
        confirmLabel={t('scanner.deletePage.confirm')}
        onConfirm={deletePage}
      />
      <ConfirmSheet
        control={guard.confirmSheet}
        title={t('scanner.discard.title')}
        message={t('scanner.discard.message', { count: unsavedCount })}
        confirmLabel={t('common.discard')}
        cancelLabel={t('editor.discard.keep')}
        onConfirm={guard.confirmLeave}
      />
    </GestureHandlerRootView>
  );
}
