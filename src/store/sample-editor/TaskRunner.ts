import { CancellationError, type JobOptions } from '../../services/jobs/runSlicedJob';
import type { SampleEditorContext } from './SampleEditorContext';
import { describeFailureCause } from './sampleMessages';

type TaskText = { title: string; failureMessage: string };

/** Runs one asynchronous task at a time, which is the `activeTask` once it reports progress. */
export class TaskRunner {
  private readonly context: SampleEditorContext;
  private abortController: AbortController | null = null;

  constructor(context: SampleEditorContext) {
    this.context = context;
  }

  /** Cancels the previous task. A failure of `task` becomes a toast that names its cause. */
  async runTask(
    { title, failureMessage }: TaskText,
    task: (options: Required<JobOptions>) => Promise<void>,
  ): Promise<void> {
    this.cancelTask();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const { set, toast } = this.context;
    const onProgress = (progress: number): void => {
      if (!signal.aborted) set({ activeTask: { title, progress } });
    };
    try {
      await task({ signal, onProgress });
    } catch (error) {
      if (error instanceof CancellationError) return;
      const detail = describeFailureCause(error);
      toast.getState().showToast({ kind: 'error', message: failureMessage, detail });
    } finally {
      if (!signal.aborted) this.cancelTask();
    }
  }

  cancelTask(): void {
    if (!this.abortController) return;
    this.abortController.abort();
    this.abortController = null;
    this.context.set({ activeTask: null });
  }
}
