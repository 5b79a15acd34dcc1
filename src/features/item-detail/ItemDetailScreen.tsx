import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useItemRecord, useShareItem } from '../../queries/items';
import type { RootScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { SHARE_ICON } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { QueryContent } from '../../ui/QueryContent';
import { Section } from '../../ui/Section';
import { StackScreen } from '../../ui/StackScreen';
import { StateCard } from '../../ui/StateCard';

import { DeleteItemCard } from './DeleteItemCard';
import { DetailAttachments } from './DetailAttachments';
import { FieldsCard } from './FieldsCard';
import { ItemHeading } from './ItemHeading';
import { KeyDates } from './KeyDates';

export function ItemDetailScreen({ navigation, route }: RootScreenProps<'ItemDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useItemRecord(route.params.itemId);
  const sharing = useShareItem();
  const item = query.isError ? undefined : query.data?.item;

  function openEditor(startsAtAttachments: boolean): void {
    if (item) {
      navigation.navigate('ItemEditor', { itemId: item.id, type: item.type, startsAtAttachments });
    }
  }

  const actions = item && (
    <>
      <IconButton
        icon={SHARE_ICON}
        label={t('common.share')}
        isBusy={sharing.isPending}
        onPress={() => sharing.mutate(item)}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('detail.edit')}
        onPress={() => openEditor(false)}
      />
    </>
  );

  function renderShareNotice(): ReactNode {
    if (sharing.isError) return <Notice tone="danger" message={t('detail.shareError')} />;
    if (!sharing.data) return null;
    return (
      <Notice
        isAnnounced
        tone="warning"
        message={t('detail.shareMissing', { count: sharing.data })}
      />
    );
  }

  return (
    <StackScreen
      isModal={route.params.isAboveModal}
      header={{ exit: 'back', actions }}
      collapsedTitle={item?.title}
      notice={renderShareNotice()}
    >
      <QueryContent query={query}>
        {(record) =>
          record ? (
            <>
              <ItemHeading item={record.item} />
              <KeyDates record={record} onEdit={() => openEditor(false)} />
              <Section title={t('attachments.title')}>
                <DetailAttachments
                  attachments={record.attachments}
                  onEdit={() => openEditor(true)}
                />
              </Section>
              <Section title={t('detail.details')}>
                <FieldsCard item={record.item} />
              </Section>
              <DeleteItemCard record={record} />
            </>
          ) : (
            <StateCard
              illustration="missing"
              title={t('detail.gone.title')}
              message={t('detail.gone.message')}
              action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
