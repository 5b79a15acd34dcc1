import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import type { ScanPage } from '../../operations/scan-page';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/theme';
import { LIGHT_COLORS, MAX_BAR_FONT_SCALE, RADII, SPACING } from '../../ui/tokens';

import { fitPage, PageImage } from './PageImage';
import { SLOT_HEIGHT, SLOT_WIDTH } from './strip-layout';
import type { DragState } from './use-page-drag';
import type { PageList } from './use-page-list';

/** The selection ring, the gap inside it and the tile's border, on both sides. */
const IMAGE_INSET = 2 * (2 + 2 + 1);
const IMAGE_BOUNDS = { width: SLOT_WIDTH - IMAGE_INSET, height: SLOT_HEIGHT - IMAGE_INSET };
const LIFTED_SCALE = 1.1;
const TIMING = { duration: 160 };

interface PageTileProps {
  list: PageList;
  page: ScanPage;
  index: number;
  dragState: DragState;
}

export function PageTile({
  list,
  page,
  index,
  dragState: { order, drag },
}: PageTileProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const pageId = page.id;
  const isSelected = index === list.selectedIndex;
  const moves = [
    { name: 'moveEarlier', label: t('scanner.moveEarlier'), toIndex: index - 1 },
    { name: 'moveLater', label: t('scanner.moveLater'), toIndex: index + 1 },
  ].filter(({ toIndex }) => list.pages[toIndex]);

  function movePage(actionName: string): void {
    const toIndex = moves.find(({ name }) => name === actionName)?.toIndex;
    if (toIndex === undefined) return;
    list.move(index, toIndex);
    AccessibilityInfo.announceForAccessibility(t('scanner.moved', { number: toIndex + 1 }));
  }

  // Derived values, so that a tile's style is not evaluated for each move of another tile.
  const shownIndex = useDerivedValue(() => {
    const orderIndex = order.get().indexOf(pageId);
    return orderIndex === -1 ? index : orderIndex;
  });
  const draggedX = useDerivedValue(() => {
    const current = drag.get();
    return current?.pageId === pageId ? current.tileX : null;
  });
  const positionStyle = useAnimatedStyle(() => {
    const x = draggedX.get();
    return {
      zIndex: x === null ? 0 : 1,
      transform: [
        { translateX: x ?? withTiming(shownIndex.get() * SLOT_WIDTH, TIMING) },
        { scale: withTiming(x === null ? 1 : LIFTED_SCALE, TIMING) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.slot, positionStyle]}>
      <Touchable
        aria-label={t('scanner.page', { number: index + 1 })}
        accessibilityState={{ selected: isSelected }}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => movePage(nativeEvent.actionName)}
        onPress={() => list.select(index)}
        style={[styles.ring, { borderColor: isSelected ? colors.primary : 'transparent' }]}
      >
        <View
          style={[
            styles.tile,
            { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
          ]}
        >
          <PageImage page={page} size={fitPage(page, IMAGE_BOUNDS)} />
          <View style={styles.number}>
            <Text
              variant="badge"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.numberText}
            >
              {index + 1}
            </Text>
          </View>
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: 0, top: 0, width: SLOT_WIDTH, height: SLOT_HEIGHT },
  ring: { flex: 1, padding: 2, borderWidth: 2, borderRadius: RADII.tile },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
  // The number lies on paper, which is light in both themes.
  number: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.full,
    backgroundColor: LIGHT_COLORS.primary,
  },
  numberText: { color: LIGHT_COLORS.onPrimary },
});
