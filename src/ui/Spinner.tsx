import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useColors } from './theme';

export function Spinner(props: ActivityIndicatorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={useColors().textTertiary}
      {...props}
    />
  );
}
