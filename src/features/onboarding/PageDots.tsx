import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

export function PageDots({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { primary, border } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step: pageIndex + 1, stepCount: pageCount })}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? { width: 22, backgroundColor: primary }
              : { backgroundColor: border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, paddingBottom: SPACING.lg },
  dot: { width: 7, height: 7, borderRadius: RADII.full },
});
