import { getChordNotes } from '../../core/editing/autoChord';
import type { CellAddress } from '../../core/editing/cellRange';
import { NOTE_OFF_CELL, updateCell, updatePattern } from '../../core/editing/cells';
import { type NoteEntry, writeNotes } from '../../core/editing/writeNotes';
import { MAX_VOLUME, type Module, type Pattern } from '../../core/mod-format/Module';
import { shiftNoteIntoRange } from '../../core/mod-format/notes';
import { commitEdit } from './commitEdit';
import { advanceCursor } from './cursorCommands';
import { type EditorContext, getModule } from './EditorContext';
import type { NoteCommands } from './EditorState';
import { findLiveRow } from './liveRecording';

const MAX_VELOCITY = 127;

/** The maximum interval between two held notes of the same chord. */
const CHORD_WINDOW_MS = 60;

/** The cell that the next note is written to. */
type NoteTarget = CellAddress & {
  patternIndex: number;
  mergeKey: symbol;
  /** Playback is about to play the row, so a preview would sound the note twice. */
  isAheadOfPlayback: boolean;
};

/** `module` is the result of writing `note`. */
type LatestEntry = { note: number; timeMs: number; module: Module; nextTarget: NoteTarget };

export function createNoteCommands(context: EditorContext): NoteCommands {
  const { get, set, services, settings, playback, toast } = context;
  const previewIdsByHeldNote = new Map<number, string[]>();
  let latestEntry: LatestEntry | null = null;
  let recordingKey = Symbol('recording');

  function endRecording(): void {
    recordingKey = Symbol('recording');
  }

  function findTarget(timeMs?: number): NoteTarget {
    const { cursor, patternIndex } = get();
    const liveRow = findLiveRow(context, timeMs);
    return liveRow
      ? { ...liveRow, channelIndex: cursor.channelIndex, mergeKey: recordingKey }
      : { ...cursor, patternIndex, mergeKey: Symbol('chord'), isAheadOfPlayback: false };
  }

  function commitAtTarget(target: NoteTarget, edit: (pattern: Pattern) => Pattern): boolean {
    const { patternIndex, mergeKey } = target;
    return commitEdit(context, (module) => updatePattern(module, patternIndex, edit), { mergeKey });
  }

  /** Returns the next cell of the chord that is being played, if there is one. */
  function findChordTarget(timeMs: number): NoteTarget | null {
    if (latestEntry?.module !== getModule(context)) return null;
    return timeMs - latestEntry.timeMs <= CHORD_WINDOW_MS ? latestEntry.nextTarget : null;
  }

  function recordEntries(note: number, entries: NoteEntry[], timeMs: number): NoteTarget {
    const chordTarget = findChordTarget(timeMs);
    const target = chordTarget ?? findTarget(timeMs);
    if (target.channelIndex >= getModule(context).channelCount) {
      toast.getState().showToast({ kind: 'info', message: 'No channel left for that note' });
      return target;
    }
    commitAtTarget(target, (pattern) => writeNotes(pattern, target, entries));
    const nextTarget = { ...target, channelIndex: target.channelIndex + entries.length };
    latestEntry = { note, timeMs, module: getModule(context), nextTarget };
    if (!chordTarget) advanceCursor(context);
    return target;
  }

  function previewEntries(heldNote: number, entries: NoteEntry[]): void {
    const previewIds = entries.map(({ note, sampleNumber, volume }, index) => {
      const previewId = `editor:${heldNote}:${index}`;
      playback.getState().startPreview(previewId, { sample: sampleNumber, note, volume });
      return previewId;
    });
    previewIdsByHeldNote.set(heldNote, previewIds);
  }

  function getVelocityVolume(velocity: number | undefined): number | undefined {
    if (velocity === undefined || !settings.getState().midiVelocityEnabled) return undefined;
    return Math.round((velocity / MAX_VELOCITY) * MAX_VOLUME);
  }

  function releaseNote(note: number): void {
    previewIdsByHeldNote.get(note)?.forEach((id) => playback.getState().stopPreview(id));
    previewIdsByHeldNote.delete(note);
    if (latestEntry?.note === note) latestEntry = null;
  }

  playback.subscribe((state, previousState) => {
    if (state.status !== previousState.status) endRecording();
  });

  return {
    setRecording(isRecording) {
      endRecording();
      set({ isRecording });
    },
    pressNote(note, { velocity, timeMs = services.audioEngine.getTimeMs() } = {}) {
      releaseNote(note);
      const { autoChord, sampleNumber, isRecording } = get();
      const rootNote = shiftNoteIntoRange(note);
      const volume = getVelocityVolume(velocity);
      const entries = getChordNotes(rootNote, autoChord).map((chordNote) => ({
        note: chordNote,
        sampleNumber,
        volume,
      }));
      const target = isRecording ? recordEntries(note, entries, timeMs) : null;
      if (!target?.isAheadOfPlayback) previewEntries(note, entries);
      set({ lastNote: rootNote });
    },
    releaseNote,
    enterNoteOff() {
      const target = findTarget();
      const isAccepted = commitAtTarget(target, (pattern) =>
        updateCell(pattern, target, NOTE_OFF_CELL),
      );
      if (isAccepted) advanceCursor(context);
    },
  };
}
