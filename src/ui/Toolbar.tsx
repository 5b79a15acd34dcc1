import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { layoutStyles } from './layout';
import { useColors } from './theme';
import { MAX_BAR_FONT_SCALE, SPACING } from './tokens';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** An icon above a label. Buttons in one row share its width. */
export function ToolButton({
  icon,
  label,
  isDestructive,
  isDisabled,
  style,
  onPress,
}: ToolButtonProps): ReactNode {
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="badge" color={color} isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of `ToolButton`s at the bottom of a screen. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const { surface, border } = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.toolbar,
        { backgroundColor: surface, borderColor: border, paddingBottom: bottom },
      ]}
    >
      <View style={[layoutStyles.column, styles.buttons]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderTopWidth: StyleSheet.hairlineWidth },
  buttons: { flexDirection: 'row', paddingHorizontal: 0 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});
