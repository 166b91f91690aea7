import { test } from '@playwright/test';

import { getControl, tapButton, tapTab } from '../support/preview';
import { captureScreen, openScenario } from './capture';

async function openHardware(page, ...scenarioNames) {
  await openScenario(page, ...scenarioNames);
  await tapTab(page, 'Hardware');
}

async function toggleSamples(page, ...names) {
  for (const name of names) await getControl(page, 'checkbox', name).tap();
}

async function chooseModule(page, name) {
  await tapButton(page, 'Choose module');
  await getControl(page, 'button', name).last().tap();
}

/** A phone has the options in a sheet behind `buttonName`; a tablet has them on the screen. */
async function captureOptions(page, buttonName, captureName, interact = async () => {}) {
  const isPhone = test.info().project.name.includes('phone');
  if (isPhone) {
    await tapButton(page, buttonName);
    await captureScreen(page, captureName);
  }
  await interact();
  if (isPhone) await tapButton(page, 'Close');
}

/** A throttled CPU keeps the job running until it is captured and cancelled. */
async function captureRunningJob(page, startButtonName, captureName, cancelButtonName) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await tapButton(page, startButtonName);
  await captureScreen(page, captureName);
  await tapButton(page, cancelButtonName);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
}

test('sampler and synth', async ({ page }) => {
  await openHardware(page, 'demo-library', 'low-volume');
  await getControl(page, 'checkbox', '01 Kick').waitFor();
  await captureScreen(page, 'hardware-start');
  await toggleSamples(page, '01 Kick', '02 Snare', '03 Closed hat');
  await captureOptions(page, 'Slot 0', 'hardware-options', async () => {
    await tapButton(page, 'Target slot');
    await page.getByLabel('Slot number').fill('5');
    await captureScreen(page, 'hardware-slot');
    await tapButton(page, 'Set');
  });
  await captureScreen(page, 'hardware-ready');
  await tapButton(page, 'Send');
  await captureScreen(page, 'hardware-volume');
  await tapButton(page, 'Send anyway');
  await page.getByText('Sending 2 of 3').waitFor();
  await captureScreen(page, 'hardware-sending');
  await getControl(page, 'button', 'Send more').waitFor();
  await captureScreen(page, 'hardware-done');

  await tapTab(page, 'Pattern');
  await captureScreen(page, 'hardware-pattern');
  await page.getByText(/loops only whole samples/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hardware-pattern-omissions');
  await captureOptions(page, 'Slot 5', 'hardware-pattern-options');

  await tapTab(page, 'Synth · NTS-1');
  await captureOptions(page, 'NTS-1', 'hardware-synth-options');
  await tapButton(page, 'Export');
  await captureScreen(page, 'hardware-synth');
  await tapButton(page, 'All as ZIP');
  await captureScreen(page, 'hardware-synth-done');
});

test('limits', async ({ page }) => {
  await openHardware(page, 'hardware-limits', 'cable-unplugs');
  await chooseModule(page, 'Blank');
  await captureScreen(page, 'hardware-no-samples');
  await tapTab(page, 'Pattern');
  await captureScreen(page, 'hardware-no-notes');
  await tapTab(page, 'Samples');
  await chooseModule(page, 'Harbour field sounds');
  await tapButton(page, 'Select all');
  await captureScreen(page, 'hardware-refused');
  await toggleSamples(page, '16 Bell buoy at night, 16');
  await captureRunningJob(page, 'Send', 'hardware-queued', 'Cancel transfer');
  await page.getByText('Nothing was sent to the volca.').waitFor();
  await tapButton(page, 'Select all');
  await tapButton(page, 'Select none');
  await toggleSamples(page, '01 Bell buoy at night, 1');
  await tapButton(page, 'Send');
  await getControl(page, 'button', 'Retry').waitFor();
  await captureScreen(page, 'hardware-failed');
  await tapButton(page, 'Dismiss');
  await captureScreen(page, 'hardware-no-cable');
  await tapTab(page, 'Synth · NTS-1');
  await tapButton(page, 'Preview Bell buoy at night, 1');
  await captureScreen(page, 'hardware-synth-long');
});

test('empty library', async ({ page }) => {
  await openHardware(page);
  await captureScreen(page, 'hardware-empty');
});

test('sharing and an unavailable module', async ({ page }) => {
  await openScenario(page, 'cloud-library');
  await tapButton(page, 'Options for Kitchen Breaks');
  await tapButton(page, 'Share');
  await captureScreen(page, 'share-sheet');
  await captureRunningJob(page, 'Export song as WAV', 'share-progress', 'Cancel');
  await tapTab(page, 'Hardware');
  await chooseModule(page, 'Night Bus');
  await captureScreen(page, 'hardware-unavailable');
});
