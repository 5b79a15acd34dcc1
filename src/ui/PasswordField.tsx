import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps extends TextFieldProps {
  isRevealed: boolean;
  /** Without it the field has no show or hide button. */
  onToggleRevealed?: () => void;
}

export function PasswordField({
  isRevealed,
  onToggleRevealed,
  ...fieldProps
}: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        onToggleRevealed && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={onToggleRevealed}
          />
        )
      }
      {...fieldProps}
    />
  );
}
