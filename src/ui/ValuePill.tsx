import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

interface ValuePillProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  onPress: () => void;
}

/** Shows a field's value and opens its picker. */
export function ValuePill({
  label,
  text,
  isPlaceholder = false,
  onPress,
}: ValuePillProps): ReactNode {
  const { surfaceMuted } = useColors();
  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: surfaceMuted }]}>
        <Text
          variant={isPlaceholder ? 'subhead' : 'label'}
          color={isPlaceholder ? 'textSecondary' : 'textPrimary'}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
});
