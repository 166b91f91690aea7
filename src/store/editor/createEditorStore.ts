import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Module } from '../../core/mod-format/Module';
import { BASE_NOTE } from '../../core/mod-format/notes';
import type { DocumentState } from '../document/createDocumentStore';
import { createAuditionCommands } from './auditionCommands';
import { createBlockCommands } from './blockCommands';
import { createCellCommands } from './cellCommands';
import { dismissUndoToast } from './commitEdit';
import { createCursorCommands } from './cursorCommands';
import type { EditorContext, EditorDependencies } from './EditorContext';
import { type EditorState, type EditorValues, MAX_OCTAVE } from './EditorState';
import { createModuleCommands } from './moduleCommands';
import { createNoteCommands } from './noteCommands';
import { createOptionCommands } from './optionCommands';
import { createOrderCommands } from './orderCommands';
import { createSelectionCommands } from './selectionCommands';
import { createTransportCommands } from './transportCommands';

export type EditorStore = StoreApi<EditorState>;

/** These values persist when another module opens. */
const INITIAL_OPTIONS = {
  editStep: 1,
  octave: MAX_OCTAVE,
  quantizeRowCount: 1,
  autoChord: { enabled: false, type: 'major', spreadChannels: 3 },
  lastNote: BASE_NOTE,
  clipboard: null,
} satisfies Partial<EditorValues>;

type DocumentValues = Omit<EditorValues, keyof typeof INITIAL_OPTIONS>;

function getInitialDocumentValues({ module, isNewModule }: DocumentState): DocumentValues {
  const firstSampleIndex = module.samples.findIndex((sample) => sample.data.length > 0);
  return {
    position: 0,
    patternIndex: module.orders[0],
    cursor: { rowIndex: 0, channelIndex: 0, field: 'note', digitIndex: 0 },
    isRecording: isNewModule,
    isFollowing: true,
    isFollowSuspended: false,
    sampleNumber: Math.max(firstSampleIndex, 0) + 1,
    selection: null,
  };
}

/** Keeps position, pattern, cursor and selection inside a module whose structure has changed. */
function clampToModule(
  values: EditorValues,
  module: Module,
  previousModule: Module,
): Partial<EditorValues> {
  const { cursor, selection, patternIndex } = values;
  const lastChannelIndex = module.channelCount - 1;
  const position = Math.min(values.position, module.orders.length - 1);
  const showsUnusedPattern =
    !previousModule.orders.includes(patternIndex) &&
    !module.orders.includes(patternIndex) &&
    patternIndex < module.patterns.length;
  return {
    position,
    patternIndex: showsUnusedPattern ? patternIndex : module.orders[position],
    cursor: { ...cursor, channelIndex: Math.min(cursor.channelIndex, lastChannelIndex) },
    selection: selection && selection.lastChannelIndex <= lastChannelIndex ? selection : null,
  };
}

function hasSameStructure(module: Module, previousModule: Module): boolean {
  return (
    module.orders === previousModule.orders &&
    module.channelCount === previousModule.channelCount &&
    module.patterns.length === previousModule.patterns.length
  );
}

export function createEditorStore(dependencies: EditorDependencies): EditorStore {
  return createStore<EditorState>()((set, get) => {
    const context: EditorContext = { ...dependencies, get, set };

    dependencies.document.subscribe((state, previousState) => {
      if (state.songHistory !== previousState.songHistory) dismissUndoToast(context);
      if (state.openCount !== previousState.openCount) {
        set(getInitialDocumentValues(state));
      } else if (!hasSameStructure(state.module, previousState.module)) {
        set(clampToModule(get(), state.module, previousState.module));
      }
    });

    return {
      ...INITIAL_OPTIONS,
      ...getInitialDocumentValues(dependencies.document.getState()),
      ...createOptionCommands(context),
      ...createCursorCommands(context),
      ...createNoteCommands(context),
      ...createAuditionCommands(context),
      ...createCellCommands(context),
      ...createSelectionCommands(context),
      ...createBlockCommands(context),
      ...createOrderCommands(context),
      ...createModuleCommands(context),
      ...createTransportCommands(context),
    };
  });
}
