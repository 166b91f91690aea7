import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/overlays/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { TileGrid } from '../../../components/TileGrid';
import { formatTwoDigits } from '../../../core/common/formatting';
import { SEMITONES_PER_OCTAVE } from '../../../core/mod-format/notes';
import { useActions, useAppStore } from '../../../hooks/useAppStore';

const INTERVALS = [
  { label: 'Semitone up', semitoneCount: 1 },
  { label: 'Octave up', semitoneCount: SEMITONES_PER_OCTAVE },
  { label: 'Semitone down', semitoneCount: -1 },
  { label: 'Octave down', semitoneCount: -SEMITONES_PER_OCTAVE },
];

export function TransposeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const { transposeSelection } = useActions('editor');
  const [isSampleFiltered, setIsSampleFiltered] = useState(false);

  return (
    <Sheet title="Transpose" subtitle="Moves the notes of the selection" onClose={onClose}>
      <TileGrid columnCount={2}>
        {INTERVALS.map(({ label, semitoneCount }) => (
          <Button
            key={label}
            label={label}
            icon={semitoneCount > 0 ? 'arrow-up' : 'arrow-down'}
            shape="tile"
            onPress={() =>
              transposeSelection(semitoneCount, isSampleFiltered ? sampleNumber : undefined)
            }
          />
        ))}
      </TileGrid>
      <Card>
        <SwitchRow
          icon="funnel-outline"
          title={`Only sample ${formatTwoDigits(sampleNumber)}`}
          subtitle="Leaves the other sounds as they are"
          isOn={isSampleFiltered}
          onChange={setIsSampleFiltered}
        />
      </Card>
    </Sheet>
  );
}
