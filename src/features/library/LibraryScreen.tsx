import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemType } from '../../domain/item';
import { searchEntries } from '../../domain/search';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAttentionWindow } from '../../queries/device-state';
import { useLibraryEntries } from '../../queries/items';
import { useCanCreateItem } from '../../queries/premium';
import { IconButton } from '../../ui/IconButton';
import { ItemList } from '../../ui/ItemList';
import { PageTitle } from '../../ui/PageTitle';
import { QueryContent } from '../../ui/QueryContent';
import { SearchField } from '../../ui/SearchField';
import { StateCard } from '../../ui/StateCard';
import { TabFrame } from '../../ui/TabScreen';
import { SPACING } from '../../ui/tokens';
import { useItemNavigation } from '../../ui/use-item-navigation';

import { TypeFilter } from './TypeFilter';

export function LibraryScreen(): ReactNode {
  const { t, languageTag } = useLocalization();
  const window = useAttentionWindow();
  const query = useLibraryEntries(languageTag);
  const { openItem, addItem } = useItemNavigation(useCanCreateItem());
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<ItemType | null>(null);

  const entries = query.isError ? undefined : query.data;
  const matches = useMemo(
    () => searchEntries(entries ?? [], searchText, type),
    [entries, searchText, type],
  );
  const count = entries?.length ?? 0;
  const subtitle =
    matches.length === count
      ? t('common.itemCount', { count })
      : t('library.matchCount', { count, matchCount: matches.length });

  function clearFilters(): void {
    setSearchText('');
    setType(null);
  }

  const header = (
    <>
      <PageTitle
        title={t('common.tab.library')}
        subtitle={count > 0 ? subtitle : undefined}
        action={
          <IconButton variant="primary" icon="add" label={t('common.addItem')} onPress={addItem} />
        }
      />
      <QueryContent
        query={query}
        renderEmpty={() =>
          count === 0 && (
            <StateCard
              illustration="archive"
              title={t('library.empty.title')}
              message={t('library.empty.message')}
              action={{ label: t('common.add'), icon: 'add', onPress: addItem }}
            />
          )
        }
      >
        {() => (
          <View style={styles.controls}>
            <SearchField
              label={t('library.search')}
              placeholder={t('library.searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <TypeFilter selectedType={type} onSelect={setType} />
            {matches.length === 0 && (
              <StateCard
                illustration="magnifier"
                title={t('library.noMatches.title')}
                message={t('library.noMatches.message')}
                action={{
                  label: t('library.noMatches.clear'),
                  variant: 'secondary',
                  onPress: clearFilters,
                }}
              />
            )}
          </View>
        )}
      </QueryContent>
    </>
  );

  return (
    <TabFrame>
      <ItemList entries={matches} window={window} header={header} onOpenItem={openItem} />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
