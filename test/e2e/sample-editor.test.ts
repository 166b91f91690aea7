import { expect, test } from '@playwright/test';

import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { buildModule, buildSample } from '../support/buildModule';
import { dragTouch, getControl, openPreview, tapButton, tapTab } from '../support/preview';
import { importFiles } from '../support/previewLibrary';

const data = new Int8Array(1000).map((_, index) => index);
const MODULE = buildModule({
  samples: [buildSample({ name: 'Saw', data, loopStart: 100, loopLength: 600 })],
});

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves two fingers from 20 to 300 points apart. */
async function spreadFingers(page, { x, y }) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 10; distance <= 150; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 10 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: x + side * distance, y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

test('the waveform follows touch', async ({ page }) => {
  await openPreview(page);
  const buffer = Buffer.from(serializeModule(MODULE));
  await importFiles(page, { name: 'song.mod', mimeType: 'audio/x-mod', buffer });
  await getControl(page, 'button', MODULE.name).last().tap();
  await tapTab(page, 'Samples');
  await tapButton(page, '01 Saw');
  const loopEnd = getControl(page, 'slider', 'Loop end');

  await test.step('the loop end stops at the end of the sample', async () => {
    const start = await getCenter(loopEnd);
    await dragTouch(page, start, { x: page.viewportSize().width - 2, y: start.y });
    await expect(loopEnd).toHaveText('1,000');
  });

  await test.step('the whole drag is one undo step', async () => {
    await tapButton(page, 'Undo sample edit');
    await expect(loopEnd).toHaveText('700');
  });

  await test.step('pinching zooms in to the 16 bytes between the fingers', async () => {
    const center = await getCenter(getControl(page, 'img', 'Waveform'));
    for (let count = 0; count < 4; count++)
      await spreadFingers(page, { ...center, y: center.y + 30 });
    const label = await page.getByRole('img', { name: /^Overview/ }).getAttribute('aria-label');
    const [start, end] = label.match(/\d+/g).map(Number);
    expect(end - start).toBe(16);
    expect(Math.abs(start - 492)).toBeLessThan(25);
  });

  await test.step('pinching selects nothing', async () => {
    await expect(page.getByText('Drag to select')).toBeVisible();
  });
});
