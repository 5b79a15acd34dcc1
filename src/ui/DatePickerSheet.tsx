import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { CalendarDate } from '../domain/calendar-date';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { DatePickerProps } from '../services/native-views';
import { useServices } from '../services/services-context';

import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';
import { useColors, useThemeName } from './theme';
import type { SheetControl } from './use-sheet';

interface DateSelectionProps {
  initialDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

function ThemedDatePicker(
  props: Pick<DatePickerProps, 'value' | 'onChange' | 'onDismiss'>,
): ReactNode {
  const { DatePicker } = useServices().views;
  const { languageTag } = useLocalization();
  return (
    <DatePicker
      languageTag={languageTag}
      colorScheme={useThemeName()}
      accentColor={useColors().warning}
      {...props}
    />
  );
}

function InlineCalendar({ initialDate, onConfirm, onCancel }: DateSelectionProps): ReactNode {
  const { t } = useLocalization();
  const [date, setDate] = useState(initialDate);
  return (
    <>
      <Card>
        <ThemedDatePicker value={date} onChange={setDate} onDismiss={onCancel} />
      </Card>
      <Button label={t('common.done')} onPress={() => onConfirm(date)} />
    </>
  );
}

interface DatePickerSheetProps {
  control: SheetControl;
  title: string;
  initialDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** The system's date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DatePickerSheet({
  control,
  title,
  initialDate,
  onChange,
}: DatePickerSheetProps): ReactNode {
  function confirmDate(date: CalendarDate): void {
    control.close();
    onChange(date);
  }

  if (Platform.OS === 'android') {
    return (
      control.isOpen && (
        <ThemedDatePicker value={initialDate} onChange={confirmDate} onDismiss={control.close} />
      )
    );
  }
  return (
    <Sheet control={control} title={title}>
      <InlineCalendar initialDate={initialDate} onConfirm={confirmDate} onCancel={control.close} />
    </Sheet>
  );
}
