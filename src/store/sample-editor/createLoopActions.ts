import { MIN_LOOP_LENGTH } from '../../core/mod-format/Module';
import { findLoop } from '../../core/sampling/analysis/findLoop';
import { crossfadeLoop } from '../../core/sampling/crossfadeLoop';
import { getRangeLength } from '../../core/sampling/FrameRange';
import { moveLoopEdge, setLoop } from '../../core/sampling/sampleLoop';
import { type JobOptions, runSlicedJob } from '../../services/jobs/runSlicedJob';
import {
  commitCurrentSample,
  getCurrentSample,
  getEditRange,
  getSelectedRange,
  replaceCurrentSample,
  type SampleEditorContext,
  snapOffset,
} from './SampleEditorContext';
import type { LoopActions } from './SampleEditorState';
import { SAMPLE_TOASTS } from './sampleMessages';
import type { TaskRunner } from './TaskRunner';

export function createLoopActions(context: SampleEditorContext, tasks: TaskRunner): LoopActions {
  const { showToast } = context.toast.getState();

  const setLoopEdge: LoopActions['setLoopEdge'] = (edge, offset, mergeKey) =>
    commitCurrentSample(context, moveLoopEdge(getCurrentSample(context), edge, offset), mergeKey);

  async function applyBestLoop(options: JobOptions): Promise<void> {
    const sample = getCurrentSample(context);
    const loop = await runSlicedJob(
      findLoop(sample.data, getSelectedRange(context.get())),
      options,
    );
    if (!loop) return showToast(SAMPLE_TOASTS.noLoopFound);
    const loopedSample = setLoop(sample, loop);
    if (loopedSample === sample) showToast(SAMPLE_TOASTS.alreadyBestLoop);
    else commitCurrentSample(context, loopedSample);
  }

  return {
    setLoopEnabled(isEnabled) {
      const loop = isEnabled ? getEditRange(context) : undefined;
      if (loop && getRangeLength(loop) < MIN_LOOP_LENGTH) showToast(SAMPLE_TOASTS.loopTooShort);
      else commitCurrentSample(context, setLoop(getCurrentSample(context), loop));
    },
    setLoopEdge,
    dragLoopEdge: (edge, offset, mergeKey) =>
      setLoopEdge(edge, snapOffset(context, offset), mergeKey),
    setSnapEnabled: (isSnapEnabled) => context.set({ isSnapEnabled }),
    findLoop: () =>
      tasks.runTask(
        { title: 'Finding a loop', failureMessage: 'Could not find a loop' },
        applyBestLoop,
      ),
    crossfadeLoop() {
      const sample = crossfadeLoop(getCurrentSample(context));
      replaceCurrentSample(context, { sample }, 'Loop crossfaded');
    },
  };
}
