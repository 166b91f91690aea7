import { formatCount } from '../../core/common/formatting';
import { clampNumber } from '../../core/common/numbers';
import { getFullRange, roundToEven } from '../../core/sampling/FrameRange';
import {
  amplifyRange,
  deleteRange,
  fadeInRange,
  fadeOutRange,
  normalizeRange,
  type RangeEdit,
  replaceRange,
  reverseRange,
  trimToRange,
} from '../../core/sampling/sampleEdits';
import { tuneSample } from '../../core/sampling/tuneSample';
import { type JobOptions, runSlicedJob } from '../../services/jobs/runSlicedJob';
import {
  commitCurrentSample,
  getCurrentSample,
  getEditRange,
  replaceCurrentSample,
  type SampleEditorContext,
  snapOffset,
} from './SampleEditorContext';
import type { DataActions } from './SampleEditorState';
import { SAMPLE_TOASTS } from './sampleMessages';
import type { TaskRunner } from './TaskRunner';

export function createDataActions(context: SampleEditorContext, tasks: TaskRunner): DataActions {
  const { get, set } = context;
  const { showToast } = context.toast.getState();

  function applyEdit(edit: RangeEdit, unchangedToast = SAMPLE_TOASTS.unchanged): void {
    const sample = getCurrentSample(context);
    const editedSample = edit(sample, getEditRange(context));
    if (editedSample === sample) showToast(unchangedToast);
    else commitCurrentSample(context, editedSample);
  }

  function copyEditRange(): Int8Array {
    const { start, end } = getEditRange(context);
    return getCurrentSample(context).data.slice(start, end);
  }

  function pasteClipboard(): void {
    const { clipboard, selection } = get();
    if (!clipboard) return showToast(SAMPLE_TOASTS.nothingToPaste);
    const sample = getCurrentSample(context);
    const range = selection ?? { start: sample.data.length, end: sample.data.length };
    const result = replaceRange(sample, range, clipboard);
    commitCurrentSample(context, result.sample);
    if (result.isTruncated) showToast(SAMPLE_TOASTS.truncated);
    const end = Math.min(range.start + clipboard.length, result.sample.data.length);
    set({ selection: { start: end, end } });
  }

  async function tuneToC(options: JobOptions): Promise<void> {
    const sample = getCurrentSample(context);
    const result = await runSlicedJob(tuneSample(sample), options);
    if (!result) return showToast(SAMPLE_TOASTS.noPitch);
    if (result.sample === sample) return showToast(SAMPLE_TOASTS.alreadyTuned);
    const direction = result.correctionCents > 0 ? 'up' : 'down';
    const interval = formatCount(Math.abs(result.correctionCents), 'cent');
    replaceCurrentSample(context, result, `Tuned ${direction} ${interval} to C`);
  }

  return {
    setSelection(anchorOffset, focusOffset) {
      const start = snapOffset(context, Math.min(anchorOffset, focusOffset));
      const end = snapOffset(context, Math.max(anchorOffset, focusOffset));
      set({ selection: { start, end } });
    },
    setSelectionEdge(edge, offset) {
      const { data } = getCurrentSample(context);
      const range = get().selection ?? getFullRange(data);
      const [minimum, maximum] = edge === 'start' ? [0, range.end] : [range.start, data.length];
      set({ selection: { ...range, [edge]: clampNumber(roundToEven(offset), minimum, maximum) } });
    },
    clearSelection: () => set({ selection: null }),
    cutSelection() {
      const range = getEditRange(context);
      const clipboard = copyEditRange();
      commitCurrentSample(context, deleteRange(getCurrentSample(context), range));
      set({ clipboard, selection: { start: range.start, end: range.start } });
    },
    copySelection() {
      const clipboard = copyEditRange();
      set({ clipboard });
      showToast({ kind: 'success', message: `Copied ${formatCount(clipboard.length, 'byte')}` });
    },
    pasteClipboard,
    trimSelection: () => applyEdit(trimToRange, SAMPLE_TOASTS.nothingToTrim),
    normalizeSelection: () => applyEdit(normalizeRange, SAMPLE_TOASTS.alreadyNormalized),
    reverseSelection: () => applyEdit(reverseRange),
    fadeSelection: (direction) => applyEdit(direction === 'in' ? fadeInRange : fadeOutRange),
    amplifySelection: (decibels) =>
      applyEdit((sample, range) => amplifyRange(sample, range, decibels)),
    tuneToC: () =>
      tasks.runTask({ title: 'Tuning to C', failureMessage: 'Could not tune the sample' }, tuneToC),
  };
}
