export const MAX_UNDO_STEP_COUNT = 50;

export type History<Snapshot> = Readonly<{
  undoStack: readonly Snapshot[];
  redoStack: readonly Snapshot[];
  /** The `mergeKey` of the latest edit. */
  mergeKey?: unknown;
}>;

type HistoryStep<Snapshot> = { history: History<Snapshot>; snapshot: Snapshot };

export const EMPTY_HISTORY: History<never> = { undoStack: [], redoStack: [] };

/** Records the state before an edit. Consecutive edits with the same `mergeKey` are one step. */
export function recordEdit<Snapshot>(
  history: History<Snapshot>,
  previous: Snapshot,
  mergeKey?: unknown,
): History<Snapshot> {
  if (mergeKey !== undefined && mergeKey === history.mergeKey) return history;
  const undoStack = [...history.undoStack, previous].slice(-MAX_UNDO_STEP_COUNT);
  return { undoStack, redoStack: [], mergeKey };
}

export function undoEdit<Snapshot>(
  history: History<Snapshot>,
  current: Snapshot,
): HistoryStep<Snapshot> | null {
  const { undoStack, redoStack } = history;
  if (undoStack.length === 0) return null;
  return {
    history: { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, current] },
    snapshot: undoStack[undoStack.length - 1],
  };
}

export function redoEdit<Snapshot>(
  history: History<Snapshot>,
  current: Snapshot,
): HistoryStep<Snapshot> | null {
  const { undoStack, redoStack } = history;
  if (redoStack.length === 0) return null;
  return {
    history: { undoStack: [...undoStack, current], redoStack: redoStack.slice(0, -1) },
    snapshot: redoStack[redoStack.length - 1],
  };
}
