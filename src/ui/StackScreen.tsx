import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';
import { ScreenFrame } from './ScreenFrame';
import { ToastHost } from './Toast';
import { layoutStyles, useBottomPadding } from './layout';
import { useColors } from './theme';
import { SPACING } from './tokens';

/** Keeps a focused field's error line above the keyboard too. */
const KEYBOARD_CLEARANCE = 56;
const COLLAPSE_OFFSET = 100;

const ScrollToViewContext = createContext<(view: View) => void>(() => undefined);

/** Returns the function that scrolls the enclosing `StackScreen` to one of its views. */
export function useScrollToView(): (view: View) => void {
  return use(ScrollToViewContext);
}

interface StackScreenProps {
  header: HeaderProps;
  /** Moves into the header once the content's own heading has scrolled away. */
  collapsedTitle?: string;
  isModal?: boolean;
  /** Stays below the header while the content scrolls. */
  notice?: ReactNode;
  /** The screen's buttons, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs, with scrolling content that stays clear of the keyboard. */
export function StackScreen({
  header,
  collapsedTitle,
  isModal,
  notice,
  footer,
  children,
}: StackScreenProps): ReactNode {
  const { background, border } = useColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const bottomPadding = useBottomPadding();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const [isScrolled, setIsScrolled] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xxl) });
    });
  }, []);

  return (
    <ScreenFrame isModal={isModal}>
      <Header {...header} collapsedTitle={isCollapsed ? collapsedTitle : undefined} />
      {notice ? <View style={[layoutStyles.column, styles.notice]}>{notice}</View> : null}
      <View style={[styles.hairline, isScrolled && { backgroundColor: border }]} />
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE + footerHeight}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsScrolled(contentOffset.y > SPACING.xs);
          setIsCollapsed(contentOffset.y > COLLAPSE_OFFSET);
        }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          style={[
            layoutStyles.column,
            layoutStyles.stack,
            styles.content,
            { paddingBottom: footer ? SPACING.lg : bottomPadding },
          ]}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ backgroundColor: background }}
        >
          <View
            style={[
              styles.hairline,
              contentHeight > viewportHeight + SPACING.lg && { backgroundColor: border },
            ]}
          />
          <View
            onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
            style={[layoutStyles.column, styles.footer, { paddingBottom: bottomPadding }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      <ToastHost bottomInset={footerHeight || bottomInset} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: SPACING.sm },
  hairline: { height: StyleSheet.hairlineWidth },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.sm, gap: SPACING.xs },
});
