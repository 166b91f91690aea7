import type { Sample } from '../../core/mod-format/Module';
import type { FrameRange, RangeEdge } from '../../core/sampling/FrameRange';

export type SampleEditorValues = {
  /** Even offsets into the current sample. An empty range is the cursor. */
  selection: FrameRange | null;
  /** Survives opening another module. */
  clipboard: Int8Array | null;
  /** Dragged loop points and selection edges move to a rising zero crossing. */
  isSnapEnabled: boolean;
  /** `progress` is 0..1. Changing a sample or the current slot cancels the task. */
  activeTask: Readonly<{ title: string; progress: number }> | null;
};

/** Each edit applies to the selection or, without one, to the whole sample. */
export type DataActions = {
  /** The offsets can be in either order, fractional or out of range. */
  setSelection(anchorOffset: number, focusOffset: number): void;
  /** Moves one edge of the selection or, without one, of the whole sample. It never snaps. */
  setSelectionEdge(edge: RangeEdge, offset: number): void;
  clearSelection(): void;
  cutSelection(): void;
  copySelection(): void;
  /** Replaces the selection, inserts at the cursor or, without either, appends. */
  pasteClipboard(): void;
  trimSelection(): void;
  normalizeSelection(): void;
  reverseSelection(): void;
  fadeSelection(direction: 'in' | 'out'): void;
  amplifySelection(decibels: number): void;
  /** Applies to the whole sample. */
  tuneToC(): Promise<void>;
};

/** Consecutive edits with the same `mergeKey` are one undo step. */
export type LoopActions = {
  /** A new loop covers the selection or the whole sample. */
  setLoopEnabled(isEnabled: boolean): void;
  setLoopEdge(edge: RangeEdge, offset: number, mergeKey?: unknown): void;
  /** Like `setLoopEdge`, but follows `isSnapEnabled`. */
  dragLoopEdge(edge: RangeEdge, offset: number, mergeKey: unknown): void;
  setSnapEnabled(isSnapEnabled: boolean): void;
  /** Searches the selection or, without one, the sustained part of the sample. */
  findLoop(): Promise<void>;
  crossfadeLoop(): void;
};

export type SlotActions = {
  setSampleField(field: 'volume' | 'finetune', value: number, mergeKey?: unknown): void;
  renameSample(name: string): void;
  clearSlot(): void;
  /** Fills the slot with a preset or a sample of another module. */
  loadSample(sample: Sample): void;
  importFile(): Promise<void>;
  pasteFromAudioClipboard(): Promise<void>;
  copyToAudioClipboard(): Promise<void>;
  shareAsWav(): Promise<void>;
  /** Bounces the pattern editor's selection into a free slot. */
  renderSelectionToSample(): Promise<void>;
};

/**
 * Actions on the editor store's current slot. Results and failures appear as toasts, so no promise
 * rejects. Undo is the document store's sample history.
 */
export type SampleEditorState = SampleEditorValues &
  DataActions &
  LoopActions &
  SlotActions & { cancelTask(): void };
