import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';

import { FormDateField } from './FormDateField';
import { FormTextField, NAME_INPUT_PROPS, NUMBER_INPUT_PROPS } from './FormTextField';

export const DocumentDates = memo(function DocumentDates(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.section.validity')}>
      <Card>
        <FormDateField name="issueDate" />
        <FormDateField name="expiryDate" />
      </Card>
    </Section>
  );
});

export const DocumentDetails = memo(function DocumentDetails(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.section.details')}>
      <Card>
        <FormTextField name="documentNumber" nextName="issuer" {...NUMBER_INPUT_PROPS} />
        <FormTextField name="issuer" nextName="notes" {...NAME_INPUT_PROPS} />
      </Card>
    </Section>
  );
});
