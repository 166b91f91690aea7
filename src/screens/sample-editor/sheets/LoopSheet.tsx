import { type ReactNode, useState } from 'react';

import { Sheet } from '../../../components/overlays/Sheet';
import { Stepper } from '../../../components/Stepper';
import { TileGrid } from '../../../components/TileGrid';
import { formatInteger } from '../../../core/common/formatting';
import { MIN_LOOP_LENGTH } from '../../../core/mod-format/Module';
import { OFFSET_STEP } from '../../../core/sampling/FrameRange';
import { useActions } from '../../../hooks/useAppStore';
import { describeLength } from '../describeSample';
import { useCurrentSample } from '../useCurrentSample';

/** Moves the loop points by single steps. One visit to the sheet is one undo step. */
export function LoopSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { setLoopEdge } = useActions('sampleEditor');
  const { data, loopStart, loopLength } = useCurrentSample().sample;
  const [mergeKey] = useState(() => Symbol('loop points'));
  const loopEnd = loopStart + loopLength;

  return (
    <Sheet title="Loop points" subtitle={describeLength(loopLength)} onClose={onClose}>
      <TileGrid columnCount={2}>
        <Stepper
          label="Start"
          value={loopStart}
          minimum={0}
          maximum={loopEnd - MIN_LOOP_LENGTH}
          step={OFFSET_STEP}
          formatValue={formatInteger}
          onChange={(offset) => setLoopEdge('start', offset, mergeKey)}
        />
        <Stepper
          label="End"
          value={loopEnd}
          minimum={loopStart + MIN_LOOP_LENGTH}
          maximum={data.length}
          step={OFFSET_STEP}
          formatValue={formatInteger}
          onChange={(offset) => setLoopEdge('end', offset, mergeKey)}
        />
      </TileGrid>
    </Sheet>
  );
}
