import { test } from '@playwright/test';

import { tapButton, tapTab } from '../support/preview';
import { captureScreen, openScenario } from './capture';

test('settings', async ({ page }) => {
  await openScenario(page);
  await tapTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await tapButton(page, 'Default channels');
  await captureScreen(page, 'settings-channels');
  await tapButton(page, 'Close');
  await tapButton(page, 'Sound');
  await captureScreen(page, 'settings-sound');
  await tapButton(page, 'Close');
  await tapButton(page, 'About Rowtone');
  await captureScreen(page, 'settings-about');
});

test('recovery', async ({ page }) => {
  await openScenario(page, 'sheets-crash');
  await tapButton(page, 'New');
  await captureScreen(page, 'recovery');
});
