import { test } from '@playwright/test';

import { dragTouch, getControl, tapButton, tapTab } from '../support/preview';
import { captureScreen, openScenario } from './capture';

async function openSamples(page, ...scenarioNames) {
  await openScenario(page, ...scenarioNames);
  await getControl(page, 'button', 'Neon Harbour').last().tap();
  await tapTab(page, 'Samples');
}

async function tapSlot(page, name) {
  await page.getByRole('button', { name }).first().tap();
}

async function captureSheet(page, buttonNames, screenName, { closeName = 'Close', text } = {}) {
  for (const name of buttonNames) await tapButton(page, name);
  if (text) await page.getByText(text, { exact: true }).last().waitFor();
  await captureScreen(page, screenName);
  await tapButton(page, closeName);
}

test('sample editor', async ({ page }) => {
  await openSamples(page, 'demo-library', 'decoder-stalls');
  await captureScreen(page, 'sample-list');
  await tapSlot(page, /^\d\d Choir pad/);
  await tapButton(page, 'Preview');
  const { x, y, width, height } = await getControl(page, 'img', 'Waveform').boundingBox();
  const touchY = y + height * 0.7;
  await dragTouch(page, { x: x + width * 0.1, y: touchY }, { x: x + width * 0.25, y: touchY });
  await captureScreen(page, 'sample-editor');
  await tapButton(page, 'Stop preview');
  for (let step = 0; step < 5; step++) await tapButton(page, 'Zoom in');
  await captureScreen(page, 'sample-editor-zoomed');

  await captureSheet(page, ['Slot actions'], 'sample-slot-actions');
  await captureSheet(page, ['Slot actions', 'Rename'], 'sample-rename', { closeName: 'Cancel' });
  await captureSheet(page, ['Fade'], 'sample-fade');
  await captureSheet(page, ['More'], 'sample-tools');
  await captureSheet(page, ['More', 'Gain'], 'sample-gain');
  await captureSheet(page, ['More', 'Loop points'], 'sample-loop-points');
  await captureSheet(page, ['Slot actions', 'Paste from audio clipboard'], 'sample-progress', {
    closeName: 'Cancel',
    text: 'Pasting',
  });
});

test('sample sources', async ({ page }) => {
  await openSamples(page, 'cloud-library', 'clipboard-audio');
  await tapSlot(page, /^01 /);
  await tapButton(page, 'Slot actions');
  await tapButton(page, 'Clear');
  await page.getByText('Slot 01 cleared').waitFor({ state: 'hidden' });
  await captureScreen(page, 'sample-empty');

  await captureSheet(page, ['Starter sounds'], 'sample-presets', { text: 'Drums' });
  await captureSheet(page, ['From another module', 'Copper Bars'], 'sample-other-module', {
    text: /^\d+ samples$/,
  });
  await captureSheet(page, ['From another module', 'Night Bus'], 'sample-other-module-offline', {
    text: 'Choose another module',
  });

  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import file');
  const buffer = Buffer.from('Not audio');
  await (await fileChooser).setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer });
  await page.getByText('Could not import the file').waitFor();
  await captureScreen(page, 'sample-import-error');
  await tapButton(page, 'Paste from audio clipboard');
  await page.getByText('Truncated to').waitFor();
  await captureScreen(page, 'sample-truncated');
});
