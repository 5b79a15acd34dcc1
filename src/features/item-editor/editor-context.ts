import { createContext, use } from 'react';
import type { FieldError, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Item, ValidationCode } from '../../domain/item';
import type { ItemFormValues } from '../../domain/item-form';

/** Only the form's stable members, so that a change in one field re-renders no other. */
export type EditorForm = Pick<
  UseFormReturn<ItemFormValues, unknown, Item>,
  'control' | 'getValues' | 'setFocus' | 'setValue'
>;

export const EditorFormContext = createContext<EditorForm | null>(null);

export function useEditorForm(): EditorForm {
  const form = use(EditorFormContext);
  if (!form) throw new Error('useEditorForm was called outside EditorFormContext');
  return form;
}

/** `example` fills the message of an invalid amount. */
export function useErrorMessage(error: FieldError | undefined, example = ''): string | undefined {
  const { t } = useTranslation();
  return error && t(`editor.error.${error.type as ValidationCode}`, { example });
}
