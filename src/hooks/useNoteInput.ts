import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NoteHandler } from '../store/note-input/createNoteInputStore';
import { useActions } from './useAppStore';
import { useStableCallback } from './useStableCallback';

/**
 * Sends MIDI and hardware keyboard notes to `handler` while the calling screen is focused and
 * `isEnabled` is true. The functions of `handler` may change on every render.
 */
export function useNoteInput(handler: NoteHandler, isEnabled = true): void {
  const { addNoteHandler } = useActions('noteInput');
  const isActive = useIsFocused() && isEnabled;
  const onNoteOn = useStableCallback(handler.onNoteOn);
  const onNoteOff = useStableCallback(handler.onNoteOff);

  useEffect(() => {
    if (isActive) return addNoteHandler({ onNoteOn, onNoteOff });
  }, [isActive, addNoteHandler, onNoteOn, onNoteOff]);
}
