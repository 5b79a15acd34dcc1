import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from './tokens';

const TARGET_STYLE = { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [TARGET_STYLE, style, (pressed || disabled) && { opacity: 0.55 }]}
      {...props}
    />
  );
}
