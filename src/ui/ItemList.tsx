import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../domain/item';
import type { AttentionWindow } from '../domain/key-dates';

import { Separator } from './Card';
import { ItemRow } from './ItemRow';
import { layoutStyles } from './layout';
import { useColors } from './theme';
import { RADII, SPACING } from './tokens';

/** Anchoring would hide a row that is inserted at the top. */
const NO_ANCHORING = { disabled: true };

interface ItemListProps {
  entries: { item: Item }[];
  window: AttentionWindow;
  header: ReactElement;
  footer?: ReactElement;
  onOpenItem: (itemId: string) => void;
}

/** A tab's scrolling content: a recycled list of items drawn as one card, between two blocks. */
export function ItemList({
  entries,
  window,
  header,
  footer,
  onOpenItem,
}: ItemListProps): ReactNode {
  const { surface } = useColors();
  const listRef = useRef<FlashListRef<{ item: Item }>>(null);
  useScrollToTop(listRef);

  const lastIndex = entries.length - 1;
  const renderItem = useCallback(
    ({ item: { item }, index }: { item: { item: Item }; index: number }) => (
      <View style={layoutStyles.column}>
        <View
          style={[
            { backgroundColor: surface },
            index === 0 && styles.first,
            index === lastIndex && styles.last,
          ]}
        >
          {index > 0 && <Separator />}
          <ItemRow item={item} window={window} onPress={onOpenItem} />
        </View>
      </View>
    ),
    [surface, lastIndex, window, onOpenItem],
  );

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderItem}
      keyExtractor={getItemId}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={[layoutStyles.column, layoutStyles.stack, styles.header]}>{header}</View>
      }
      ListFooterComponent={
        <View style={[layoutStyles.column, layoutStyles.stack, styles.footer]}>{footer}</View>
      }
    />
  );
}

function getItemId({ item }: { item: Item }): string {
  return item.id;
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  footer: { paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
