import type { ReactNode } from 'react';

import { OptionList, type OptionListProps } from '../OptionList';
import { Sheet, type SheetProps } from './Sheet';

type Props<Value> = Omit<SheetProps, 'children' | 'contentLayout'> & OptionListProps<Value>;

/** A single choice that closes when the user picks an option. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet contentLayout="rows" {...sheetProps}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}
