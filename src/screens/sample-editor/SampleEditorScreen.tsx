import { type ReactNode, useState } from 'react';

import { BackHeader } from '../../components/BackHeader';
import { StackScreen } from '../../components/StackScreen';
import { describeSlot } from './describeSample';
import { SampleEditor } from './SampleEditor';
import { SampleHeaderActions } from './SampleHeaderActions';
import type { SampleSheetName } from './sheets/SampleSheetName';
import { SampleSheets } from './sheets/SampleSheets';
import { useSampleSelector } from './useCurrentSample';

export function SampleEditorScreen(): ReactNode {
  const { title, subtitle } = useSampleSelector(describeSlot);
  const [sheetName, setSheetName] = useState<SampleSheetName | null>(null);
  return (
    <StackScreen>
      <BackHeader title={title} subtitle={subtitle}>
        <SampleHeaderActions onOpenSheet={setSheetName} />
      </BackHeader>
      <SampleEditor onOpenSheet={setSheetName} />
      <SampleSheets sheetName={sheetName} onChange={setSheetName} />
    </StackScreen>
  );
}
