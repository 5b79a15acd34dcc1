import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SheetContent, type SheetContentProps } from './SheetContent';
import { layoutStyles } from './layout';
import { useColors } from './theme';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from './tokens';
import type { SheetControl } from './use-sheet';

const ENTRY_DISTANCE = 160;
const DISMISS_DISTANCE = 80;

interface SheetProps extends SheetContentProps {
  control: SheetControl;
  /** The time to focus an input: Android shows no keyboard for `autoFocus` in a new dialog. */
  onShow?: () => void;
}

function SheetPanel({ control: { close }, ...contentProps }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_DISTANCE);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 220 })), [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(close);
      else offset.set(withTiming(0));
    });

  return (
    <GestureHandlerRootView style={[layoutStyles.fill, { backgroundColor: colors.backdrop }]}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={close}
          style={{ flex: 1, minHeight: top + SPACING.lg }}
        />
        <Animated.View
          onAccessibilityEscape={close}
          style={[styles.panel, { borderColor: colors.separator }, offsetStyle]}
        >
          <SheetContent {...contentProps} />
          <GestureDetector gesture={dragGesture}>
            <View style={styles.dragArea}>
              <View style={[styles.grabber, { backgroundColor: colors.border }]} />
            </View>
          </GestureDetector>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

/** A bottom sheet that belongs to one screen, such as a confirmation or a list of options. */
export function Sheet({ onShow, ...props }: SheetProps): ReactNode {
  const { isOpen, close, handleClosed } = props.control;

  // A tapped notification can open another screen, which the sheet would cover.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', close), [navigation, close]);

  // Android never calls `onDismiss`, and needs no wait.
  const notifyClosed = useEffectEvent(handleClosed);
  useEffect(() => {
    if (!isOpen && Platform.OS === 'android') notifyClosed();
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      visible={isOpen}
      onRequestClose={close}
      onShow={onShow}
      onDismiss={handleClosed}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  dragArea: { position: 'absolute', top: 0, left: 0, right: 0, height: 56, alignItems: 'center' },
  grabber: { width: 36, height: 5, marginTop: SPACING.sm, borderRadius: RADII.full },
});
