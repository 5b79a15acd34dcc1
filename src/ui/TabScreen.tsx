import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame } from './ScreenFrame';
import { ToastHost } from './Toast';
import { layoutStyles } from './layout';
import { SPACING } from './tokens';

/** The frame of a tab that brings its own list. The tab bar covers the bottom safe area. */
export function TabFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenFrame>
      {children}
      <ToastHost bottomInset={0} />
    </ScreenFrame>
  );
}

export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <TabFrame>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={[layoutStyles.column, layoutStyles.stack, styles.content]}
      >
        {children}
      </ScrollView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
