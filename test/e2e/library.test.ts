import { expect, test } from '@playwright/test';

import { dragTouch, getControl, openPreview, tapButton } from '../support/preview';

test('a module renamed after a long press keeps its name across a reload', async ({ page }) => {
  await openPreview(page, 'cloud-library');
  const { x, y } = await getControl(page, 'button', 'Copper Bars').boundingBox();
  const touchPoint = { x: x + 100, y: y + 30 };
  await dragTouch(page, touchPoint, touchPoint, 600);
  await tapButton(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Brass Bars');
  await tapButton(page, 'Rename');
  await getControl(page, 'button', 'Brass Bars').waitFor();

  await page.reload();
  await expect(getControl(page, 'button', 'Brass Bars')).toBeVisible();
});

test('a search scrolls a long list back to its first match', async ({ page }) => {
  await openPreview(page, 'large-library');
  await getControl(page, 'button', 'Neon Rain 1').hover();
  await page.mouse.wheel(0, 5000);
  await expect(getControl(page, 'button', 'Neon Rain 1')).not.toBeInViewport();

  await page.getByLabel('Search modules').fill('rain');
  await expect(getControl(page, 'button', 'Neon Rain 1')).toBeInViewport();
});
