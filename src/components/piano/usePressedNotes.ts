import { useEffect, useState } from 'react';

import { useStableCallback } from '../../hooks/useStableCallback';

const TAP_DURATION_MS = 250;
const SCREEN_READER_POINTER_ID = -1;

export type NoteHandlers = { onNoteOn: (note: number) => void; onNoteOff: (note: number) => void };

type PressedNotes = {
  pressedNotes: readonly number[];
  pressNote: (pointerId: number, note: number) => void;
  releasePointer: (pointerId: number) => void;
  releaseAllPointers: () => void;
  /** Plays a short note, for input that has no release. */
  tapNote: (note: number) => void;
};

/** Tracks the note under each pointer. Every note-on gets its note-off, also on unmount. */
export function usePressedNotes({ onNoteOn, onNoteOff }: NoteHandlers): PressedNotes {
  const [noteByPointerId] = useState(() => new Map<number, number>());
  const [pressedNotes, setPressedNotes] = useState<readonly number[]>([]);

  const releasePointer = useStableCallback((pointerId: number) => {
    const note = noteByPointerId.get(pointerId);
    if (note === undefined) return;
    noteByPointerId.delete(pointerId);
    onNoteOff(note);
    setPressedNotes([...noteByPointerId.values()]);
  });

  const pressNote = useStableCallback((pointerId: number, note: number) => {
    releasePointer(pointerId);
    noteByPointerId.set(pointerId, note);
    onNoteOn(note);
    setPressedNotes([...noteByPointerId.values()]);
  });

  const releaseAllPointers = useStableCallback(() => {
    for (const pointerId of noteByPointerId.keys()) releasePointer(pointerId);
  });

  const tapNote = useStableCallback((note: number) => {
    pressNote(SCREEN_READER_POINTER_ID, note);
    setTimeout(() => releasePointer(SCREEN_READER_POINTER_ID), TAP_DURATION_MS);
  });

  useEffect(() => releaseAllPointers, [releaseAllPointers]);

  return { pressedNotes, pressNote, releasePointer, releaseAllPointers, tapNote };
}
