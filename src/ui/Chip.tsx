import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Draws a dashed outline for a choice that has no effect at the moment. It stays operable. */
  isInactive?: boolean;
  /** Stretches the chip so that a group of them forms even columns. */
  isGridCell?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  role,
  isSelected,
  isInactive = false,
  isGridCell = false,
  onPress,
}: ChipProps): ReactNode {
  const colors = useColors();
  const isFilled = isSelected && !isInactive;
  const unfilledColor = isInactive ? 'textTertiary' : 'textPrimary';
  const color = isFilled ? 'onPrimary' : unfilledColor;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, isGridCell && styles.gridCell]}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: colors.surface, borderColor: colors.border },
          isFilled && { backgroundColor: colors.primary, borderColor: colors.primary },
          isInactive && { borderStyle: 'dashed', borderColor: colors.textTertiary },
        ]}
      >
        {role === 'checkbox' && isSelected && <Icon name="checkmark" size={16} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  gridCell: { minWidth: '22%', flexGrow: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
