import type { ReactNode } from 'react';

import { RadioList, type RadioListProps } from './RadioList';
import { Sheet } from './Sheet';
import type { SheetControl } from './use-sheet';

/** A single choice that closes the sheet. */
export function OptionSheet<Value extends string | number>({
  control,
  onSelect,
  ...listProps
}: RadioListProps<Value> & { control: SheetControl }): ReactNode {
  function selectValue(value: Value): void {
    control.close();
    onSelect(value);
  }

  return (
    <Sheet control={control} title={listProps.label}>
      <RadioList {...listProps} onSelect={selectValue} />
    </Sheet>
  );
}
