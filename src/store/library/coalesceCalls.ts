/** While `action` runs, a further call returns its promise, so that a double tap acts once. */
export function coalesceCalls<Parameters extends unknown[], Result>(
  action: (...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  let runningCall: Promise<Result> | undefined;
  return (...parameters) => {
    runningCall ??= action(...parameters).finally(() => {
      runningCall = undefined;
    });
    return runningCall;
  };
}
