import { CancellationError, runSlicedJob } from './runSlicedJob';

function* simulateFourSteps() {
  for (let step = 1; step <= 4; step++) {
    jest.setSystemTime(Date.now() + 5);
    yield step / 4;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));

test("resolves with the job's result", async () => {
  await expect(runSlicedJob(simulateFourSteps())).resolves.toBe('result');
});

test('reports progress once per slice', async () => {
  const onProgress = jest.fn();
  await runSlicedJob(simulateFourSteps(), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('rejects after the signal aborts', async () => {
  const controller = new AbortController();
  const result = runSlicedJob(simulateFourSteps(), { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toThrow(CancellationError);
});
