import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../ui/TextField';

import { useEditorForm, useErrorMessage } from './editor-context';

type TextFieldName =
  | 'title'
  | 'notes'
  | 'brand'
  | 'model'
  | 'store'
  | 'serialNumber'
  | 'documentNumber'
  | 'issuer'
  | 'provider'
  | 'contractNumber'
  | 'price'
  | 'amount';

/** Numbers mix letters and digits, and must not end up in the keyboard's dictionary. */
export const NUMBER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
} as const;
export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

interface FormTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
  errorExample?: string;
}

export function FormTextField({
  name,
  nextName,
  errorExample,
  ...inputProps
}: FormTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = useEditorForm();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      label={t(`item.field.${name}`)}
      placeholder={t('editor.optional')}
      value={value}
      error={useErrorMessage(fieldState.error, errorExample)}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onChangeText={onChange}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      {...inputProps}
    />
  );
}
