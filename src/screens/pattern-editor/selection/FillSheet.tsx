import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { type Segment, SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { TileGrid } from '../../../components/TileGrid';
import { formatCount, formatTwoDigits } from '../../../core/common/formatting';
import { createRange } from '../../../core/common/numbers';
import { getRangeRowCount } from '../../../core/editing/cellRange';
import { type FillRhythm, isFillRow } from '../../../core/editing/fill';
import { getSampleLabel } from '../../../core/mod-format/getSampleLabel';
import { SAMPLE_SLOT_COUNT } from '../../../core/mod-format/Module';
import { formatNote, MAX_NOTE, MIN_NOTE } from '../../../core/mod-format/notes';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { createStyleHook } from '../../../theme/createStyleHook';

const DEFAULT_COUNT = 4;

type FillMode = 'interval' | 'hits';

const MODE_SEGMENTS: readonly Segment<FillMode>[] = [
  { value: 'interval', label: 'Every few rows' },
  { value: 'hits', label: 'Spread hits' },
];

export function FillSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const { isShort } = useLayout();
  const rowCount = useAppStore('editor', ({ selection }) =>
    selection ? getRangeRowCount(selection) : 1,
  );
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const lastNote = useAppStore('editor', (editor) => editor.lastNote);
  const sampleLabel = useAppStore('document', ({ module }) =>
    getSampleLabel(module.samples[sampleNumber - 1]),
  );
  const { fillSelection, auditionSample } = useActions('editor');
  const [mode, setMode] = useState<FillMode>('interval');
  const [count, setCount] = useState(Math.min(DEFAULT_COUNT, rowCount));
  const [note, setNote] = useState(lastNote);
  const rhythm: FillRhythm = mode === 'interval' ? { rowInterval: count } : { hitCount: count };

  function applyFill(): void {
    onClose();
    fillSelection(rhythm, note);
  }

  return (
    <Sheet
      title="Fill"
      subtitle={`Repeats a note over ${formatCount(rowCount, 'row')}`}
      onClose={onClose}
    >
      <SegmentedControl segments={MODE_SEGMENTS} value={mode} onChange={setMode} />
      <TileGrid columnCount={2}>
        <Stepper
          label={mode === 'interval' ? 'Every' : 'Hits'}
          value={count}
          minimum={1}
          maximum={rowCount}
          onChange={setCount}
        />
        <Stepper
          label="Note"
          value={note}
          minimum={MIN_NOTE}
          maximum={MAX_NOTE}
          formatValue={formatNote}
          onChange={setNote}
        />
      </TileGrid>
      <Stepper
        label="Sample"
        value={sampleNumber}
        minimum={1}
        maximum={SAMPLE_SLOT_COUNT}
        formatValue={(number) => `${formatTwoDigits(number)} ${sampleLabel}`}
        onChange={auditionSample}
      />
      <TileGrid columnCount={Math.min(rowCount, isShort ? 32 : 16)}>
        {createRange(rowCount).map((rowOffset) => (
          <View
            key={rowOffset}
            style={[styles.step, isFillRow(rhythm, rowOffset, rowCount) && styles.hit]}
          />
        ))}
      </TileGrid>
      <Button label="Fill selection" variant="primary" shape="largePill" onPress={applyFill} />
    </Sheet>
  );
}

const useStyles = createStyleHook((palette) => ({
  step: { height: 16, borderRadius: 4, backgroundColor: palette.surfaceRaised },
  hit: { backgroundColor: palette.accent },
}));
