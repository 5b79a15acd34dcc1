import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { TYPOGRAPHY, type ColorName, type TextVariant } from './tokens';

/** Text that is already large grows less, so that a long word still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  pageTitle: 1,
  hero: 1.4,
  section: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1, minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
