import type { ReactNode } from 'react';

import { useEditorData } from '../../queries/drafts';
import type { RootScreenProps } from '../../routes';
import { QueryContent } from '../../ui/QueryContent';
import { StackScreen } from '../../ui/StackScreen';

import { ItemForm } from './ItemForm';

export function ItemEditorScreen({ route }: RootScreenProps<'ItemEditor'>): ReactNode {
  const query = useEditorData(route.params.itemId);
  // Once the form is open, a failed refresh must not take it away.
  if (query.data) return <ItemForm {...route.params} data={query.data} />;
  return (
    <StackScreen isModal header={{ exit: 'cancel' }}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </StackScreen>
  );
}
