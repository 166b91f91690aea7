import { test } from '@playwright/test';

import { createRange } from '../../src/core/common/numbers';
import { createEmptyModule } from '../../src/core/mod-format/Module';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { createCopperBars } from '../../src/core/presets/copperBars';
import { getControl, tapButton, tapTab } from '../support/preview';
import { importFiles } from '../support/previewLibrary';
import { captureScreen, openScenario } from './capture';

const LONG_NAME = 'WWWWWWWWWW MMMMMMMMM';

function createFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

const MODULE_FILE = createFile(
  'mod.wide letters',
  serializeModule({ ...createCopperBars(), name: LONG_NAME }),
);
const ARCHIVE_FILE = createFile(`${'party_winners_1994'.repeat(13)}.zip`, 'PK\x03\x04');
const APPLE_DOUBLE_FILE = createFile('._mod.wide letters', '\x00\x05\x16\x07');

function createNumberedFile(index) {
  const name = `Tune ${index + 1}`;
  return createFile(`${name}.mod`, serializeModule(createEmptyModule(4, name)));
}

async function chooseMenuAction(page, moduleName, action) {
  await tapButton(page, `Options for ${moduleName}`);
  await tapButton(page, action);
}

/** A narrow window has the filter in a sheet. */
async function selectLocation(page, label) {
  await page.getByLabel('Search modules').waitFor();
  const isInSheet = await getControl(page, 'button', 'Sort and filter').isVisible();
  if (isInSheet) await tapButton(page, 'Sort and filter');
  await tapTab(page, label);
  if (isInSheet) await tapButton(page, 'Close');
}

async function waitForToastToClose(page) {
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

test('empty Library, New and Import', async ({ page }) => {
  await openScenario(page);
  await captureScreen(page, 'library-empty');
  await tapButton(page, 'New');
  await captureScreen(page, 'library-new');
  await tapButton(page, 'Close');
  await importFiles(page, [ARCHIVE_FILE]);
  await captureScreen(page, 'library-import-refused');
  await tapButton(page, 'OK');
  await importFiles(page, [MODULE_FILE, MODULE_FILE, ARCHIVE_FILE, APPLE_DOUBLE_FILE]);
  await page.getByText('Added to the Library').waitFor();
  await captureScreen(page, 'library-import-results');
  await tapButton(page, 'Close');
  await captureScreen(page, 'library-long-name');
  await chooseMenuAction(page, LONG_NAME, 'Earlier versions');
  await captureScreen(page, 'library-versions');
  await tapButton(page, 'Close');
  await importFiles(page, createRange(30).map(createNumberedFile));
  await page.getByText('Imported 30 of 30 files').waitFor();
  await captureScreen(page, 'library-import-many');
});

test('empty filters', async ({ page }) => {
  await openScenario(page);
  await importFiles(page, [MODULE_FILE]);
  await waitForToastToClose(page);
  await selectLocation(page, 'Cloud');
  await captureScreen(page, 'library-filter-sync-off');
  await tapButton(page, 'Turn on cloud sync');
  await captureScreen(page, 'library-filter-cloud-empty');
  await selectLocation(page, 'On device');
  await chooseMenuAction(page, LONG_NAME, 'Move to cloud');
  await waitForToastToClose(page);
  await captureScreen(page, 'library-filter-device-empty');
});

test('empty filter while offline', async ({ page }) => {
  await openScenario(page, 'demo-library', 'cloud-unreachable');
  await selectLocation(page, 'Cloud');
  await tapButton(page, 'Turn on cloud sync');
  await captureScreen(page, 'library-filter-cloud-offline');
});

test('empty module picker', async ({ page }) => {
  await openScenario(page, 'incoming-module');
  await tapTab(page, 'Samples');
  await page.getByRole('button', { name: /^01 / }).first().tap();
  await tapButton(page, 'Slot actions');
  await tapButton(page, 'From another module');
  await captureScreen(page, 'library-picker-empty');
});

test('module picker', async ({ page }) => {
  await openScenario(page, 'cloud-library');
  await tapTab(page, 'Hardware');
  await tapButton(page, 'Choose module');
  await captureScreen(page, 'library-picker');
  await page.getByLabel('Search modules').last().fill('bagpipes');
  await captureScreen(page, 'library-picker-no-matches');
});

test('list, menu and cloud', async ({ page }) => {
  await openScenario(page, 'cloud-library');
  await tapButton(page, 'Options for Neon Harbour');
  await captureScreen(page, 'library-menu');
  await tapButton(page, 'Play');
  await captureScreen(page, 'library');
  await tapButton(page, 'Stop playback');
  await chooseMenuAction(page, 'Neon Harbour', 'Rename');
  await captureScreen(page, 'library-rename');
  await tapButton(page, 'Cancel');
  await chooseMenuAction(page, 'Copper Bars', 'Delete');
  await captureScreen(page, 'library-delete');
  await tapButton(page, 'Cancel');
  await chooseMenuAction(page, 'Copper Bars', 'Earlier versions');
  await captureScreen(page, 'library-no-versions');
  await tapButton(page, 'Close');
  await page.getByRole('button', { name: /^Sort/ }).tap();
  await captureScreen(page, 'library-sort');
  await tapButton(page, 'Close');
  await page.getByLabel('Search modules').fill('bagpipes');
  await captureScreen(page, 'library-no-matches');
  await tapButton(page, 'Show all modules');

  await tapTab(page, 'Settings');
  await getControl(page, 'switch', 'Backup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-storage');
  await tapTab(page, 'Library');
  await tapButton(page, 'Night Bus');
  await captureScreen(page, 'library-unavailable');
});

test('failed save', async ({ page }) => {
  await openScenario(page, 'save-fails');
  await tapButton(page, 'Neon Harbour');
  await tapButton(page, 'Back');
  await chooseMenuAction(page, 'Neon Harbour', 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Neon Harbour 2');
  await tapButton(page, 'Rename');
  await waitForToastToClose(page);
  await captureScreen(page, 'library-unsaved');
});

test('edits that wait for the cloud', async ({ page }) => {
  await openScenario(page, 'cloud-read-only');
  await chooseMenuAction(page, 'Copper Bars', 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Copper Bars live');
  await tapButton(page, 'Rename');
  await waitForToastToClose(page);
  await captureScreen(page, 'library-cloud-pending');
  await chooseMenuAction(page, 'Neon Harbour', 'Move to cloud');
  await captureScreen(page, 'library-cloud-refused');
});

test('cloud conflict', async ({ page }) => {
  await openScenario(page, 'cloud-conflict');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'library-cloud-conflict');
});

test('unreadable storage', async ({ page }) => {
  await openScenario(page, 'storage-unreadable');
  await captureScreen(page, 'library-unreadable');
});

test('loading and import progress', async ({ page }) => {
  await openScenario(page, 'storage-slow');
  await captureScreen(page, 'library-loading');
  await importFiles(page, [MODULE_FILE, MODULE_FILE, MODULE_FILE]);
  await captureScreen(page, 'library-import-progress');
});
