import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTICE_COUNT, NOTICE_UNITS } from '../../domain/item';
import { parseCount } from '../../domain/item-form';
import { computeNoticeDeadline } from '../../domain/notice-deadline';
import { useToday } from '../../queries/device-state';
import { Card, CardBlock } from '../../ui/Card';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Text } from '../../ui/Text';

import { ComputedDate } from './ComputedDate';
import { CountField } from './CountField';
import { useEditorForm, useErrorMessage } from './editor-context';

/** A contract's notice period, and the last day to cancel that follows from it. */
export function NoticeCard(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = useEditorForm();
  const [endDate, renewalDate] = useWatch({ control, name: ['endDate', 'renewalDate'] });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'noticePeriod' });

  const count = parseCount(value.count);
  const noticePeriod = count > 0 && count <= MAX_NOTICE_COUNT ? { count, unit: value.unit } : null;
  const deadline = computeNoticeDeadline({ endDate, renewalDate, noticePeriod }, today);

  return (
    <Card>
      <CountField
        ref={ref}
        label={t('item.field.noticePeriod')}
        unit={value.unit}
        value={value.count}
        error={useErrorMessage(fieldState.error)}
        onChangeText={(text) => onChange({ ...value, count: text })}
      >
        <ChipGroup role="radiogroup" aria-label={t('editor.noticeUnit')}>
          {NOTICE_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={t(`editor.unit.${unit}`)}
              isSelected={unit === value.unit}
              onPress={() => onChange({ ...value, unit })}
            />
          ))}
        </ChipGroup>
      </CountField>
      {deadline && <ComputedDate dateField="noticeDeadline" date={deadline} />}
      {noticePeriod && !deadline && (
        <CardBlock>
          <Text variant="caption" color="textTertiary">
            {t('editor.noticeNeedsDate')}
          </Text>
        </CardBlock>
      )}
    </Card>
  );
}
