import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_TYPES } from '../../domain/item';
import { FREE_ITEM_LIMIT } from '../../domain/plan';
import { createId } from '../../operations/vault';
import { useItemCount } from '../../queries/items';
import { useSettings } from '../../queries/settings';
import { useVault } from '../../queries/vault-context';
import type { RootScreenProps } from '../../routes';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SheetContent } from '../../ui/SheetContent';
import { StoreNotice } from '../../ui/StoreNotice';
import { Text } from '../../ui/Text';
import { TYPE_ICONS } from '../../ui/item-icons';

export function TypePickerScreen({ navigation, route }: RootScreenProps<'TypePicker'>): ReactNode {
  const { t } = useTranslation();
  const vault = useVault();
  const { premiumActive } = useSettings();
  const itemCount = useItemCount().data;

  return (
    <SheetContent title={t('home.typePicker.title')}>
      {route.params?.hasJustSubscribed && <StoreNotice outcome="active" />}
      <Card>
        {ITEM_TYPES.map((type) => (
          <ListRow
            key={type}
            leading={<IconTile icon={TYPE_ICONS[type]} tone={type} />}
            title={t(`item.type.${type}`)}
            subtitle={t(`home.typePicker.${type}`)}
            onPress={() => navigation.replace('ItemEditor', { itemId: createId(vault), type })}
          />
        ))}
      </Card>
      {!premiumActive && itemCount !== undefined && (
        <Text variant="caption" color="textTertiary" isCentered>
          {t('home.typePicker.usage', { itemCount, limit: FREE_ITEM_LIMIT })}
        </Text>
      )}
    </SheetContent>
  );
}
