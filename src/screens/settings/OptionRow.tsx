import { type ReactNode, useState } from 'react';

import { DisclosureRow } from '../../components/DisclosureRow';
import type { IconName } from '../../components/Icon';
import type { OptionListProps } from '../../components/OptionList';
import { OptionSheet } from '../../components/overlays/OptionSheet';

type Props<Value> = OptionListProps<Value> & { icon: IconName; title: string; subtitle: string };

/** A setting that shows its current option and opens a sheet with the others. */
export function OptionRow<Value>({ icon, title, subtitle, ...listProps }: Props<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentOption = listProps.options.find((option) => option.value === listProps.value);
  return (
    <>
      <DisclosureRow
        icon={icon}
        title={title}
        subtitle={subtitle}
        value={currentOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          subtitle={subtitle}
          onClose={() => setIsSheetOpen(false)}
          {...listProps}
        />
      )}
    </>
  );
}
