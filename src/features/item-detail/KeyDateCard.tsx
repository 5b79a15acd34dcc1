import type { ReactNode } from 'react';

import {
  addCalendarDays,
  countDaysUntil,
  toLocalInstant,
  type CalendarDate,
} from '../../domain/calendar-date';
import type { Item } from '../../domain/item';
import {
  getDateStatus,
  getStartDate,
  type AttentionWindow,
  type KeyDate,
} from '../../domain/key-dates';
import type { Reminder } from '../../domain/reminder';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { describeCountdown } from '../../i18n/item-text';
import { useSettings } from '../../queries/settings';
import { Badge, STATUS_TONES } from '../../ui/Badge';
import { Card, CardBlock } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ProgressBar } from '../../ui/ProgressBar';
import { SplitLine } from '../../ui/SplitLine';
import { Text } from '../../ui/Text';

const PROGRESS_COLORS = { expired: 'danger', due: 'accent', valid: 'success' } as const;

function computeElapsedFraction(
  startDate: CalendarDate,
  endDate: CalendarDate,
  today: CalendarDate,
): number {
  const start = toLocalInstant(startDate);
  return countDaysUntil(today, start) / Math.max(1, countDaysUntil(endDate, start));
}

interface KeyDateCardProps {
  item: Item;
  keyDate: KeyDate;
  window: AttentionWindow;
  reminders: Reminder[];
}

export function KeyDateCard({
  item,
  keyDate: { dateField, date },
  window,
  reminders,
}: KeyDateCardProps): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, formatNearDate, formatHour } = localization;
  const { reminderHour } = useSettings();
  const { today } = window;
  const status = getDateStatus(date, window);
  const startDate = getStartDate(item);
  const dayCount = countDaysUntil(date, toLocalInstant(today));

  return (
    <Card>
      <CardBlock>
        <SplitLine>
          <Text variant="caption" color="textTertiary">
            {t(`item.field.${dateField}`)}
          </Text>
          <Badge
            label={describeCountdown(date, window, localization)}
            tone={STATUS_TONES[status]}
          />
        </SplitLine>
        <Text variant="hero">{formatDate(date, 'long')}</Text>
        {startDate && (
          <ProgressBar
            label={t('detail.elapsed')}
            fraction={computeElapsedFraction(startDate, date, today)}
            color={PROGRESS_COLORS[status]}
          />
        )}
        <SplitLine>
          {startDate && (
            <Text variant="caption" color="textTertiary">
              {t(`detail.since.${item.type}`, { date: formatDate(startDate, 'short') })}
            </Text>
          )}
          {status === 'expired' && (
            <Text variant="caption" color="textTertiary">
              {t('detail.daysAgo', { count: -dayCount })}
            </Text>
          )}
          {status === 'due' && item.type === 'product' && (
            <Text variant="caption" color="textTertiary">
              {t('common.duration.month', { count: item.warrantyMonths })}
            </Text>
          )}
          {status === 'valid' && (
            <Text variant="caption" color="textTertiary">
              {t('detail.daysLeft', { count: dayCount })}
            </Text>
          )}
        </SplitLine>
      </CardBlock>
      {reminders.map(({ id, offsetDays }) => (
        <ListRow
          key={id}
          leading={<Icon name="notifications-outline" />}
          title={t('detail.reminder', { count: offsetDays })}
          value={`${formatNearDate(addCalendarDays(date, -offsetDays), today)}, ${formatHour(reminderHour)}`}
        />
      ))}
      {reminders.length === 0 && status !== 'expired' && (
        <ListRow
          leading={<Icon name="notifications-off-outline" color="textTertiary" />}
          title={t('detail.noReminders')}
          titleColor="textTertiary"
        />
      )}
    </Card>
  );
}
