import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './theme';
import { MAX_BAR_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING, type ColorName } from './tokens';

interface Appearance {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'textPrimary', fill: 'surface', outline: 'border' },
  danger: { content: 'danger', outline: 'danger' },
  plain: { content: 'textPrimary' },
} satisfies Record<string, Appearance>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For headers and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill, outline }: Appearance = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={content} />}
        <Text
          variant="bodyStrong"
          color={content}
          isCentered
          maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : 1.5}
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg, borderRadius: RADII.full },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: { opacity: 0 },
});
