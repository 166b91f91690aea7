import { test } from '@playwright/test';

import { createRange } from '../../src/core/common/numbers';
import { MAX_SONG_LENGTH } from '../../src/core/mod-format/Module';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { createNeonHarbour } from '../../src/core/presets/neonHarbour';
import { tapButton, tapTab } from '../support/preview';
import { importFiles } from '../support/previewLibrary';
import { captureScreen, openScenario } from './capture';

test('order list', async ({ page }) => {
  await openScenario(page, 'demo-library');
  await tapButton(page, 'Neon Harbour');
  // A small phone has no room for the order strip.
  if (test.info().project.name !== 'small-phone') {
    await tapButton(page, 'Insert position');
    await captureScreen(page, 'order-insert');
    await tapButton(page, 'Close');
  }
  await tapTab(page, 'Order');
  await tapButton(page, 'Actions for position 00');
  await tapButton(page, 'Copy to new pattern');
  await tapButton(page, 'Actions for position 01');
  await captureScreen(page, 'order-position-menu');
  await tapButton(page, 'Delete position');
  await tapButton(page, 'Position 03');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'order-list');

  const unusedPattern = page.getByRole('button', { name: /^Unused pattern/ }).last();
  await page.getByRole('button', { name: 'Remove unused patterns' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-unused');
  await unusedPattern.tap();
  await captureScreen(page, 'order-unused-menu');
  await tapButton(page, 'Edit pattern');
  await captureScreen(page, 'order-strip-unused');

  await tapButton(page, 'Tempo');
  await captureScreen(page, 'properties');
  await tapTab(page, '4 channels');
  await captureScreen(page, 'properties-reduce-channels');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Rename');
  await captureScreen(page, 'properties-rename');
});

test('the longest song and name', async ({ page }) => {
  const song = createNeonHarbour();
  const orders = createRange(MAX_SONG_LENGTH).map((position) => position % song.patterns.length);
  const name = 'Midnight Harbour Mix';
  const buffer = Buffer.from(serializeModule({ ...song, name, orders }));
  await openScenario(page);
  await importFiles(page, { name: 'song.mod', mimeType: 'audio/mod', buffer });
  await tapButton(page, name);
  await tapTab(page, 'Order');
  for (let step = 0; step < 101; step++) await page.keyboard.press('Alt+ArrowRight');
  await tapButton(page, 'Add position');
  await captureScreen(page, 'order-limit');
});

test('reference and a linked tempo', async ({ page }) => {
  await openScenario(page, 'demo-library', 'link-peers');
  await tapButton(page, 'Neon Harbour');
  await tapButton(page, 'Tempo');
  await captureScreen(page, 'properties-linked');
  await tapButton(page, 'Close');
  await tapButton(page, 'Menu');
  await tapButton(page, 'Reference');
  await captureScreen(page, 'reference-effects');
  await tapTab(page, 'Keyboard');
  await captureScreen(page, 'reference-keyboard');
  await page.getByText('Mix-paste').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reference-shortcuts');
});
