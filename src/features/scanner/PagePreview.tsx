import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ScanPage } from '../../operations/scan-page';
import { layoutStyles } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

import { PageImage } from './PageImage';
import { PageViewport } from './PageViewport';

const SWIPE_DISTANCE = 40;

interface PagePreviewProps {
  page: ScanPage;
  label: string;
  /** `step` is 1 for the next page and -1 for the previous one. */
  onSwipe: (step: number) => void;
}

export function PagePreview({ page, label, onSwipe }: PagePreviewProps): ReactNode {
  const { border, surface } = useColors();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipe}>
      <View style={[layoutStyles.fill, layoutStyles.column]}>
        <PageViewport page={page} margin={SPACING.md}>
          {(size) => (
            <View
              accessible
              role="img"
              aria-label={label}
              style={[styles.page, { borderColor: border, backgroundColor: surface }]}
            >
              <PageImage isFullSize page={page} size={size} />
            </View>
          )}
        </PageViewport>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1, borderRadius: RADII.badge, overflow: 'hidden' },
});
