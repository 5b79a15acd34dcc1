import { useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';

import { toCalendarDate } from '../../domain/calendar-date';
import { FALLBACK_CURRENCY } from '../../domain/currency';
import type { Item, ItemType } from '../../domain/item';
import {
  createEmptyFormValues,
  parseFormValues,
  toFormValues,
  type ItemFormValues,
} from '../../domain/item-form';
import { useLocalization } from '../../i18n/LocalizationProvider';
import type { EditorData } from '../../queries/drafts';
import { useSettings } from '../../queries/settings';
import { useServices } from '../../services/services-context';

export interface EditorTarget {
  itemId: string;
  type: ItemType;
  data: EditorData;
}

/** A form that starts from the draft, the item or the defaults, and submits a valid item. */
export function useItemForm({
  itemId,
  type,
  data: { item, draft },
}: EditorTarget): UseFormReturn<ItemFormValues, unknown, Item> {
  const { decimalSeparator } = useLocalization();
  const { clock, device } = useServices();
  const { defaultOffsets } = useSettings();

  const [defaultValues] = useState(() => {
    const emptyValues = createEmptyFormValues({
      today: toCalendarDate(clock.getNow()),
      currency: device.getLocale().currencyCode ?? FALLBACK_CURRENCY,
      defaultOffsets,
    });
    const storedValues = item ? toFormValues(item, emptyValues, decimalSeparator) : emptyValues;
    return { ...storedValues, ...draft?.formValues };
  });

  const resolver: Resolver<ItemFormValues, unknown, Item> = (values) => {
    const updatedAt = clock.getNow().toISOString();
    const identity = { id: itemId, type, createdAt: item?.createdAt ?? updatedAt, updatedAt };
    const result = parseFormValues(values, identity, decimalSeparator);
    if (result.item) return { values: result.item, errors: {} };
    const errors = Object.entries(result.errors).map(([name, code]) => [name, { type: code }]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };

  return useForm({ defaultValues, resolver });
}
