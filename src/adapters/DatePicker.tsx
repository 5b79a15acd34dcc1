import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MAX_DATE, MIN_DATE, toCalendarDate, toLocalInstant } from '../domain/calendar-date';
import type { DatePickerProps } from '../services/native-views';

function InlineDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={toLocalInstant(props.value)}
      minimumDate={toLocalInstant(MIN_DATE)}
      maximumDate={toLocalInstant(MAX_DATE)}
      locale={props.languageTag}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, instant) => props.onChange(toCalendarDate(instant))}
      style={styles.calendar}
    />
  );
}

/** The library's own component opens the dialog again whenever a callback or `value` changes. */
function DialogDatePicker({ value, onChange, onDismiss }: DatePickerProps): null {
  const [initialDate] = useState(value);
  const reportChange = useEffectEvent((instant: Date) => onChange(toCalendarDate(instant)));
  const reportDismissal = useEffectEvent(() => onDismiss());

  useEffect(() => {
    let isMounted = true;
    // Closing the dialog on unmount also reports a dismissal.
    const handleDismissal = (): void => {
      if (isMounted) reportDismissal();
    };
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalInstant(initialDate),
      minimumDate: toLocalInstant(MIN_DATE),
      maximumDate: toLocalInstant(MAX_DATE),
      onValueChange: (_event, instant) => reportChange(instant),
      onDismiss: handleDismissal,
      onError: handleDismissal,
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate]);

  return null;
}

export const DatePicker: ComponentType<DatePickerProps> =
  Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({
  // The native view overrides `width` with its own, which is too wide for the smallest phones.
  calendar: { alignSelf: 'center', maxWidth: '100%' },
});
