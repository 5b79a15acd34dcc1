import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/calendar-date';
import { OFFSET_DAYS, type DateField, type OffsetDays } from '../../domain/item';
import { computeFireAt } from '../../domain/reminder';
import { useSettings } from '../../queries/settings';
import { useServices } from '../../services/services-context';
import { OffsetChips } from '../../ui/OffsetChips';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

import { useEditorForm } from './editor-context';

function describeTooLate([first, second, third]: OffsetDays[], t: TFunction): string | undefined {
  if (third) return t('editor.tooLate.all');
  if (second) return t('editor.tooLate.pair', { first, count: second });
  return first && t('editor.tooLate.single', { count: first });
}

export function ReminderToggles({
  dateField,
  date,
}: {
  dateField: DateField;
  date: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { reminderHour } = useSettings();
  const { control } = useEditorForm();
  const { value, onChange } = useController({
    control,
    name: `reminderOffsets.${dateField}`,
  }).field;

  const now = clock.getNow();
  const tooLateOffsets = OFFSET_DAYS.filter(
    (offsetDays) => computeFireAt(date, offsetDays, reminderHour) <= now,
  );
  const tooLateMessage = describeTooLate(
    tooLateOffsets.filter((offsetDays) => value.includes(offsetDays)),
    t,
  );

  return (
    <View style={styles.toggles}>
      <Text aria-hidden variant="caption" color="textTertiary">
        {t('editor.remindMe')}
      </Text>
      <OffsetChips
        label={`${t(`item.field.${dateField}`)}: ${t('editor.remindMe')}`}
        selectedOffsets={value}
        tooLateOffsets={tooLateOffsets}
        onChange={onChange}
      />
      {tooLateMessage && (
        <Text variant="caption" color="warning">
          {tooLateMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
