import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** The screen margin, and a centred column on a tablet. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  stack: { gap: SPACING.lg },
});

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.sm) + SPACING.sm;
}
