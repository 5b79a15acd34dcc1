import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FREE_ITEM_LIMIT } from '../../domain/plan';
import { FreeLimitError } from '../../operations/save-item';
import { useSettings } from '../../queries/settings';
import { Notice } from '../../ui/Notice';

export function SaveErrorNotice({ error }: { error: Error }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premiumActive } = useSettings();

  if (!(error instanceof FreeLimitError)) {
    return <Notice tone="danger" message={t('common.writeError')} />;
  }
  if (premiumActive) return null;
  return (
    <Notice
      isAnnounced
      tone="warning"
      message={t('editor.limitReached', { limit: FREE_ITEM_LIMIT })}
      actions={[
        {
          label: t('premium.upgrade'),
          onPress: () => navigation.navigate('Paywall', { isAddingItem: false }),
        },
      ]}
    />
  );
}
