import { useState, type ReactNode, type Ref } from 'react';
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

interface StackScreenProps {
  header: HeaderProps;
  isModal?: boolean;
  /** Stays below the header while the content scrolls. */
  notice?: ReactNode;
  /** The screen's buttons, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen above the tabs, with scrolling content that stays clear of the keyboard. */
export function StackScreen({
  header,
  isModal,
  notice,
  footer,
  scrollRef,
  children,
}: StackScreenProps): ReactNode {
  const { background } = useColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const bottomPadding = useBottomPadding();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;

  return (
    <ScreenFrame isModal={isModal}>
      <Header {...header} />
      {notice ? <View style={[layoutStyles.column, styles.notice]}>{notice}</View> : null}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE + footerHeight}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[
            layoutStyles.column,
            layoutStyles.stack,
            styles.content,
            { paddingBottom: footer ? SPACING.lg : bottomPadding },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={{ backgroundColor: background }}
        >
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
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.sm, gap: SPACING.xs },
});
