import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

interface ItemNavigation {
  openItem(itemId: string): void;
  addItem(): void;
}

/** What the lists of items do. Adding opens the paywall unless `canCreateItem`. */
export function useItemNavigation(canCreateItem: boolean): ItemNavigation {
  const navigation = useNavigation();
  return {
    openItem: useCallback((itemId) => navigation.navigate('ItemDetail', { itemId }), [navigation]),
    addItem: () =>
      canCreateItem
        ? navigation.navigate('TypePicker')
        : navigation.navigate('Paywall', { isAddingItem: true }),
  };
}
