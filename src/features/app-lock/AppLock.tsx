import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '../../ui/Button';
import { MessageScreen } from '../../ui/MessageScreen';
import { ScreenFrame } from '../../ui/ScreenFrame';
import { Illustration } from '../../ui/illustrations/Illustration';
import { layoutStyles } from '../../ui/layout';

import { useLockState } from './use-lock-state';

/** Draws above native modals and sheets. iOS cannot present a `Modal` over one that is open. */
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('lock.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** Covers `children` while the app is locked. They stay mounted, so an open form is kept. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { status, hasOpened, unlock, acknowledgeRemoval } = useLockState();

  useEffect(() => {
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  return (
    <>
      {/* A collapsable view would re-attach the native navigator whenever aria-hidden changes. */}
      <View collapsable={false} aria-hidden={status !== 'open'} style={layoutStyles.fill}>
        {hasOpened && children}
      </View>
      {status !== 'open' && (
        <WindowOverlay>
          {status === 'covered' && (
            <ScreenFrame>
              <View style={styles.cover}>
                <Illustration name="locked" height={230} />
              </View>
            </ScreenFrame>
          )}
          {status === 'locked' && (
            <MessageScreen
              illustration="locked"
              title={t('lock.title')}
              message={t('lock.message')}
            >
              <Button label={t('lock.unlock')} onPress={unlock} />
            </MessageScreen>
          )}
          {status === 'passcodeRemoved' && (
            <MessageScreen
              illustration="locked"
              title={t('lock.removed.title')}
              message={t('lock.removed.message')}
            >
              <Button label={t('common.continue')} onPress={acknowledgeRemoval} />
            </MessageScreen>
          )}
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, justifyContent: 'center' },
});
