import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateStatus } from '../domain/key-dates';

import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SPACING, type Tone } from './tokens';

export const STATUS_TONES = {
  expired: 'danger',
  due: 'warning',
  valid: 'success',
} satisfies Record<DateStatus, Tone>;

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADII.badge },
});
