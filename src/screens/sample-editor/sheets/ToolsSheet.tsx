import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { getSampleLabel } from '../../../core/mod-format/getSampleLabel';
import { getCrossfadeLength } from '../../../core/sampling/crossfadeLoop';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useCurrentSample } from '../useCurrentSample';
import type { OpenSheet } from './SampleSheetName';

const NO_LOOP_REASON = 'Switch the loop on first';

type Props = { onOpenSheet: OpenSheet; onClose: () => void };

export function ToolsSheet({ onOpenSheet, onClose }: Props): ReactNode {
  const { sample } = useCurrentSample();
  const isSnapEnabled = useAppStore('sampleEditor', (state) => state.isSnapEnabled);
  const { tuneToC, crossfadeLoop, setSnapEnabled } = useActions('sampleEditor');
  const isLooped = sample.loopLength > 0;
  const canCrossfade = getCrossfadeLength(sample) > 0;
  const crossfadeHint = canCrossfade
    ? 'Blends the seam to remove a click'
    : 'Needs some sound before the loop start';

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <Sheet
      title="More tools"
      subtitle={getSampleLabel(sample)}
      contentLayout="rows"
      onClose={onClose}
    >
      <ListRow
        icon="volume-high-outline"
        title="Gain"
        subtitle="Makes it louder or quieter"
        onPress={() => onOpenSheet('gain')}
      />
      <ListRow
        icon="musical-note-outline"
        title="Tune to C"
        subtitle="Detects the pitch and corrects it"
        onPress={() => closeAndRun(tuneToC)}
      />
      <ListRow
        icon="repeat-outline"
        title="Loop points"
        subtitle={isLooped ? 'Moves the start and end 2 bytes at a time' : NO_LOOP_REASON}
        disabled={!isLooped}
        onPress={() => onOpenSheet('loop')}
      />
      <ListRow
        icon="shuffle-outline"
        title="Crossfade loop"
        subtitle={isLooped ? crossfadeHint : NO_LOOP_REASON}
        disabled={!canCrossfade}
        onPress={() => closeAndRun(crossfadeLoop)}
      />
      <SwitchRow
        icon="magnet-outline"
        title="Snap to zero crossings"
        subtitle="For loops and cuts without clicks"
        isOn={isSnapEnabled}
        onChange={setSnapEnabled}
      />
    </Sheet>
  );
}
