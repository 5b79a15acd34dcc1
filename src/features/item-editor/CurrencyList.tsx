import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CURRENCY_CODES } from '../../domain/currency';
import { normalizeSearchText } from '../../domain/search';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CardBlock, Separator } from '../../ui/Card';
import { RadioRow } from '../../ui/RadioList';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

const COMMON_CURRENCIES = ['EUR', 'RON', 'USD', 'GBP', 'CHF'];

interface CurrencyListProps {
  selectedCurrency: string;
  onSelect: (currency: string) => void;
}

export function CurrencyList({ selectedCurrency, onSelect }: CurrencyListProps): ReactNode {
  const { t, formatCurrencyName } = useLocalization();
  const { surface } = useColors();
  const [currencies] = useState(() => [
    ...new Set([selectedCurrency, ...COMMON_CURRENCIES, ...CURRENCY_CODES]),
  ]);
  const [searchText, setSearchText] = useState('');

  const query = normalizeSearchText(searchText).trim();
  const isMatch = (currency: string): boolean =>
    query === '' ||
    normalizeSearchText(`${currency} ${formatCurrencyName(currency)}`).includes(query);

  return (
    <>
      <SearchField
        label={t('editor.searchCurrency')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        role="radiogroup"
        aria-label={t('item.field.currency')}
        data={currencies.filter(isMatch)}
        keyExtractor={(currency) => currency}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <CardBlock>
            <Text color="textTertiary">{t('editor.noCurrency')}</Text>
          </CardBlock>
        }
        renderItem={({ item: currency }) => (
          <RadioRow
            title={currency}
            subtitle={formatCurrencyName(currency)}
            isSelected={currency === selectedCurrency}
            onPress={() => onSelect(currency)}
          />
        )}
        style={[styles.list, { backgroundColor: surface }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderRadius: RADII.card },
});
