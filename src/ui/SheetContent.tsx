import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { layoutStyles, useBottomPadding } from './layout';
import { useColors } from './theme';
import { SPACING } from './tokens';

export interface SheetContentProps {
  title: string;
  /** False for content that brings its own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The inside of a sheet, whether the sheet is a route or a `Sheet`. */
export function SheetContent({
  title,
  isScrollable = true,
  children,
}: SheetContentProps): ReactNode {
  const { background } = useColors();
  const paddingBottom = useBottomPadding();
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - SPACING.xxl;
  const contentStyle = [layoutStyles.column, styles.content, { paddingBottom }];
  const heading = (
    <Text role="heading" variant="section" numberOfLines={3} style={styles.title}>
      {title}
    </Text>
  );

  if (!isScrollable) {
    return (
      <View
        style={[contentStyle, styles.shrinking, { height: maxHeight, backgroundColor: background }]}
      >
        {heading}
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, maxHeight, backgroundColor: background }}
      contentContainerStyle={contentStyle}
    >
      {heading}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xl + SPACING.xs, gap: SPACING.md },
  shrinking: { flexShrink: 1 },
  title: { flexShrink: 0, paddingHorizontal: SPACING.xs },
});
