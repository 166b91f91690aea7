import { expect, test } from '@playwright/test';

import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { buildModule } from '../support/buildModule';
import { dragTouch, getControl, openPreview, tapButton, tapTab } from '../support/preview';
import { expectCursor } from '../support/previewEditor';
import { importFiles } from '../support/previewLibrary';

test.beforeEach(async ({ page }) => {
  const module = buildModule({ patterns: new Array(30).fill({}) });
  const buffer = Buffer.from(serializeModule(module));
  await openPreview(page);
  await importFiles(page, [{ name: 'song.mod', mimeType: 'audio/mod', buffer }]);
  await tapButton(page, module.name);
  await expectCursor(page, '^Row 00');
});

test('dragging a handle reorders a long song from its current position', async ({ page }) => {
  for (let step = 0; step < 15; step++) await page.keyboard.press('Alt+ArrowRight');
  await tapTab(page, 'Order');
  const row = getControl(page, 'button', 'Position 15');
  await expect(row).toBeInViewport({ ratio: 1 });

  const { y, height } = await row.boundingBox();
  const handle = { x: 36, y: y + height / 2 };
  await dragTouch(page, handle, { ...handle, y: handle.y + 2 * height }, 100);
  await expect(getControl(page, 'button', 'Position 17')).toHaveAttribute('aria-selected', 'true');
  await tapTab(page, 'Pattern');
  await expect(getControl(page, 'button', 'Position 17, pattern 15')).toBeInViewport();
});

test.describe('hardware keyboard', () => {
  test.skip(({ viewport }) => viewport.width < 600, 'Key handling does not depend on the layout');

  test('keys reach the pattern, but not while a name is typed', async ({ page }) => {
    await page.keyboard.press('Space');
    await tapButton(page, 'Tempo');
    await tapButton(page, 'Rename');
    await getControl(page, 'textbox', 'Name').pressSequentially('zxc');
    await page.keyboard.press('Enter');
    await tapButton(page, 'Close');
    await expectCursor(page, '^Row 00.*empty');

    await page.keyboard.press('q');
    await page.keyboard.press('ArrowUp');
    await expectCursor(page, '^Row 00.*C-3');
  });
});
