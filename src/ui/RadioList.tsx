import type { ReactNode } from 'react';

import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface RadioOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface RadioRowProps extends Omit<RadioOption<unknown>, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'textTertiary'}
        />
      }
    />
  );
}

export interface RadioListProps<Value> {
  label: string;
  options: RadioOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function RadioList<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioListProps<Value>): ReactNode {
  return (
    <Card role="radiogroup" aria-label={label}>
      {options.map(({ value, ...option }) => (
        <RadioRow
          key={value}
          {...option}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </Card>
  );
}
