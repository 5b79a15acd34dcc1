import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { DateField } from '../../ui/DateField';
import { useScrollToView } from '../../ui/StackScreen';

import { ReminderToggles } from './ReminderToggles';
import { useEditorForm, useErrorMessage } from './editor-context';

type KeyDateName = 'expiryDate' | 'endDate' | 'renewalDate';
type StartDateName = 'purchaseDate' | 'issueDate' | 'startDate';

const KEY_DATE_NAMES: KeyDateName[] = ['expiryDate', 'endDate', 'renewalDate'];

interface FormDateFieldProps {
  name: KeyDateName | StartDateName;
  isRequired?: boolean;
}

/** A key date also shows its reminder toggles once it is set. */
export function FormDateField({ name, isRequired = false }: FormDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useEditorForm();
  const keyDateName = KEY_DATE_NAMES.find((candidate) => candidate === name);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    // Moving a start date can clear or cause the error of a key date.
    rules: { deps: keyDateName ? undefined : KEY_DATE_NAMES },
  });
  const scrollToView = useScrollToView();
  const viewRef = useRef<View>(null);

  // The form focuses its first invalid field, which for a date means scrolling to it.
  useImperativeHandle(ref, () => ({
    focus: () => {
      Keyboard.dismiss();
      if (viewRef.current) scrollToView(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef}>
      <DateField
        label={t(`item.field.${name}`)}
        value={value}
        error={useErrorMessage(fieldState.error)}
        onChange={onChange}
        onClear={isRequired ? undefined : () => onChange(null)}
      />
      {keyDateName && value !== null && !fieldState.error && (
        <ReminderToggles dateField={keyDateName} date={value} />
      )}
    </View>
  );
}
