import { FakeAudioEngine } from '../../dev/fakes/FakeAudioEngine';
import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import { createDocumentStore } from '../../src/store/document/createDocumentStore';
import { createEditorStore } from '../../src/store/editor/createEditorStore';
import type { NoteOptions } from '../../src/store/editor/EditorState';
import { createNoteInputStore } from '../../src/store/note-input/createNoteInputStore';
import { createPlaybackStore } from '../../src/store/playback/createPlaybackStore';
import { createSettingsStore } from '../../src/store/settings/createSettingsStore';
import { createToastStore } from '../../src/store/toast/createToastStore';
import { buildModule, buildSample } from './buildModule';
import { formatPattern } from './patternText';

/**
 * Opens `buildModule(moduleOptions)` as a new module, so Record is on, in the real stores on a fake
 * audio engine. `editor` has the commands; its values are those at the time of opening.
 */
export function createEditorStores(moduleOptions = {}) {
  const services = {
    audioEngine: new FakeAudioEngine(),
    keyValueStorage: new FakeKeyValueStorage(),
  };
  const toast = createToastStore();
  const settings = createSettingsStore({ services, toast });
  const document = createDocumentStore();
  const playback = createPlaybackStore({ services, toast, settings, document });
  const editor = createEditorStore({ services, toast, settings, document, playback });
  const noteInput = createNoteInputStore({ document, playback, editor });
  const module = buildModule({ samples: [buildSample({ loopLength: 32 })], ...moduleOptions });
  document.getState().openDocument('module', module, { isNewModule: true });

  return {
    services,
    stores: { toast, settings, document, playback, editor, noteInput },
    editor: editor.getState(),
    getState: editor.getState,
    getModule: () => document.getState().module,
    getRows: (patternIndex = 0) => formatPattern(document.getState().module.patterns[patternIndex]),
    getToast: () => toast.getState().currentToast,
    getPreviewCount: () => playback.getState().previewIds.length,
    playNote(note: number, options?: NoteOptions) {
      editor.getState().pressNote(note, options);
      editor.getState().releaseNote(note);
    },
  };
}
