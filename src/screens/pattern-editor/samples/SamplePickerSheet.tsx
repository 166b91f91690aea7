import type { ReactNode } from 'react';

import { Sheet } from '../../../components/overlays/Sheet';
import { SampleChoices } from './SampleChoices';

type Props = {
  title: string;
  subtitle: string;
  onSelect: (sampleNumber: number) => void;
  onClose: () => void;
};

export function SamplePickerSheet({ onSelect, ...sheetProps }: Props): ReactNode {
  function pickSample(sampleNumber: number): void {
    sheetProps.onClose();
    onSelect(sampleNumber);
  }

  return (
    <Sheet contentLayout="rows" {...sheetProps}>
      <SampleChoices onSelect={pickSample} />
    </Sheet>
  );
}
