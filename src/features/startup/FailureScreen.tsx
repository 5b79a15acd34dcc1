import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { MessageScreen } from '../../ui/MessageScreen';

import { useHideSplashScreen } from './use-hide-splash-screen';

interface FailureScreenProps {
  failure: 'crash' | 'openError' | 'newerDatabase';
  onRetry: () => void;
}

/** Takes the place of the whole app. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  useHideSplashScreen();
  return (
    <MessageScreen
      illustration="error"
      title={t(`common.${failure}.title`)}
      message={t(`common.${failure}.message`)}
    >
      <Button label={t('common.tryAgain')} onPress={onRetry} />
    </MessageScreen>
  );
}
