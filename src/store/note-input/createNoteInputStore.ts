import { createStore, type StoreApi } from 'zustand/vanilla';

import { shiftNoteIntoRange } from '../../core/mod-format/notes';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { DocumentStore } from '../document/createDocumentStore';
import type { EditorStore } from '../editor/createEditorStore';
import type { NoteOptions } from '../editor/EditorState';
import type { PlaybackStore } from '../playback/createPlaybackStore';

/** `note` is a MIDI note, 0..127, and can be outside C-1..B-3. */
export type NoteHandler = {
  onNoteOn: (note: number, options?: NoteOptions) => void;
  onNoteOff: (note: number) => void;
};

/** Routes the notes of MIDI and of the hardware keyboard to the screen in front. */
export type NoteInputState = {
  /** Goes to the latest handler or, without one, previews the current sample. */
  pressNote(note: number, options?: NoteOptions): void;
  /** Goes to the handler that received the note-on. */
  releaseNote(note: number): void;
  /** Removing `handler` releases the notes that it still holds. */
  addNoteHandler(handler: NoteHandler): Unsubscribe;
};

export type NoteInputStore = StoreApi<NoteInputState>;

type Dependencies = { document: DocumentStore; playback: PlaybackStore; editor: EditorStore };

function createPreviewHandler({ document, playback, editor }: Dependencies): NoteHandler {
  return {
    onNoteOn(note) {
      if (document.getState().moduleId === null) return;
      const request = { sample: editor.getState().sampleNumber, note: shiftNoteIntoRange(note) };
      playback.getState().startPreview(`input:${note}`, request);
    },
    onNoteOff: (note) => playback.getState().stopPreview(`input:${note}`),
  };
}

export function createNoteInputStore(dependencies: Dependencies): NoteInputStore {
  let handlers = [createPreviewHandler(dependencies)];
  const handlerByHeldNote = new Map<number, NoteHandler>();

  function releaseNote(note: number): void {
    handlerByHeldNote.get(note)?.onNoteOff(note);
    handlerByHeldNote.delete(note);
  }

  function removeHandler(handler: NoteHandler): void {
    handlers = handlers.filter((otherHandler) => otherHandler !== handler);
    for (const [note, holdingHandler] of handlerByHeldNote) {
      if (holdingHandler === handler) releaseNote(note);
    }
  }

  return createStore<NoteInputState>()(() => ({
    pressNote(note, options) {
      releaseNote(note);
      const handler = handlers[handlers.length - 1];
      handlerByHeldNote.set(note, handler);
      handler.onNoteOn(note, options);
    },
    releaseNote,
    addNoteHandler(handler) {
      handlers = [...handlers, handler];
      return () => removeHandler(handler);
    },
  }));
}
