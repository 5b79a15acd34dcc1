import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OFFSET_DAYS, type OffsetDays } from '../domain/item';

import { Chip, ChipGroup } from './Chip';

interface OffsetChipsProps {
  label: string;
  selectedOffsets: OffsetDays[];
  tooLateOffsets?: OffsetDays[];
  onChange: (offsets: OffsetDays[]) => void;
}

export function OffsetChips({
  label,
  selectedOffsets,
  tooLateOffsets = [],
  onChange,
}: OffsetChipsProps): ReactNode {
  const { t } = useTranslation();

  function toggleOffset(toggledOffset: OffsetDays): void {
    const isSelected = (offset: OffsetDays): boolean => selectedOffsets.includes(offset);
    onChange(
      OFFSET_DAYS.filter((offset) =>
        offset === toggledOffset ? !isSelected(offset) : isSelected(offset),
      ),
    );
  }

  return (
    <ChipGroup role="group" aria-label={label}>
      {OFFSET_DAYS.map((offset) => (
        <Chip
          key={offset}
          role="checkbox"
          label={t('common.duration.day', { count: offset })}
          isSelected={selectedOffsets.includes(offset)}
          isInactive={tooLateOffsets.includes(offset)}
          onPress={() => toggleOffset(offset)}
        />
      ))}
    </ChipGroup>
  );
}
