import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../domain/item';
import { getDateStatus, selectKeyDate, type AttentionWindow } from '../domain/key-dates';
import { useLocalization } from '../i18n/LocalizationProvider';
import { describeCountdown, describeItemRow } from '../i18n/item-text';

import { Badge, STATUS_TONES } from './Badge';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { getItemIcon } from './item-icons';
import { useIsLargeText } from './theme';
import { SPACING } from './tokens';

interface ItemRowProps {
  item: Item;
  window: AttentionWindow;
  onPress: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRow({ item, window, onPress }: ItemRowProps): ReactNode {
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const keyDate = selectKeyDate(item, window);
  const status = keyDate ? getDateStatus(keyDate.date, window) : 'valid';

  return (
    <Touchable style={styles.row} onPress={() => onPress(item.id)}>
      {!isLargeText && <IconTile icon={getItemIcon(item)} tone={item.type} />}
      <View style={styles.body}>
        <View style={isLargeText ? styles.stackedTitle : styles.titleLine}>
          <Text variant="bodyMedium" numberOfLines={isLargeText ? 3 : 2}>
            {item.title}
          </Text>
          {keyDate && status !== 'valid' && (
            <Badge
              label={describeCountdown(keyDate.date, window, localization)}
              tone={STATUS_TONES[status]}
            />
          )}
        </View>
        <Text variant="caption" color="textTertiary" numberOfLines={isLargeText ? 3 : 2}>
          {describeItemRow(item, keyDate, window.today, localization)}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stackedTitle: { alignItems: 'flex-start' },
});
