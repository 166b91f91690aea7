import { test } from '@playwright/test';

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
const ARCHIVE_FILE = createFile('party winners 1994.zip', 'PK\x03\x04');

async function chooseMenuAction(page, moduleName, action) {
  await tapButton(page, `Options for ${moduleName}`);
  await tapButton(page, action);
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
  await importFiles(page, [MODULE_FILE, ARCHIVE_FILE, createFile('notes.txt', 'text')]);
  await page.getByText('Added to the Library').waitFor();
  await captureScreen(page, 'library-import-results');
  await tapButton(page, 'Close');
  await captureScreen(page, 'library-long-name');
  await chooseMenuAction(page, LONG_NAME, 'Earlier versions');
  await captureScreen(page, 'library-versions');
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
