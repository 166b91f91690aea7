import path from 'node:path';

import { test } from '@playwright/test';

import { openPreview } from '../support/preview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_WAIT_MS = 500;

const SAFE_AREA_INSETS = {
  tablet: { top: 24, bottom: 20 },
  'tablet-portrait': { top: 24, bottom: 20 },
  phone: { top: 47, bottom: 34 },
  'phone-landscape': { left: 47, right: 47, bottom: 21 },
  'small-phone': { top: 24 },
};

/** Opens the preview with the viewport's safe-area insets and a theme that follows the system. */
export async function openScenario(page, ...scenarioNames) {
  const session = await page.context().newCDPSession(page);
  const insets = SAFE_AREA_INSETS[test.info().project.name];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme: 'dark' });
  await openPreview(page, 'follow-system-theme', ...scenarioNames);
}

/** Writes screenshots/<viewport>/<name>-light.png and <name>-dark.png. */
export async function captureScreen(page, name) {
  const directory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: path.join(directory, `${name}-${colorScheme}.png`) });
  }
}
