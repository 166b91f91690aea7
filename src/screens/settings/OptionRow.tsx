import { type ReactNode, useState } from 'react';

import { DisclosureRow } from '../../components/DisclosureRow';
import type { ListRowProps } from '../../components/ListRow';
import type { OptionListProps } from '../../components/OptionList';
import { OptionSheet } from '../../components/overlays/OptionSheet';

type Props<Value> = OptionListProps<Value> &
  Pick<ListRowProps, 'icon' | 'leading' | 'title' | 'subtitle' | 'subtitleColor'>;

/** A setting that shows its current option and opens a sheet with the others. */
export function OptionRow<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: Props<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentOption = options.find((option) => option.value === value);
  return (
    <>
      <DisclosureRow
        value={currentOption?.label}
        onPress={() => setIsSheetOpen(true)}
        {...rowProps}
      />
      {isSheetOpen && (
        <OptionSheet
          title={rowProps.title}
          subtitle={rowProps.subtitle}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
