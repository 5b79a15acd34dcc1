import { StackActions, type NavigationContainerRef, type Route } from '@react-navigation/native';
import { Platform } from 'react-native';

import { useNotificationTaps } from '../queries/reminders';
import { useVault } from '../queries/vault-context';
import type { RootParamList } from '../routes';

/** Screens that can hold unsaved work, which a tap must not close. */
const WORK_ROUTES: string[] = ['ItemEditor', 'Backup', 'Restore'] satisfies (keyof RootParamList)[];

function isEditorOfItem({ name, params }: Route<string>, itemId: string | null): boolean {
  return name === 'ItemEditor' && (params as RootParamList['ItemEditor']).itemId === itemId;
}

/** Opens the item of a tapped notification, or Home when the item is gone. */
export function NotificationRouter({
  navigation,
}: {
  navigation: NavigationContainerRef<RootParamList>;
}): null {
  const vault = useVault();
  useNotificationTaps((itemId) => {
    // Navigating would dismiss the picker or scanner on iOS, and its promise would never settle.
    if (Platform.OS === 'ios' && vault.openSystemViewCount > 0) return;

    const routes = navigation.getRootState()?.routes ?? [];
    // Its detail could delete the item, or open a second editor on the same draft.
    if (routes.some((route) => isEditorOfItem(route, itemId))) return;

    const hasOpenWork = routes.some(({ name }) => WORK_ROUTES.includes(name));
    // A tab that changes under a new screen gets no blur event, and would leave its sheet open.
    const tabParams = itemId === null ? { screen: 'Home' } : undefined;
    if (!hasOpenWork) navigation.dispatch(StackActions.popTo('Tabs', tabParams));
    if (itemId === null) return;
    const isAboveModal = routes.some(({ name }) => name === 'ItemEditor');
    navigation.dispatch(StackActions.push('ItemDetail', { itemId, isAboveModal }));
  });
  return null;
}
