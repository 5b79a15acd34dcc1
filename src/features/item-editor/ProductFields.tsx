import { memo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_WARRANTY_MONTHS } from '../../domain/item';
import { parseCount } from '../../domain/item-form';
import { computeWarrantyEnd } from '../../domain/key-dates';
import { Card } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

import { AmountField } from './AmountField';
import { ComputedDate } from './ComputedDate';
import { CountField } from './CountField';
import { FormDateField } from './FormDateField';
import { FormTextField, NAME_INPUT_PROPS, NUMBER_INPUT_PROPS } from './FormTextField';
import { useEditorForm, useErrorMessage } from './editor-context';

const PRESET_YEARS = [1, 2, 3, 5];

function WarrantyLengthField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useEditorForm();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'warrantyMonths' });

  return (
    <CountField
      ref={ref}
      label={t('item.field.warrantyMonths')}
      unit="month"
      value={value}
      error={useErrorMessage(fieldState.error)}
      onChangeText={onChange}
    >
      <ChipGroup role="radiogroup" aria-label={t('item.field.warrantyMonths')}>
        {PRESET_YEARS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t('common.duration.year', { count })}
            isSelected={parseCount(value) === 12 * count}
            onPress={() => onChange(String(12 * count))}
          />
        ))}
      </ChipGroup>
    </CountField>
  );
}

function WarrantyEnd(): ReactNode {
  const { t } = useTranslation();
  const { control } = useEditorForm();
  const [purchaseDate, monthsText] = useWatch({
    control,
    name: ['purchaseDate', 'warrantyMonths'],
  });
  const monthCount = parseCount(monthsText);
  const date =
    monthCount <= MAX_WARRANTY_MONTHS ? computeWarrantyEnd(purchaseDate, monthCount) : null;

  if (date) return <ComputedDate dateField="warrantyEnd" date={date} />;
  return (
    <ListRow
      title={t('item.field.warrantyEnd')}
      value={monthCount === 0 ? t('item.undated.product') : '–'}
    />
  );
}

export const ProductDates = memo(function ProductDates(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.section.warranty')}>
      <Card>
        <FormDateField name="purchaseDate" isRequired />
        <WarrantyLengthField />
        <WarrantyEnd />
      </Card>
    </Section>
  );
});

export const ProductDetails = memo(function ProductDetails(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.section.details')}>
      <Card>
        <FormTextField name="brand" nextName="model" {...NAME_INPUT_PROPS} />
        <FormTextField name="model" nextName="serialNumber" {...NAME_INPUT_PROPS} />
        <FormTextField name="serialNumber" nextName="store" {...NUMBER_INPUT_PROPS} />
        <FormTextField name="store" nextName="price" {...NAME_INPUT_PROPS} />
        <AmountField name="price" />
      </Card>
    </Section>
  );
});
