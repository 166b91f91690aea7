import { test } from '@playwright/test';

import { getControl, tapButton, tapTab } from '../support/preview';
import { captureScreen, openScenario } from './capture';

async function captureSettings(page, name) {
  await tapTab(page, 'Settings');
  const nextRow = getControl(page, 'switch', 'Inter-app audio');
  await nextRow.evaluate((row) => row.scrollIntoView({ block: 'nearest' }));
  await captureScreen(page, name);
}

async function openEditor(page) {
  await tapTab(page, 'Library');
  await tapButton(page, 'Neon Harbour');
}

test('link with peers', async ({ page }) => {
  await openScenario(page, 'demo-library', 'link-audio');
  await captureSettings(page, 'link-settings');
  await openEditor(page);
  await captureScreen(page, 'link-indicator-on');
  await tapButton(page, 'Link, 2 peers');
  await captureScreen(page, 'link-sheet');
  await getControl(page, 'switch', 'Link').tap();
  await captureScreen(page, 'link-sheet-off');
  await tapButton(page, 'Close');
  await captureScreen(page, 'link-indicator-off');
});

test('link without local network access', async ({ page }) => {
  await openScenario(page, 'demo-library', 'link-peers', 'local-network-denied');
  await captureSettings(page, 'link-denied');
  await openEditor(page);
  await tapButton(page, 'Link, off');
  await captureScreen(page, 'link-sheet-denied');
});

for (const scenarioName of ['link-unsupported', 'link-offline', 'link-refused']) {
  test(scenarioName, async ({ page }) => {
    await openScenario(page, scenarioName);
    await captureSettings(page, scenarioName);
  });
}
