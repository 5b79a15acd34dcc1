import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemType } from '../../domain/item';
import { Card } from '../../ui/Card';

import { DocumentKindField } from './DocumentKindField';
import { FormTextField } from './FormTextField';

interface TitleCardProps {
  type: ItemType;
  shouldFocus: boolean;
}

export const TitleCard = memo(function TitleCard({ type, shouldFocus }: TitleCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FormTextField
        name="title"
        autoFocus={shouldFocus}
        placeholder={t(`editor.titlePlaceholder.${type}`)}
      />
      {type === 'document' && <DocumentKindField />}
    </Card>
  );
});

export const NotesCard = memo(function NotesCard(): ReactNode {
  return (
    <Card>
      <FormTextField
        name="notes"
        multiline
        scrollEnabled={false}
        returnKeyType="default"
        submitBehavior="newline"
      />
    </Card>
  );
});
