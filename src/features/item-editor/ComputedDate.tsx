import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { KeyDate } from '../../domain/key-dates';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { CardBlock } from '../../ui/Card';
import { SplitLine } from '../../ui/SplitLine';
import { Text } from '../../ui/Text';

import { ReminderToggles } from './ReminderToggles';

/** A key date that follows from other fields, with its reminder toggles. */
export function ComputedDate({ dateField, date }: KeyDate): ReactNode {
  const { t, formatDate } = useLocalization();
  return (
    <View>
      <CardBlock>
        <SplitLine accessible>
          <Text>{t(`item.field.${dateField}`)}</Text>
          <Text variant="bodyStrong">{formatDate(date, 'short')}</Text>
        </SplitLine>
      </CardBlock>
      <ReminderToggles dateField={dateField} date={date} />
    </View>
  );
}
