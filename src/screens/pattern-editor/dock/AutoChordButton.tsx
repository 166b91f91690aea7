import { type ReactNode, useState } from 'react';

import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/overlays/Sheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCount } from '../../../core/common/formatting';
import {
  CHORD_TYPES,
  type ChordType,
  getChordNotes,
  MAX_CHORD_SPREAD,
  MIN_CHORD_SPREAD,
} from '../../../core/editing/autoChord';
import { formatNote, getOctaveBaseNote } from '../../../core/mod-format/notes';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { ToolButton } from '../tools/ToolButton';

const CHORD_LABELS: Record<ChordType, string> = {
  major: 'Major',
  minor: 'Minor',
  '7th': '7th',
  sus4: 'Sus4',
};
const CHORD_SEGMENTS = CHORD_TYPES.map((type) => ({ value: type, label: CHORD_LABELS[type] }));
const EXAMPLE_NOTE = getOctaveBaseNote(2);

export function AutoChordButton(): ReactNode {
  const autoChord = useAppStore('editor', (editor) => editor.autoChord);
  const { setAutoChord } = useActions('editor');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exampleNotes = getChordNotes(EXAMPLE_NOTE, { ...autoChord, enabled: true }).map(formatNote);

  return (
    <>
      <ToolButton
        label={autoChord.enabled ? `Auto-chord · ${CHORD_LABELS[autoChord.type]}` : 'Auto-chord'}
        icon="layers-outline"
        variant={autoChord.enabled ? 'tinted' : 'secondary'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Auto-chord"
          subtitle="One key fills the next channels with a chord"
          onClose={() => setIsSheetOpen(false)}
        >
          <Card>
            <SwitchRow
              icon="layers-outline"
              title="Auto-chord"
              subtitle={`${exampleNotes[0]} writes ${exampleNotes.join(', ')}`}
              isOn={autoChord.enabled}
              onChange={(enabled) => setAutoChord({ enabled })}
            />
          </Card>
          <SegmentedControl
            segments={CHORD_SEGMENTS}
            value={autoChord.type}
            onChange={(type) => setAutoChord({ type, enabled: true })}
          />
          <Stepper
            label="Spread"
            value={autoChord.spreadChannels}
            minimum={MIN_CHORD_SPREAD}
            maximum={MAX_CHORD_SPREAD}
            formatValue={(count) => formatCount(count, 'channel')}
            onChange={(spreadChannels) => setAutoChord({ spreadChannels })}
          />
        </Sheet>
      )}
    </>
  );
}
