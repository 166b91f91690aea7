import { test } from '@playwright/test';

import { getControl, tapButton, tapTab } from '../support/preview';
import { captureScreen, openScenario } from './capture';

async function openRecorder(page, ...scenarioNames) {
  await openScenario(page, ...scenarioNames);
  await tapButton(page, 'New');
  await tapButton(page, 'Create');
  await tapTab(page, 'Samples');
  await tapButton(page, 'Actions for slot 09');
  await tapButton(page, 'Record');
}

async function tapSwitch(page, name) {
  await getControl(page, 'switch', name).tap();
}

test('microphone and hosted sources', async ({ page }) => {
  await openRecorder(page, 'link-audio');
  await captureScreen(page, 'recorder-ready');
  await tapButton(page, 'Record');
  await page.waitForTimeout(2000);
  await captureScreen(page, 'recorder-recording');
  await tapButton(page, 'Listen');
  await captureScreen(page, 'recorder-review');
  await tapSwitch(page, 'Make instrument');
  await captureScreen(page, 'recorder-instrument');
  await tapTab(page, 'Other app');
  await captureScreen(page, 'recorder-discard');
  await tapButton(page, 'Discard');
  await captureScreen(page, 'recorder-sources');
  await tapButton(page, 'Sine Synth');
  await tapButton(page, 'Record');
  await captureScreen(page, 'recorder-armed');
  await tapButton(page, 'Stop');
  await captureScreen(page, 'recorder-silent');
});

test('clipping and a lost source', async ({ page }) => {
  await openRecorder(page, 'microphone-clipping', 'source-lost');
  await tapButton(page, 'Record');
  await page.getByText('Recording', { exact: true }).waitFor();
  await captureScreen(page, 'recorder-clipping');
  await tapButton(page, 'Stop');
  await tapButton(page, 'Retake');
  await tapTab(page, 'Other app');
  await tapButton(page, 'Drum Machine');
  await tapButton(page, 'Record');
  await getControl(page, 'button', 'Retake').waitFor();
  await captureScreen(page, 'recorder-interrupted');
  await tapButton(page, 'Retake');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'recorder-source-lost');
});

test('no permission and no sources', async ({ page }) => {
  await openRecorder(page, 'microphone-denied', 'no-sources');
  await captureScreen(page, 'recorder-denied');
  await tapTab(page, 'Other app');
  await captureScreen(page, 'recorder-no-sources');
});

test('a source list that fails, then loads', async ({ page }) => {
  await openRecorder(page, 'source-list-fails');
  await tapTab(page, 'Other app');
  await captureScreen(page, 'recorder-sources-failed');
  await tapButton(page, 'Try again');
  await captureScreen(page, 'recorder-sources-loading');
});

test('Android playback capture', async ({ page }) => {
  await openRecorder(page, 'microphone-busy', 'playback-capture', 'capture-declined');
  await captureScreen(page, 'recorder-microphone-busy');
  await tapTab(page, 'Other app');
  await captureScreen(page, 'recorder-sources-android');
  await tapButton(page, 'Device audio');
  await captureScreen(page, 'recorder-capture-declined');
});
