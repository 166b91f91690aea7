import { test } from '@playwright/test';

import { getControl, tapButton, tapTab } from '../support/preview';
import { captureScreen, openScenario } from './capture';

async function openMidiSettings(page, ...scenarioNames) {
  await openScenario(page, ...scenarioNames);
  await tapTab(page, 'Settings');
  for (const rowName of ['Output channel', 'MIDI in']) {
    const row = getControl(page, 'button', rowName);
    await row.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  }
}

test('connected', async ({ page }) => {
  await openMidiSettings(page, 'midi-playing');
  await captureScreen(page, 'midi-connected');
  await tapButton(page, 'MIDI in');
  await captureScreen(page, 'midi-devices');
  await tapButton(page, 'Close');
  await tapButton(page, 'Output channel');
  await captureScreen(page, 'midi-channels');
});

test('no devices', async ({ page }) => {
  await openMidiSettings(page);
  await tapButton(page, 'MIDI in');
  await captureScreen(page, 'midi-no-devices');
});

for (const scenarioName of ['midi-disconnected', 'midi-refusing']) {
  test(scenarioName, async ({ page }) => {
    await openMidiSettings(page, scenarioName);
    await captureScreen(page, scenarioName);
  });
}
