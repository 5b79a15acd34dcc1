import type { ReactNode } from 'react';

import { useLocalization } from '../../i18n/LocalizationProvider';
import { useEnableNotifications, useReminderStatus } from '../../queries/reminders';
import { useSettings, useUpdateSettings } from '../../queries/settings';
import { Card, CardBlock } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { OffsetChips } from '../../ui/OffsetChips';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useSheet } from '../../ui/use-sheet';

import { SettingRow } from './SettingRow';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function ReminderSettings(): ReactNode {
  const { t, formatHour } = useLocalization();
  const { defaultOffsets, reminderHour } = useSettings();
  const update = useUpdateSettings();
  const status = useReminderStatus();
  const enabling = useEnableNotifications();
  const hourSheet = useSheet();

  function selectHour(hour: number): void {
    hourSheet.close();
    update.mutate({ reminderHour: hour });
  }

  return (
    <Section title={t('settings.reminders')}>
      <Card>
        <CardBlock>
          <Text aria-hidden>{t('settings.defaultOffsets')}</Text>
          <OffsetChips
            label={t('settings.defaultOffsets')}
            selectedOffsets={defaultOffsets}
            onChange={(offsets) => update.mutate({ defaultOffsets: offsets })}
          />
        </CardBlock>
        <SettingRow
          icon="time-outline"
          title={t('settings.reminderHour')}
          value={formatHour(reminderHour)}
          onPress={hourSheet.open}
        />
        <SettingRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          value={
            status &&
            t(
              status.permission === 'granted'
                ? 'settings.notificationsOn'
                : 'settings.notificationsOff',
            )
          }
          onPress={() => enabling.mutate()}
        />
      </Card>
      {update.isError && <Notice tone="danger" message={t('common.writeError')} />}
      <Sheet control={hourSheet} title={t('settings.reminderHour')}>
        <ChipGroup role="radiogroup" aria-label={t('settings.reminderHour')}>
          {HOURS.map((hour) => (
            <Chip
              key={hour}
              isGridCell
              role="radio"
              label={formatHour(hour)}
              isSelected={hour === reminderHour}
              onPress={() => selectHour(hour)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </Section>
  );
}
