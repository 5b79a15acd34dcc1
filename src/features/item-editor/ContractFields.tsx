import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BILLING_FREQUENCIES } from '../../domain/item';
import { Card, CardBlock } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

import { AmountField } from './AmountField';
import { FormDateField } from './FormDateField';
import { FormTextField, NAME_INPUT_PROPS, NUMBER_INPUT_PROPS } from './FormTextField';
import { NoticeCard } from './NoticeCard';
import { useEditorForm } from './editor-context';

/** Pressing the selected frequency clears it, since the field is optional. */
function BillingFrequencyField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useEditorForm();
  const { value, onChange } = useController({ control, name: 'billingFrequency' }).field;

  return (
    <CardBlock>
      <Text aria-hidden variant="caption" color="textTertiary">
        {t('item.field.billingFrequency')}
      </Text>
      <ChipGroup role="radiogroup" aria-label={t('item.field.billingFrequency')}>
        {BILLING_FREQUENCIES.map((frequency) => (
          <Chip
            key={frequency}
            role="radio"
            label={t(`item.billingFrequency.${frequency}`)}
            isSelected={frequency === value}
            onPress={() => onChange(frequency === value ? null : frequency)}
          />
        ))}
      </ChipGroup>
    </CardBlock>
  );
}

export const ContractDates = memo(function ContractDates(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('editor.section.term')}>
        <Card>
          <FormDateField name="startDate" isRequired />
          <FormDateField name="endDate" />
          <FormDateField name="renewalDate" />
        </Card>
      </Section>
      <Section title={t('editor.section.cancellation')}>
        <NoticeCard />
      </Section>
    </>
  );
});

export const ContractDetails = memo(function ContractDetails(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.section.details')}>
      <Card>
        <FormTextField name="provider" nextName="contractNumber" {...NAME_INPUT_PROPS} />
        <FormTextField name="contractNumber" nextName="amount" {...NUMBER_INPUT_PROPS} />
        <AmountField name="amount" />
        <BillingFrequencyField />
      </Card>
    </Section>
  );
});
