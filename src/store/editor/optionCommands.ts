import { clampNumber } from '../../core/common/numbers';
import { MAX_CHORD_SPREAD, MIN_CHORD_SPREAD } from '../../core/editing/autoChord';
import { ROW_COUNT, SAMPLE_SLOT_COUNT } from '../../core/mod-format/Module';
import type { EditorContext } from './EditorContext';
import { MAX_EDIT_STEP, MAX_OCTAVE, MIN_OCTAVE, type OptionCommands } from './EditorState';

export function createOptionCommands({ get, set }: EditorContext): OptionCommands {
  return {
    setFollowing: (isFollowing) => set({ isFollowing, isFollowSuspended: false }),
    setEditStep: (editStep) => set({ editStep: clampNumber(editStep, 0, MAX_EDIT_STEP) }),
    setOctave: (octave) => set({ octave: clampNumber(octave, MIN_OCTAVE, MAX_OCTAVE) }),
    selectSample(sampleNumber) {
      set({ sampleNumber: clampNumber(sampleNumber, 1, SAMPLE_SLOT_COUNT) });
    },
    setQuantizeRowCount(quantizeRowCount) {
      set({ quantizeRowCount: clampNumber(quantizeRowCount, 0, ROW_COUNT) });
    },
    setAutoChord(changes) {
      const autoChord = { ...get().autoChord, ...changes };
      const spreadChannels = clampNumber(
        autoChord.spreadChannels,
        MIN_CHORD_SPREAD,
        MAX_CHORD_SPREAD,
      );
      set({ autoChord: { ...autoChord, spreadChannels } });
    },
  };
}
