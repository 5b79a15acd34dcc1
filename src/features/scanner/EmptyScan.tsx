import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { Spinner } from '../../ui/Spinner';
import { StackScreen } from '../../ui/StackScreen';
import { StateCard } from '../../ui/StateCard';
import { Illustration } from '../../ui/illustrations/Illustration';
import { layoutStyles } from '../../ui/layout';

import { CaptureNotice } from './CaptureNotice';
import { CaptureProgressCard } from './ProgressCards';
import type { PageCapture } from './use-page-capture';

function CaptureState({ capture }: { capture: PageCapture }): ReactNode {
  const { t } = useTranslation();
  if (capture.progress) {
    return (
      <View style={[layoutStyles.fill, layoutStyles.stack, styles.progress]}>
        <Illustration name="scanner" height={168} />
        <CaptureProgressCard {...capture.progress} />
      </View>
    );
  }
  if (capture.isBusy) return <Spinner size="large" style={layoutStyles.fill} />;

  const retryButton = (
    <Button variant="plain" label={t('common.tryAgain')} onPress={() => capture.open('scanner')} />
  );
  if (capture.result?.status === 'cameraDenied') {
    return (
      <>
        <StateCard
          illustration="camera"
          title={t('attachments.cameraDenied.title')}
          message={t('scanner.cameraDenied')}
          action={{ label: t('common.openSettings'), onPress: capture.openSettings }}
        />
        {retryButton}
      </>
    );
  }
  if (capture.result?.status === 'unavailable') {
    return (
      <>
        <StateCard
          illustration="scanner"
          title={t('scanner.unavailable.title')}
          message={t('scanner.unavailable.message')}
          action={{ label: t('scanner.takePhoto'), onPress: () => capture.open('camera') }}
        />
        {retryButton}
      </>
    );
  }
  return (
    <>
      <CaptureNotice capture={capture} />
      <StateCard
        illustration="scanner"
        title={t('scanner.empty.title')}
        message={t('scanner.empty.message')}
        action={{ label: t('scanner.addPages'), onPress: () => capture.open() }}
      />
    </>
  );
}

/** The screen while the scan has no pages. */
export function EmptyScan({ capture }: { capture: PageCapture }): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen header={{ exit: 'close', title: t('scanner.title') }}>
      <CaptureState capture={capture} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center' },
});
