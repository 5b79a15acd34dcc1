import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate, type CalendarDate } from '../domain/calendar-date';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useServices } from '../services/services-context';

import { DatePickerSheet } from './DatePickerSheet';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { SplitLine } from './SplitLine';
import { Text } from './Text';
import { ValuePill } from './ValuePill';
import { SPACING } from './tokens';
import { useSheet } from './use-sheet';

interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  error?: string;
  onChange: (date: CalendarDate) => void;
  /** Given for an optional date. */
  onClear?: () => void;
}

/** A date as a row of a `Card`. */
export function DateField({ label, value, error, onChange, onClear }: DateFieldProps): ReactNode {
  const { t, formatDate } = useLocalization();
  const { clock } = useServices();
  const pickerSheet = useSheet();

  return (
    <View style={styles.field}>
      <SplitLine>
        <Text color={error ? 'danger' : 'textPrimary'} style={styles.label}>
          {label}
        </Text>
        <View style={styles.controls}>
          <ValuePill
            label={label}
            text={value ? formatDate(value, 'short') : t('editor.addDate')}
            isPlaceholder={value === null}
            onPress={pickerSheet.open}
          />
          {value !== null && onClear && (
            <View style={styles.clear}>
              <IconButton
                variant="plain"
                icon="close-circle"
                label={t('editor.clearDate', { label })}
                onPress={onClear}
              />
            </View>
          )}
        </View>
      </SplitLine>
      <FieldError message={error} />
      <DatePickerSheet
        control={pickerSheet}
        title={label}
        initialDate={value ?? toCalendarDate(clock.getNow())}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs + 2 },
  label: { paddingVertical: SPACING.xs },
  controls: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  clear: { marginRight: -SPACING.md },
});
