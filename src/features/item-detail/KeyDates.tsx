import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import { listKeyDates } from '../../domain/key-dates';
import { computeNoticeDeadline } from '../../domain/notice-deadline';
import { findRenewableDate } from '../../domain/renewal';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAttentionWindow } from '../../queries/device-state';
import type { ItemRecord } from '../../queries/items';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

import { KeyDateCard } from './KeyDateCard';

export function KeyDates({
  record: { item, reminders },
  onEdit,
}: {
  record: ItemRecord;
  onEdit: () => void;
}): ReactNode {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const window = useAttentionWindow();
  const keyDates = listKeyDates(item, window.today);
  const renewableDate = findRenewableDate(item, window);
  const deadline = item.type === 'contract' ? computeNoticeDeadline(item, window.today) : null;

  if (keyDates.length === 0) {
    return (
      <Card>
        <ListRow
          hasChevron
          leading={<IconTile icon="calendar-outline" />}
          title={t(`item.undated.${item.type}`)}
          subtitle={t('detail.undated')}
          onPress={onEdit}
        />
      </Card>
    );
  }
  return (
    <>
      {keyDates.map((keyDate, index) => (
        <Fragment key={keyDate.dateField}>
          <KeyDateCard
            item={item}
            keyDate={keyDate}
            window={window}
            reminders={reminders.filter(
              (reminder) =>
                reminder.dateField === keyDate.dateField && reminder.keyDate === keyDate.date,
            )}
          />
          {index === 0 && renewableDate && (
            <Button
              icon="refresh"
              label={t('detail.renew.action')}
              onPress={() => navigation.navigate('Renew', { item, keyDate: renewableDate })}
            />
          )}
        </Fragment>
      ))}
      {deadline !== null && deadline < window.today && (
        <Notice
          tone="neutral"
          message={t('detail.deadlinePassed', { date: formatDate(deadline, 'long') })}
        />
      )}
    </>
  );
}
