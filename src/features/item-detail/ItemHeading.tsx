import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../domain/item';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { describeItemKind } from '../../i18n/item-text';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { getItemIcon } from '../../ui/item-icons';
import { SPACING } from '../../ui/tokens';

export function ItemHeading({ item }: { item: Item }): ReactNode {
  const localization = useLocalization();
  return (
    <View>
      <View style={styles.icon}>
        <IconTile icon={getItemIcon(item)} tone={item.type} size={60} />
      </View>
      <Text role="heading" variant="hero" isCentered>
        {item.title}
      </Text>
      <Text variant="subhead" color="textTertiary" isCentered numberOfLines={2}>
        {describeItemKind(item, localization)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', paddingBottom: SPACING.md },
});
