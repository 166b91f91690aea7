import type { Services } from '../services/Services';
import { ModuleRepository } from '../services/storage/ModuleRepository';
import {
  type AudioExportStore,
  createAudioExportStore,
} from './audio-export/createAudioExportStore';
import { type AutosaveStore, createAutosaveStore } from './autosave/createAutosaveStore';
import { createDocumentStore, type DocumentStore } from './document/createDocumentStore';
import { createEditorStore, type EditorStore } from './editor/createEditorStore';
import { createHardwareStore, type HardwareStore } from './hardware/createHardwareStore';
import { connectInterAppOutput } from './inter-app/connectInterAppOutput';
import { createLibraryStore, type LibraryStore } from './library/createLibraryStore';
import { createLinkStore, type LinkStore } from './link/createLinkStore';
import { createMidiStore, type MidiStore } from './midi/createMidiStore';
import { createNoteInputStore, type NoteInputStore } from './note-input/createNoteInputStore';
import { createPlaybackStore, type PlaybackStore } from './playback/createPlaybackStore';
import { createRecorderStore, type RecorderStore } from './recorder/createRecorderStore';
import { createRetroStore, type RetroStore } from './retro/createRetroStore';
import {
  createSampleEditorStore,
  type SampleEditorStore,
} from './sample-editor/createSampleEditorStore';
import { createSettingsStore, type SettingsStore } from './settings/createSettingsStore';
import { createToastStore, type ToastStore } from './toast/createToastStore';

export type Stores = {
  toast: ToastStore;
  settings: SettingsStore;
  document: DocumentStore;
  playback: PlaybackStore;
  autosave: AutosaveStore;
  library: LibraryStore;
  editor: EditorStore;
  noteInput: NoteInputStore;
  sampleEditor: SampleEditorStore;
  midi: MidiStore;
  link: LinkStore;
  recorder: RecorderStore;
  audioExport: AudioExportStore;
  hardware: HardwareStore;
  retro: RetroStore;
};

/** Creates the stores in dependency order: each receives only stores above it. */
export function createStores(services: Services): Stores {
  const toast = createToastStore();
  const settings = createSettingsStore({ services, toast });
  const document = createDocumentStore();
  const common = { services, toast, settings, document };
  const repository = new ModuleRepository(services, () => settings.getState().cloudSync);

  const playback = createPlaybackStore(common);
  const autosave = createAutosaveStore({ ...common, repository });
  const library = createLibraryStore({ ...common, repository, playback, autosave });
  const editor = createEditorStore({ ...common, playback });
  const noteInput = createNoteInputStore({ ...common, playback, editor });
  const sampleEditor = createSampleEditorStore({ ...common, editor });
  const midi = createMidiStore({ ...common, playback, noteInput });
  const link = createLinkStore({ ...common, playback });
  const recorder = createRecorderStore({ ...common, playback, link });
  const audioExport = createAudioExportStore(common);
  const hardware = createHardwareStore({ ...common, playback, library, audioExport });
  const retro = createRetroStore({ ...common, library });
  connectInterAppOutput(common);

  return {
    toast,
    settings,
    document,
    playback,
    autosave,
    library,
    editor,
    noteInput,
    sampleEditor,
    midi,
    link,
    recorder,
    audioExport,
    hardware,
    retro,
  };
}
