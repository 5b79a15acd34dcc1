import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { SPACING } from './tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  trailing?: ReactNode;
}

/** A labelled input as a row of a `Card`. */
export function TextField({
  label,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const restingColor = isFocused ? 'textPrimary' : 'textTertiary';

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <View style={styles.inputArea}>
          <Text
            aria-hidden
            variant="caption"
            color={error ? 'danger' : restingColor}
            style={styles.label}
          >
            {label}
          </Text>
          <TextInput
            aria-label={label}
            accessibilityHint={error}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  inputArea: { flex: 1, paddingTop: SPACING.md - 2 },
  // The input reaches up under the label, so that its touch target is full size.
  label: { marginBottom: -SPACING.sm },
  input: { paddingVertical: SPACING.md - 2 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
