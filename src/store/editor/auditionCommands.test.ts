import { buildSample } from '../../../test/support/buildModule';
import { createEditorStores } from '../../../test/support/createEditorStores';

let harness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = createEditorStores({ samples: [buildSample(), buildSample({ loopLength: 32 })] });
  harness.editor.auditionSample(2);
});
afterEach(() => jest.clearAllTimers());

test('an auditioned sample becomes the current one', () => {
  expect(harness.getState().sampleNumber).toBe(2);
});

test('a looped sample sounds for a limited time', async () => {
  await jest.advanceTimersByTimeAsync(300);
  expect(harness.getPreviewCount()).toBe(1);
  await jest.advanceTimersByTimeAsync(500);
  expect(harness.getPreviewCount()).toBe(0);
});
