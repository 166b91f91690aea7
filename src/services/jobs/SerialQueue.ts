/** Runs asynchronous tasks one at a time, in the order of their arrival. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A rejected task rejects only its own promise. `task` must not wait for this queue. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
