import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useServices } from '../services/services-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 2800;

const MessageContext = createContext<string | undefined>(undefined);
const ShowToastContext = createContext<(message: string) => void>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const [toast, setToast] = useState<{ message: string }>();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const showToast = useCallback(
    (message: string) => {
      device.playHaptic('success');
      setToast({ message });
    },
    [device],
  );

  return (
    <ShowToastContext value={showToast}>
      <MessageContext value={toast?.message}>{children}</MessageContext>
    </ShowToastContext>
  );
}

/** Returns the function that confirms a success. A failure is a `Notice`, which stays. */
export function useShowToast(): (message: string) => void {
  return use(ShowToastContext);
}

/** Every screen has a host, because an iOS modal would cover one at the root. */
export function ToastHost({ bottomInset }: { bottomInset: number }): ReactNode {
  const message = use(MessageContext);
  const isFocused = useIsFocused();
  const { primary } = useColors();
  if (!message || !isFocused) return null;

  return (
    <View style={[styles.host, { bottom: bottomInset + SPACING.lg }]}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[styles.toast, { backgroundColor: primary }]}
      >
        <Icon name="checkmark-circle" color="onPrimary" />
        <Text variant="label" color="onPrimary" numberOfLines={3}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
  },
});
