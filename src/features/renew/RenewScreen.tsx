import { useState, type ReactNode } from 'react';

import { listTermDates } from '../../domain/key-dates';
import { applyRenewal, suggestRenewalDate } from '../../domain/renewal';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useToday } from '../../queries/device-state';
import { useRenewItem } from '../../queries/items';
import type { RootScreenProps } from '../../routes';
import { Button } from '../../ui/Button';
import { Card, CardBlock } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SheetContent } from '../../ui/SheetContent';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';

const CONTRACT_MONTH_COUNTS = [1, 6, 12, 24];
const DOCUMENT_MONTH_COUNTS = [...CONTRACT_MONTH_COUNTS, 60, 120];
const DEFAULT_MONTH_COUNT = 12;

export function RenewScreen({ navigation, route }: RootScreenProps<'Renew'>): ReactNode {
  const {
    item,
    keyDate: { dateField, date: fromDate },
  } = route.params;
  const { t, formatDate } = useLocalization();
  const today = useToday();
  const showToast = useShowToast();
  const renewal = useRenewItem();

  const selectMonths = (monthCount: number) => ({
    monthCount,
    toDate: suggestRenewalDate(fromDate, monthCount, today),
  });
  const [{ toDate, monthCount }, setSelection] = useState<{ toDate: string; monthCount?: number }>(
    selectMonths(DEFAULT_MONTH_COUNT),
  );
  const isLater = toDate > fromDate;
  const otherDates = listTermDates(applyRenewal(item, fromDate, toDate)).filter(
    (keyDate) => keyDate.dateField !== dateField,
  );

  function describeMonths(count: number): string {
    return count > 24
      ? t('common.duration.year', { count: count / 12 })
      : t('common.duration.month', { count });
  }

  function renewItem(): void {
    renewal.mutate(
      { item, fromDate, toDate },
      {
        onSuccess: () => {
          showToast(t('detail.renew.done', { title: item.title }));
          navigation.goBack();
        },
      },
    );
  }

  return (
    <SheetContent title={t('detail.renew.title', { title: item.title })}>
      <Card>
        <CardBlock>
          <Text aria-hidden variant="caption" color="textTertiary">
            {t('detail.renew.extendBy')}
          </Text>
          <ChipGroup role="radiogroup" aria-label={t('detail.renew.extendBy')}>
            {(item.type === 'document' ? DOCUMENT_MONTH_COUNTS : CONTRACT_MONTH_COUNTS).map(
              (count) => (
                <Chip
                  key={count}
                  role="radio"
                  label={describeMonths(count)}
                  isSelected={count === monthCount}
                  onPress={() => setSelection(selectMonths(count))}
                />
              ),
            )}
          </ChipGroup>
        </CardBlock>
        <DateField
          label={t(`item.field.${dateField}`)}
          value={toDate}
          error={
            isLater ? undefined : t('detail.renew.notLater', { date: formatDate(fromDate, 'long') })
          }
          onChange={(date) => setSelection({ toDate: date })}
        />
        {otherDates.map((keyDate) => (
          <ListRow
            key={keyDate.dateField}
            title={t(`item.field.${keyDate.dateField}`)}
            value={formatDate(keyDate.date, 'short')}
          />
        ))}
      </Card>
      {renewal.isError ? (
        <Notice tone="danger" message={t('common.writeError')} />
      ) : (
        <Text variant="caption" color="textTertiary" isCentered>
          {t('detail.renew.note')}
        </Text>
      )}
      <Button
        label={t('detail.renew.action')}
        isBusy={renewal.isPending}
        isDisabled={!isLater}
        onPress={renewItem}
      />
    </SheetContent>
  );
}
