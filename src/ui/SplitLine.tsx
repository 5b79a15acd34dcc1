import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from './tokens';

/** Puts two children at opposite ends of a line, or the second below when they do not fit. */
export function SplitLine({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.line, style]} {...props} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
