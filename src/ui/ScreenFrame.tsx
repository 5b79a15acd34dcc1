import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from './theme';
import { SPACING } from './tokens';

interface ScreenFrameProps {
  /** True for a route with the `modal` presentation, which iOS already puts below the status bar. */
  isModal?: boolean;
  children: ReactNode;
}

/** The background and the top and side safe areas. */
export function ScreenFrame({ isModal = false, children }: ScreenFrameProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { background } = useColors();
  const paddingTop = isModal && Platform.OS === 'ios' ? SPACING.sm : top;
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: background,
        paddingTop,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </View>
  );
}
