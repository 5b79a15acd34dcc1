import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

export function Separator(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().separator }} />;
}

/** A rounded surface that draws a separator between its children. */
export function Card({ children, style, ...props }: ViewProps): ReactNode {
  const { surface } = useColors();
  return (
    <View style={[styles.card, { backgroundColor: surface }, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** The padding of a card's child that is not a row. */
export function CardBlock({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.block, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  block: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.xs },
});
