import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Attachment } from './domain/attachment';
import type { Item, ItemType } from './domain/item';
import type { KeyDate } from './domain/key-dates';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  Settings: undefined;
};

export type LegalPage = 'privacy' | 'terms';

export type RootParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TypePicker: { hasJustSubscribed: boolean } | undefined;
  /** Edits the item or draft with `itemId`, or else starts a new item of `type` under that id. */
  ItemEditor: { itemId: string; type: ItemType; startsAtAttachments?: boolean };
  /** iOS presents it as a modal when it is opened above one. */
  ItemDetail: { itemId: string; isAboveModal?: boolean };
  Renew: { item: Item; keyDate: KeyDate };
  /** A file opened from the editor is read-only, since nothing may change before Save. */
  AttachmentViewer: { attachment: Attachment; isReadOnly: boolean };
  /** Adds one PDF to the stored draft of `itemId`. */
  Scanner: { itemId: string };
  Backup: undefined;
  Restore: undefined;
  CheckBackup: undefined;
  Export: undefined;
  /** `isAddingItem` continues to the type picker once Premium is active. */
  Paywall: { isAddingItem: boolean };
  About: undefined;
  Legal: { page: LegalPage };
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}

type AppParamList = RootParamList;
