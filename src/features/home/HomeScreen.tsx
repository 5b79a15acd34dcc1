import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DatedItem } from '../../domain/home-summary';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { joinParts } from '../../i18n/item-text';
import { useAttentionWindow, useToday } from '../../queries/device-state';
import { useHomeSummary } from '../../queries/items';
import { useCanCreateItem } from '../../queries/premium';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ItemList } from '../../ui/ItemList';
import { ItemRow } from '../../ui/ItemRow';
import { ListRow } from '../../ui/ListRow';
import { PageTitle } from '../../ui/PageTitle';
import { QueryContent } from '../../ui/QueryContent';
import { Section } from '../../ui/Section';
import { StateCard } from '../../ui/StateCard';
import { TabFrame } from '../../ui/TabScreen';
import { useItemNavigation } from '../../ui/use-item-navigation';

import { BackupCard } from './BackupCard';
import { DraftNotices } from './DraftNotices';
import { ReminderBanner } from './ReminderBanner';

function NothingDueCard({ nextUp }: { nextUp: DatedItem | null }): ReactNode {
  const { t, formatNearDate } = useLocalization();
  const today = useToday();
  const navigation = useNavigation();
  const subtitle = nextUp
    ? t('home.nothingDue.next', {
        title: nextUp.item.title,
        date: formatNearDate(nextUp.keyDate.date, today),
      })
    : t('home.nothingDue.none');

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="checkmark-circle" tone="success" />}
        title={t('home.nothingDue.title')}
        subtitle={subtitle}
        hasChevron={nextUp !== null}
        onPress={
          nextUp ? () => navigation.navigate('ItemDetail', { itemId: nextUp.item.id }) : undefined
        }
      />
    </Card>
  );
}

export function HomeScreen(): ReactNode {
  const { t, formatDate } = useLocalization();
  const window = useAttentionWindow();
  const query = useHomeSummary(window);
  const { openItem, addItem } = useItemNavigation(useCanCreateItem());
  const { needsAttention = [], recentlyAdded = [] } =
    (query.isError ? undefined : query.data) ?? {};
  const attentionCount = needsAttention.length;

  const header = (
    <>
      <PageTitle
        title={t('common.tab.home')}
        subtitle={joinParts([
          formatDate(window.today, 'weekday').replace(/^./, (letter) => letter.toUpperCase()),
          attentionCount > 0 && t('home.attentionCount', { count: attentionCount }),
        ])}
        action={
          <IconButton variant="primary" icon="add" label={t('common.addItem')} onPress={addItem} />
        }
      />
      <ReminderBanner />
      <DraftNotices />
      <QueryContent
        query={query}
        renderEmpty={() =>
          recentlyAdded.length === 0 && (
            <StateCard
              illustration="papers"
              title={t('home.empty.title')}
              message={t('home.empty.message')}
              action={{ label: t('common.add'), icon: 'add', onPress: addItem }}
            />
          )
        }
      >
        {({ nextUp }) => (
          <Section isProminent title={t('home.needsAttention')}>
            {/* The list draws the rows; the empty view keeps the gap above them. */}
            {attentionCount === 0 ? <NothingDueCard nextUp={nextUp} /> : <View />}
          </Section>
        )}
      </QueryContent>
    </>
  );

  const footer = (
    <>
      <BackupCard />
      <Section isProminent title={t('home.recentlyAdded')}>
        <Card>
          {recentlyAdded.map((item) => (
            <ItemRow key={item.id} item={item} window={window} onPress={openItem} />
          ))}
        </Card>
      </Section>
    </>
  );

  return (
    <TabFrame>
      <ItemList
        entries={needsAttention}
        window={window}
        header={header}
        footer={recentlyAdded.length > 0 ? footer : undefined}
        onOpenItem={openItem}
      />
    </TabFrame>
  );
}
