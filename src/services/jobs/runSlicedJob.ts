import { CodedError } from '../../core/common/CodedError';
import type { Job } from '../../core/common/Job';

const SLICE_DURATION_MS = 8;

export type JobOptions = {
  signal?: AbortSignal;
  /** Receives 0..1, once per slice. */
  onProgress?: (progress: number) => void;
};

export class CancellationError extends CodedError<'cancelled'> {
  constructor() {
    super('cancelled', 'signal was aborted');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

/** React Native's `setImmediate` is a microtask, which would not let input and audio run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `job` in slices between other tasks. Rejects with `CancellationError` once aborted. */
export async function runSlicedJob<Result>(
  job: Job<Result>,
  { signal, onProgress }: JobOptions = {},
): Promise<Result> {
  for (;;) {
    throwIfCancelled(signal);
    const deadlineMs = Date.now() + SLICE_DURATION_MS;
    let step = job.next();
    while (!step.done && Date.now() < deadlineMs) step = job.next();
    if (step.done) return step.value;
    onProgress?.(step.value);
    await yieldToEventLoop();
  }
}
