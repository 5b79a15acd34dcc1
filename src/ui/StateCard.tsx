import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { Illustration, type IllustrationName } from './illustrations/Illustration';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

interface StateCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** An empty or error state: what is going on, and one next step. */
export function StateCard({ illustration, title, message, action }: StateCardProps): ReactNode {
  const { surface } = useColors();
  return (
    <View style={[styles.card, { backgroundColor: surface }]}>
      <Illustration name={illustration} height={168} />
      <View style={styles.texts}>
        <Text role="heading" variant="hero" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, gap: SPACING.lg, borderRadius: RADII.card },
  texts: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
