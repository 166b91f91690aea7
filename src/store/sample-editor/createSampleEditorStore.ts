import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDataActions } from './createDataActions';
import { createLoopActions } from './createLoopActions';
import { createSlotActions } from './createSlotActions';
import type { SampleEditorContext, SampleEditorDependencies } from './SampleEditorContext';
import type { SampleEditorState } from './SampleEditorState';
import { TaskRunner } from './TaskRunner';

export type SampleEditorStore = StoreApi<SampleEditorState>;

/** Drops a selection or a running task once the sample that it refers to has changed. */
function watchCurrentSample(
  { document, editor, set }: SampleEditorContext,
  tasks: TaskRunner,
): void {
  function resetEditor(): void {
    tasks.cancelTask();
    set({ selection: null });
  }

  editor.subscribe((state, previousState) => {
    if (state.sampleNumber !== previousState.sampleNumber) resetEditor();
  });

  document.subscribe(({ module: { samples }, openCount }, previousState) => {
    if (openCount !== previousState.openCount) return resetEditor();
    const previousSamples = previousState.module.samples;
    const changedIndex = samples.findIndex((sample, index) => sample !== previousSamples[index]);
    if (changedIndex < 0) return;

    // Undo can change any slot, and the user must see what it changed.
    const { sampleNumber, selectSample } = editor.getState();
    if (sampleNumber !== changedIndex + 1) selectSample(changedIndex + 1);
    const hasSameLength =
      samples[changedIndex].data.length === previousSamples[changedIndex].data.length;
    if (hasSameLength) tasks.cancelTask();
    else resetEditor();
  });
}

export function createSampleEditorStore(dependencies: SampleEditorDependencies): SampleEditorStore {
  return createStore<SampleEditorState>()((set, get) => {
    const context = { ...dependencies, get, set };
    const tasks = new TaskRunner(context);
    watchCurrentSample(context, tasks);
    return {
      selection: null,
      clipboard: null,
      isSnapEnabled: false,
      activeTask: null,
      ...createDataActions(context, tasks),
      ...createLoopActions(context, tasks),
      ...createSlotActions(context, tasks),
      cancelTask: () => tasks.cancelTask(),
    };
  });
}
