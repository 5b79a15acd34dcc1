import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BackupContent } from '../domain/backup-body';

import { Card, CardBlock } from './Card';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { SPACING } from './tokens';

function CountCard({ noun, count }: { noun: 'item' | 'attachment'; count: number }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      role="group"
      aria-label={t(`common.${noun}Count`, { count })}
      style={!isLargeText && styles.column}
    >
      <CardBlock style={styles.block}>
        <Text variant="pageTitle">{count}</Text>
        <Text variant="caption" color="textTertiary">
          {t(`backup.${noun}Noun`, { count })}
        </Text>
      </CardBlock>
    </Card>
  );
}

export function BackupCounts({ content }: { content: BackupContent }): ReactNode {
  return (
    <View style={[styles.counts, !useIsLargeText() && styles.row]}>
      <CountCard noun="item" count={content.items.length} />
      <CountCard noun="attachment" count={content.attachments.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  block: { gap: 0 },
});
