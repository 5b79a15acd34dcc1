import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteItem, type ItemRecord } from '../../queries/items';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useShowToast } from '../../ui/Toast';
import { useSheet } from '../../ui/use-sheet';

function describeConsequences({ attachments, reminders }: ItemRecord, t: TFunction): string {
  const [first, second] = [
    attachments.length > 0 && t('common.attachmentCount', { count: attachments.length }),
    reminders.length > 0 && t('detail.reminderCount', { count: reminders.length }),
  ].filter(Boolean);

  if (!first) return t('detail.cannotUndo');
  const losses = second
    ? t('detail.deleteAlsoBoth', { first, second })
    : t('detail.deleteAlso', { first });
  return `${losses} ${t('detail.cannotUndo')}`;
}

export function DeleteItemCard({ record }: { record: ItemRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const deletion = useDeleteItem();
  const confirmSheet = useSheet();
  const { id, title } = record.item;

  function deleteItem(): void {
    deletion.mutate(id, {
      onSuccess: () => {
        showToast(t('detail.deleted', { title }));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      {deletion.isError && <Notice tone="danger" message={t('common.deleteError')} />}
      <Card>
        <ListRow
          leading={<Icon name="trash-outline" color="danger" />}
          title={t('common.delete')}
          titleColor="danger"
          disabled={deletion.isPending}
          onPress={confirmSheet.open}
        />
      </Card>
      <ConfirmSheet
        control={confirmSheet}
        title={t('detail.deleteTitle', { title })}
        message={describeConsequences(record, t)}
        confirmLabel={t('common.delete')}
        onConfirm={deleteItem}
      />
    </>
  );
}
