/**
 * A long computation that yields its progress, 0..1, at least every few milliseconds.
 * `runSlicedJob` runs one without blocking the UI.
 */
export type Job<Result> = Generator<number, Result, void>;

/** Runs `job` to completion synchronously. */
export function completeJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Maps the progress of `job` into `start..end`, for use as one stage of a larger job. */
export function* scaleJobProgress<Result>(
  job: Job<Result>,
  start: number,
  end: number,
): Job<Result> {
  let step = job.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = job.next();
  }
  return step.value;
}
