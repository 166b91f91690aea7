import { updatePattern } from '../../core/editing/cells';
import { EditError } from '../../core/editing/EditError';
import { preserveInitialTempo } from '../../core/editing/initialTempo';
import type { Module, Pattern } from '../../core/mod-format/Module';
import { getInitialTempo } from '../../core/mod-format/tempo';
import type { Toast } from '../toast/createToastStore';
import { EDIT_ERROR_MESSAGES } from './editMessages';
import type { EditorContext } from './EditorContext';

export type EditOptions = {
  /** Consecutive edits with the same key are one undo step. */
  mergeKey?: unknown;
  /**
   * Applies the edit to the module from before the edits with `mergeKey`, so that a stepper's
   * intermediate values have no side effects.
   */
  isRevision?: boolean;
  /** The user addressed the effect column itself, so a removed `Fxx` is not restored. */
  mayChangeTempo?: boolean;
  /** Shown with Undo once the edit has changed the module. */
  resultMessage?: string;
};

/** Commits `edit` as an undo step. Returns false, after a toast, when it is refused. */
export function commitEdit(
  context: EditorContext,
  edit: (module: Module) => Module,
  options: EditOptions = {},
): boolean {
  const { module: currentModule, commitSong } = context.document.getState();
  const module = options.isRevision ? getModuleBefore(context, options.mergeKey) : currentModule;
  let editedModule: Module;
  try {
    editedModule = edit(module);
    if (!options.mayChangeTempo) editedModule = preserveInitialTempo(module, editedModule);
  } catch (error) {
    if (!(error instanceof EditError)) throw error;
    context.toast.getState().showToast({ kind: 'warning', ...EDIT_ERROR_MESSAGES[error.code] });
    return false;
  }
  if (editedModule === currentModule) return true;

  commitSong(editedModule, options.mergeKey);
  const tempoNotice = options.mayChangeTempo
    ? undefined
    : describeTempoChange(module, editedModule);
  const [message, detail] = [options.resultMessage, tempoNotice].filter(Boolean);
  if (message) showUndoToast(context, { kind: tempoNotice ? 'info' : 'success', message, detail });
  return true;
}

/** Like `commitEdit`, for an edit of the visible pattern. */
export function commitPatternEdit(
  context: EditorContext,
  editPattern: (pattern: Pattern) => Pattern,
  options?: EditOptions,
): boolean {
  const { patternIndex } = context.get();
  return commitEdit(context, (module) => updatePattern(module, patternIndex, editPattern), options);
}

export function showUndoToast({ get, toast }: EditorContext, content: Omit<Toast, 'action'>): void {
  toast.getState().showToast({ ...content, action: { label: 'Undo', onPress: get().undoEdit } });
}

/** After another edit, the Undo button of the visible toast would undo that edit instead. */
export function dismissUndoToast({ get, toast }: EditorContext): void {
  const { currentToast, dismissToast } = toast.getState();
  if (currentToast?.action?.onPress === get().undoEdit) dismissToast();
}

function getModuleBefore({ document }: EditorContext, mergeKey: unknown): Module {
  const { module, songHistory } = document.getState();
  if (mergeKey === undefined || mergeKey !== songHistory.mergeKey) return module;
  return { ...module, ...songHistory.undoStack[songHistory.undoStack.length - 1] };
}

function describeTempoChange(module: Module, editedModule: Module): string | undefined {
  const previousTempo = getInitialTempo(module);
  const { bpm, speed } = getInitialTempo(editedModule);
  if (bpm === previousTempo.bpm && speed === previousTempo.speed) return undefined;
  return `The song now starts at ${bpm} BPM, speed ${speed}`;
}
