import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import { MAX_SCAN_PAGES } from '../../domain/scan';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { layoutStyles } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

import { Hint } from './Hint';
import { PageTile } from './PageTile';
import { computeCenteredOffset, computeStripLayout, SLOT_HEIGHT, SLOT_WIDTH } from './strip-layout';
import { usePageDrag } from './use-page-drag';
import type { PageList } from './use-page-list';

interface PageStripProps {
  list: PageList;
  onAdd: () => void;
}

export function PageStrip({ list, onAdd }: PageStripProps): ReactNode {
  const { t } = useTranslation();
  const { textTertiary } = useColors();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [viewportWidth, setViewportWidth] = useState(0);
  const pageCount = list.pages.length;
  const isFull = pageCount >= MAX_SCAN_PAGES;
  const layout = computeStripLayout(isFull ? pageCount : pageCount + 1, viewportWidth);
  const { state, gesture, handleScroll } = usePageDrag(list, layout, scrollRef);

  const selectedOffset = computeCenteredOffset(list.selectedIndex, layout);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: selectedOffset, animated: !isMotionReduced });
  }, [scrollRef, selectedOffset, isMotionReduced]);

  function getHint(): string {
    if (isFull) return t('scanner.limit', { maxPageCount: MAX_SCAN_PAGES });
    return t(pageCount > 1 ? 'scanner.reorderHint' : 'scanner.addHint');
  }

  return (
    <View style={[layoutStyles.column, styles.strip]}>
      <GestureDetector gesture={gesture}>
        <View onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}>
          <Animated.ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            onScroll={handleScroll}
            contentContainerStyle={[styles.content, { paddingHorizontal: layout.padding }]}
          >
            <View style={{ width: pageCount * SLOT_WIDTH, height: SLOT_HEIGHT }}>
              {list.pages.map((page, index) => (
                <PageTile key={page.id} list={list} page={page} index={index} dragState={state} />
              ))}
            </View>
            {!isFull && (
              <Touchable
                aria-label={t('scanner.addPages')}
                onPress={onAdd}
                style={[styles.addButton, { borderColor: textTertiary }]}
              >
                <Icon name="add" size={22} color="textSecondary" />
              </Touchable>
            )}
          </Animated.ScrollView>
        </View>
      </GestureDetector>
      <Hint text={getHint()} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 0, paddingBottom: SPACING.lg },
  // Leaves room for a lifted tile, which the scroll view would clip.
  content: { paddingVertical: SPACING.sm },
  addButton: {
    width: SLOT_WIDTH - 2 * SPACING.xs,
    margin: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.badge,
  },
});
