import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from './tokens';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function PageTitle({ title, subtitle, action }: PageTitleProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="pageTitle">
          {title}
        </Text>
        {action}
      </View>
      {subtitle ? (
        <Text variant="subhead" color="textTertiary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xs },
  titleLine: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
