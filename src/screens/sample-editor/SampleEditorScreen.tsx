import { type ReactNode, useState } from 'react';

import { BackHeader } from '../../components/BackHeader';
import { StackScreen } from '../../components/StackScreen';
import { getSampleLabel } from '../../core/mod-format/getSampleLabel';
import { describeSlot } from './describeSample';
import { SampleEditor } from './SampleEditor';
import { SampleHeaderActions } from './SampleHeaderActions';
import type { SampleSheetName } from './sheets/SampleSheetName';
import { SampleSheets } from './sheets/SampleSheets';
import { useCurrentSample } from './useCurrentSample';

export function SampleEditorScreen(): ReactNode {
  const { sampleNumber, sample } = useCurrentSample();
  const [sheetName, setSheetName] = useState<SampleSheetName | null>(null);
  return (
    <StackScreen>
      <BackHeader title={getSampleLabel(sample)} subtitle={describeSlot(sampleNumber, sample)}>
        <SampleHeaderActions hasData={sample.data.length > 0} onOpenSheet={setSheetName} />
      </BackHeader>
      <SampleEditor onOpenSheet={setSheetName} />
      <SampleSheets sheetName={sheetName} onChange={setSheetName} />
    </StackScreen>
  );
}
