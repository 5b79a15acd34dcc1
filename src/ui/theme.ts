import { useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

/** Below this many points of width per unit of text scale, rows stack instead of sharing a line. */
const MIN_SCALED_WIDTH = 280;
const MIN_SCALED_HEIGHT = 700;

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return useThemeName() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}

/** True on a small phone or with large text, where pictures and titles must leave room. */
export function useIsCompact(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
}
