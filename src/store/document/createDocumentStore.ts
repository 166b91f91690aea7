import { createStore, type StoreApi } from 'zustand/vanilla';

import { replaceElement } from '../../core/common/arrays';
import {
  EMPTY_HISTORY,
  type History,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../../core/editing/history';
import { createEmptyModule, type Module, type Sample } from '../../core/mod-format/Module';

/** Everything but the samples, so that undoing a note never removes a later recording. */
type SongSnapshot = Omit<Module, 'samples'>;

/** The open module. It stays open after the user leaves the editor. */
export type DocumentState = {
  /** The Library entry that `module` is saved to; null while no module is open. */
  moduleId: string | null;
  module: Module;
  /** Increments each time another module is opened, which resets the editors' own state. */
  openCount: number;
  /** True for a module that New has just created. */
  isNewModule: boolean;
  songHistory: History<SongSnapshot>;
  sampleHistory: History<Module['samples']>;

  openDocument(moduleId: string, module: Module, options?: { isNewModule: boolean }): void;
  closeDocument(): void;
  /** Takes every field of `editedModule` but its samples, as one step of the song history. */
  commitSong(editedModule: Module, mergeKey?: unknown): void;
  /** Replaces slot `sampleNumber`, 1..31, as one step of the sample history. */
  commitSample(sampleNumber: number, sample: Sample, mergeKey?: unknown): void;
  undoSongEdit(): void;
  redoSongEdit(): void;
  undoSampleEdit(): void;
  redoSampleEdit(): void;
};

export type DocumentStore = StoreApi<DocumentState>;

const CLOSED_DOCUMENT = {
  moduleId: null,
  module: createEmptyModule(4),
  isNewModule: false,
  songHistory: EMPTY_HISTORY,
  sampleHistory: EMPTY_HISTORY,
};

function getSongSnapshot({ name, channelCount, orders, patterns, source }: Module): SongSnapshot {
  return { name, channelCount, orders, patterns, source };
}

export function createDocumentStore(): DocumentStore {
  return createStore<DocumentState>()((set, get) => {
    function stepSongHistory(stepHistory: typeof undoEdit): void {
      const { module, songHistory } = get();
      const step = stepHistory(songHistory, getSongSnapshot(module));
      if (step) set({ module: { ...module, ...step.snapshot }, songHistory: step.history });
    }

    function stepSampleHistory(stepHistory: typeof undoEdit): void {
      const { module, sampleHistory } = get();
      const step = stepHistory(sampleHistory, module.samples);
      if (step) set({ module: { ...module, samples: step.snapshot }, sampleHistory: step.history });
    }

    return {
      ...CLOSED_DOCUMENT,
      openCount: 0,
      openDocument(moduleId, module, options) {
        set({ ...CLOSED_DOCUMENT, ...options, moduleId, module, openCount: get().openCount + 1 });
      },
      closeDocument() {
        set({ ...CLOSED_DOCUMENT, openCount: get().openCount + 1 });
      },
      commitSong(editedModule, mergeKey) {
        const { module, songHistory } = get();
        if (editedModule === module) return;
        set({
          module: { ...module, ...getSongSnapshot(editedModule) },
          songHistory: recordEdit(songHistory, getSongSnapshot(module), mergeKey),
        });
      },
      commitSample(sampleNumber, sample, mergeKey) {
        const { module, sampleHistory } = get();
        if (sample === module.samples[sampleNumber - 1]) return;
        set({
          module: { ...module, samples: replaceElement(module.samples, sampleNumber - 1, sample) },
          sampleHistory: recordEdit(sampleHistory, module.samples, mergeKey),
        });
      },
      undoSongEdit: () => stepSongHistory(undoEdit),
      redoSongEdit: () => stepSongHistory(redoEdit),
      undoSampleEdit: () => stepSampleHistory(undoEdit),
      redoSampleEdit: () => stepSampleHistory(redoEdit),
    };
  });
}
