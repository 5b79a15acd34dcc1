import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_KINDS, type DocumentKind } from '../../domain/item';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { DOCUMENT_KIND_ICONS } from '../../ui/item-icons';
import { useSheet } from '../../ui/use-sheet';

import { useEditorForm } from './editor-context';

export function DocumentKindField(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useEditorForm();
  const { value, onChange } = useController({ control, name: 'docKind' }).field;
  const kindSheet = useSheet();

  /** The kind also names a document that has no title of its own. */
  function selectKind(kind: DocumentKind): void {
    const hasOwnTitle = !['', t(`item.docKind.${value}`)].includes(getValues('title').trim());
    if (!hasOwnTitle && kind !== 'other') {
      setValue('title', t(`item.docKind.${kind}`), { shouldDirty: true, shouldValidate: true });
    }
    onChange(kind);
  }

  return (
    <>
      <ListRow
        hasChevron
        title={t('item.field.docKind')}
        value={t(`item.docKind.${value}`)}
        onPress={kindSheet.open}
      />
      <OptionSheet
        control={kindSheet}
        label={t('item.field.docKind')}
        options={DOCUMENT_KINDS.map((kind) => ({
          value: kind,
          title: t(`item.docKind.${kind}`),
          leading: <IconTile icon={DOCUMENT_KIND_ICONS[kind]} tone="document" size={30} />,
        }))}
        selectedValue={value}
        onSelect={selectKind}
      />
    </>
  );
}
