import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useColors, useThemeName } from './theme';
import { MIN_TARGET_SIZE, TYPOGRAPHY } from './tokens';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <NativeTextInput
      autoComplete="off"
      maxFontSizeMultiplier={2}
      keyboardAppearance={useThemeName()}
      placeholderTextColor={colors.textTertiary}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
