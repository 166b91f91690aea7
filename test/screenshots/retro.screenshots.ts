import { test } from '@playwright/test';

import { FAKE_RETRO_HOST, FAKE_RETRO_PASSWORD } from '../../dev/fakes/FakeRetroLink';
import { tapButton, tapTab } from '../support/preview';
import { captureScreen, openScenario } from './capture';

async function openBrowser(page, ...scenarioNames) {
  await openScenario(page, ...scenarioNames);
  await tapTab(page, 'C64');
}

function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).fill(text);
}

test('browsing', async ({ page }) => {
  await openBrowser(page, 'c64-online');
  await tapButton(page, 'party');
  await tapButton(page, 'More for side-two.d64');
  await captureScreen(page, 'retro-file-menu');
  await tapButton(page, 'Mount B');
  await page.getByRole('alert').waitFor();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await captureScreen(page, 'retro-browser');
  if (await page.getByRole('button', { name: 'Drives' }).isVisible()) {
    await tapButton(page, 'Drives');
    await captureScreen(page, 'retro-drives');
    await tapButton(page, 'Close');
  }
  await tapButton(page, 'More for intro.sid');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'retro-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'entries');
  await captureScreen(page, 'retro-empty-directory');
  await tapButton(page, 'New folder');
  await fillField(page, 'Name', 'what?');
  await tapButton(page, 'Create');
  await captureScreen(page, 'retro-new-directory');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Go to /USB0');
  await tapButton(page, 'demos');
  await tapButton(page, `Online, ${FAKE_RETRO_HOST}`);
  await captureScreen(page, 'retro-address-and-long-name');
  await tapButton(page, `Online, ${FAKE_RETRO_HOST}`);
  if (await page.getByRole('button', { name: 'Enclosing folder' }).isVisible()) {
    await tapButton(page, 'Enclosing folder');
    await tapButton(page, 'Enclosing folder');
    await captureScreen(page, 'retro-volumes');
  }
});

test('uploading', async ({ page }) => {
  await openBrowser(page, 'c64-slow', 'demo-library');
  await tapButton(page, 'party');
  await page.getByText('intro.sid').waitFor();
  await tapButton(page, 'Upload');
  await captureScreen(page, 'retro-upload-menu');
  await tapButton(page, 'From Library');
  await captureScreen(page, 'retro-upload-library');
  await tapButton(page, 'Copper Bars');
  await page.getByText('Keep existing').waitFor();
  await captureScreen(page, 'retro-upload-replace');
  await tapButton(page, 'Replace');
  await page.locator('[aria-valuenow="30"]').waitFor();
  await captureScreen(page, 'retro-upload-progress');
});

test('first connection', async ({ page }) => {
  await openBrowser(page);
  await captureScreen(page, 'retro-no-device');
  await tapButton(page, 'Set up device');
  await fillField(page, 'FTP port', '0');
  await tapButton(page, 'Save');
  await captureScreen(page, 'retro-setup-errors');
  await tapButton(page, 'Back');
  await captureScreen(page, 'retro-setup-discard');
  await tapButton(page, 'Discard');
  await fillField(page, 'Device address', '192.168.1.46');
  await tapButton(page, 'Connect');
  await captureScreen(page, 'retro-connecting');
  await page.getByText('Device unreachable').waitFor();
  await captureScreen(page, 'retro-offline');
});

test('password', async ({ page }) => {
  await openBrowser(page, 'c64-password', 'c64-remote-off');
  await captureScreen(page, 'retro-wrong-password');
  await tapButton(page, 'Enter password');
  await fillField(page, 'Password', FAKE_RETRO_PASSWORD);
  await tapButton(page, 'Test connection');
  await captureScreen(page, 'retro-setup');
  await tapButton(page, 'Forget device');
  await captureScreen(page, 'retro-setup-forget');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Save');
  await tapButton(page, 'party');
  await captureScreen(page, 'retro-remote-control-off');
});

test('refusal in a large directory', async ({ page }) => {
  await openBrowser(page, 'c64-large-directory', 'c64-refusing');
  await tapButton(page, 'Play tune 0.sid');
  await captureScreen(page, 'retro-refusal');
});

test('unreadable directories', async ({ page }) => {
  await openBrowser(page, 'c64-unreadable-directories');
  await tapButton(page, 'demos');
  await captureScreen(page, 'retro-directory-loading');
  await tapButton(page, 'Go to /USB0');
  await tapButton(page, 'games');
  await captureScreen(page, 'retro-directory-error');
});

test('connection refused', async ({ page }) => {
  await openBrowser(page, 'c64-busy');
  await captureScreen(page, 'retro-connection-refused');
});

test('local network denied', async ({ page }) => {
  await openBrowser(page, 'c64-online', 'local-network-denied');
  await captureScreen(page, 'retro-access-denied');
});
