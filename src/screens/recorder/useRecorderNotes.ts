import { MessageType } from '../../core/midi/midiMessages';
import { shiftNoteIntoRange } from '../../core/mod-format/notes';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useNoteInput } from '../../hooks/useNoteInput';
import type { NoteHandler } from '../../store/note-input/createNoteInputStore';
import { getRecordingSample, type Recording } from '../../store/recorder/RecorderState';

const DEFAULT_VELOCITY = 100;

/**
 * Plays `recording` or, while there is none, the hosted instrument. Takes MIDI and hardware
 * keyboard notes, and returns the handler for the on-screen piano.
 */
export function useRecorderNotes(recording: Recording | null): NoteHandler {
  const { audioShare } = useServices();
  const { startPreview, stopPreview } = useActions('playback');
  const handler: NoteHandler = {
    onNoteOn(note, options) {
      if (recording) {
        const sample = getRecordingSample(recording);
        startPreview(`recorder:${note}`, { sample, note: shiftNoteIntoRange(note) });
      } else {
        audioShare.sendMidiToSource(
          MessageType.NoteOn,
          note,
          options?.velocity ?? DEFAULT_VELOCITY,
        );
      }
    },
    // Releases both, because the recording can start or end while a key is held.
    onNoteOff(note) {
      stopPreview(`recorder:${note}`);
      audioShare.sendMidiToSource(MessageType.NoteOff, note, 0);
    },
  };
  useNoteInput(handler);
  return handler;
}
