import { expect, test } from '@playwright/test';

import { parseModule } from '../../src/core/mod-format/parseModule';
import { buildPattern } from '../support/buildModule';
import { getControl, openPreview, tapButton, tapTab } from '../support/preview';
import { selectSample, tapCell } from '../support/previewEditor';
import { readSavedBytes } from '../support/previewLibrary';

const MAX_GESTURE_COUNT = 19;

/** Runs in the page. */
function startCountingInput() {
  window.inputCounts = { touchstart: 0, keydown: 0 };
  for (const type of Object.keys(window.inputCounts)) {
    window.addEventListener(type, () => window.inputCounts[type]++, { capture: true });
  }
}

test('a first beat takes few gestures and no keys', async ({ page }) => {
  const layoutName = test.info().project.name;
  await openPreview(page);
  await page.evaluate(startCountingInput);

  await tapButton(page, 'New');
  await tapButton(page, 'Create');
  await tapButton(page, 'C-3');
  await tapCell(page, { rowIndex: 8, channelIndex: 0 });
  await tapButton(page, 'C-3');
  await selectSample(page, '02 Snare');
  for (const rowIndex of [4, 12]) {
    await tapCell(page, { rowIndex, channelIndex: 0 });
    await tapButton(page, 'C-3');
  }
  await tapCell(page, { rowIndex: 12, channelIndex: 0, field: 'effect' });
  await tapButton(page, 'C Volume');
  await tapButton(page, 'Insert position');
  await tapButton(page, 'New pattern');
  await tapTab(page, 'Samples');
  if (layoutName === 'phone') await tapButton(page, '02 Snare');
  await getControl(page, 'switch', 'Loop').tap();

  const readModule = async () => parseModule(await readSavedBytes(page, 'Untitled'));
  await expect(async () =>
    expect((await readModule()).samples[1].loopLength).toBeGreaterThan(0),
  ).toPass();
  const { patterns, orders } = await readModule();
  const { touchstart: gestureCount, keydown: keyCount } = await page.evaluate(
    () => window.inputCounts,
  );
  console.log(`${layoutName}: ${gestureCount} gestures, ${keyCount} keys`);

  expect(patterns[0]).toEqual(
    buildPattern({ 0: 'C-3 01', 4: 'C-3 02', 8: 'C-3 01', 12: 'C-3 02 C20' }),
  );
  expect(orders).toEqual([0, 1]);
  expect(keyCount).toBe(0);
  expect(gestureCount).toBeLessThanOrEqual(MAX_GESTURE_COUNT);
});
