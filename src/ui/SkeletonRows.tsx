import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

const TITLE_WIDTHS = ['55%', '40%', '65%', '45%'] as const;

export function SkeletonRows(): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().separator };
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width }]} />
            <View style={[styles.line, fill, { width: '80%' }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADII.tile },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 10, borderRadius: RADII.full },
});
