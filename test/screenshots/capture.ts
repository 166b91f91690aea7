import path from 'node:path';

import { test } from '@playwright/test';

import { openPreview } from '../support/preview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_WAIT_MS = 500;

/** `ROWTONE_FONT_SCALE=2` imitates the system's large text, which browsers do not have. */
const FONT_SCALE = Number(process.env.ROWTONE_FONT_SCALE ?? 1);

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
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) console.warn(`Page: ${message.text()}`);
  });
  await openPreview(page, 'follow-system-theme', ...scenarioNames);
}

/** Runs in the page. As on a device, icons keep their size and one-line text grows by 1.2 at most. */
function scaleText(fontScale) {
  for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled], [aria-hidden])')) {
    const { fontSize, lineHeight, whiteSpace } = getComputedStyle(element);
    const scale = whiteSpace === 'nowrap' ? Math.min(fontScale, 1.2) : fontScale;
    element.dataset.scaled = '';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Writes screenshots/<viewport>/<name>-light.png and -dark.png, or with large text -large.png. */
export async function captureScreen(page, name) {
  const directory = path.join(OUTPUT_DIRECTORY, test.info().project.name);
  for (const variant of FONT_SCALE === 1 ? ['light', 'dark'] : ['large']) {
    await page.emulateMedia({ colorScheme: variant === 'light' ? 'light' : 'dark' });
    if (variant === 'large') await page.evaluate(scaleText, FONT_SCALE);
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: path.join(directory, `${name}-${variant}.png`) });
  }
}
