import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
