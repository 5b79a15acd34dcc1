import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { useSetAppLock } from '../../queries/app-lock';
import { useSettings } from '../../queries/settings';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useColors } from '../../ui/theme';
import { LIGHT_COLORS } from '../../ui/tokens';

import { SETTING_ICON_SIZE } from './SettingRow';

export function AppLockCard(): ReactNode {
  const { t } = useTranslation();
  const { success, textTertiary } = useColors();
  const { appLockEnabled } = useSettings();
  const change = useSetAppLock();

  return (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="lock-closed-outline" size={SETTING_ICON_SIZE} />}
          title={t('lock.setting')}
          subtitle={t('lock.settingHint')}
          trailing={
            <Switch
              // Switch ignores aria-label, and aligns itself to the top on iOS.
              accessibilityLabel={t('lock.setting')}
              style={{ alignSelf: 'center' }}
              value={change.isPending ? change.variables : appLockEnabled}
              disabled={change.isPending}
              trackColor={{ true: success, false: textTertiary }}
              thumbColor={LIGHT_COLORS.surface}
              onValueChange={(isEnabled) => change.mutate(isEnabled)}
            />
          }
        />
      </Card>
      {change.data === 'unavailable' && (
        <Notice isAnnounced tone="warning" message={t('lock.needsPasscode')} />
      )}
      {change.isError && <Notice tone="danger" message={t('common.writeError')} />}
    </>
  );
}
