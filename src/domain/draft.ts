import type { ItemType } from './item';
import type { ItemFormValues } from './item-form';

/** An unsaved editor, stored so that it survives the app being killed. */
export interface Draft {
  itemId: string;
  type: ItemType;
  formValues: ItemFormValues;
  updatedAt: string;
}
