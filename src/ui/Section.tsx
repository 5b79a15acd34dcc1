import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './tokens';

interface SectionProps {
  title: string;
  isProminent?: boolean;
  children: ReactNode;
}

export function Section({ title, isProminent = false, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant={isProminent ? 'section' : 'captionStrong'}
        color={isProminent ? 'textPrimary' : 'textTertiary'}
        style={{ paddingHorizontal: isProminent ? SPACING.xs : SPACING.lg }}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
