import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { localizeAmount } from '../../domain/amount';
import { getFractionDigitCount } from '../../domain/currency';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Sheet } from '../../ui/Sheet';
import { ValuePill } from '../../ui/ValuePill';
import { useSheet } from '../../ui/use-sheet';

import { CurrencyList } from './CurrencyList';
import { FormTextField } from './FormTextField';
import { useEditorForm } from './editor-context';

const EXAMPLE_AMOUNT = 1299.5;

export function AmountField({ name }: { name: 'price' | 'amount' }): ReactNode {
  const { t, decimalSeparator } = useLocalization();
  const { control } = useEditorForm();
  const { value: currency, onChange } = useController({
    control,
    name: 'currency',
    rules: { deps: name },
  }).field;
  const currencySheet = useSheet();

  function selectCurrency(selectedCurrency: string): void {
    currencySheet.close();
    onChange(selectedCurrency);
  }

  return (
    <>
      <FormTextField
        name={name}
        inputMode="decimal"
        errorExample={localizeAmount(
          EXAMPLE_AMOUNT.toFixed(getFractionDigitCount(currency)),
          decimalSeparator,
        )}
        trailing={
          <ValuePill
            label={t('item.field.currency')}
            text={currency}
            onPress={currencySheet.open}
          />
        }
      />
      <Sheet control={currencySheet} title={t('item.field.currency')} isScrollable={false}>
        <CurrencyList selectedCurrency={currency} onSelect={selectCurrency} />
      </Sheet>
    </>
  );
}
