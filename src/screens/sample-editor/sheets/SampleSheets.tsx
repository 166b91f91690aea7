import { type ReactNode, useState } from 'react';

import { PromptDialog } from '../../../components/overlays/PromptDialog';
import type { LibraryEntry } from '../../../core/library/LibraryEntry';
import { MAX_SAMPLE_NAME_LENGTH } from '../../../core/mod-format/Module';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { ModulePickerSheet } from '../../library/ModulePickerSheet';
import { useSampleSelector } from '../useCurrentSample';
import { FadeSheet } from './FadeSheet';
import { GainSheet } from './GainSheet';
import { LoopSheet } from './LoopSheet';
import { ModuleSamplesSheet } from './ModuleSamplesSheet';
import { PresetSheet } from './PresetSheet';
import type { SampleSheetName } from './SampleSheetName';
import { SlotSheet } from './SlotSheet';
import { ToolsSheet } from './ToolsSheet';

type Props = {
  sheetName: SampleSheetName | null;
  onChange: (sheetName: SampleSheetName | null) => void;
};

/** Shows the sheet or dialog with `sheetName` for the current slot. */
export function SampleSheets({ sheetName, onChange }: Props): ReactNode {
  const sampleName = useSampleSelector((sample) => sample.name);
  const moduleId = useAppStore('document', (state) => state.moduleId);
  const { renameSample } = useActions('sampleEditor');
  const [sourceEntry, setSourceEntry] = useState<LibraryEntry | null>(null);
  const closeSheet = (): void => onChange(null);

  function showModuleSamples(entry: LibraryEntry): void {
    setSourceEntry(entry);
    onChange('moduleSamples');
  }

  switch (sheetName) {
    case null:
      return null;
    case 'slot':
      return <SlotSheet onOpenSheet={onChange} onClose={closeSheet} />;
    case 'rename':
      return (
        <PromptDialog
          icon="pencil-outline"
          title="Rename sample"
          fieldLabel="Name"
          initialText={sampleName}
          maxLength={MAX_SAMPLE_NAME_LENGTH}
          submitLabel="Rename"
          onSubmit={renameSample}
          onClose={closeSheet}
        />
      );
    case 'presets':
      return <PresetSheet onClose={closeSheet} />;
    case 'modules':
      return (
        <ModulePickerSheet
          title="From another module"
          subtitle="Choose the module that has the sample"
          excludedModuleId={moduleId ?? undefined}
          onSelect={showModuleSamples}
          onClose={closeSheet}
        />
      );
    case 'moduleSamples':
      return (
        sourceEntry && (
          <ModuleSamplesSheet
            entry={sourceEntry}
            onChooseModule={() => onChange('modules')}
            onClose={closeSheet}
          />
        )
      );
    case 'fade':
      return <FadeSheet onClose={closeSheet} />;
    case 'tools':
      return <ToolsSheet onOpenSheet={onChange} onClose={closeSheet} />;
    case 'gain':
      return <GainSheet onClose={closeSheet} />;
    case 'loop':
      return <LoopSheet onClose={closeSheet} />;
  }
}
