import { expect } from '@playwright/test';

import { formatTwoDigits } from '../../src/core/common/formatting';
import { computeGridMetrics } from '../../src/screens/pattern-editor/grid/gridMetrics';
import { getControl, tapButton } from './preview';

export function getCursor(page) {
  return page.getByRole('slider', { name: /^Pattern, 64 rows/ });
}

export async function expectCursor(page, text, timeout?) {
  await expect(getCursor(page)).toHaveAttribute('aria-valuetext', new RegExp(text), { timeout });
}

/** Returns a field's page coordinates. `channelIndex` counts from the leftmost visible channel. */
export async function getCellPoint(page, { rowIndex, channelIndex, field = 'note' }) {
  await expectCursor(page, '^Row');
  const cursorText = await getCursor(page).getAttribute('aria-valuetext');
  const label = await getCursor(page).getAttribute('aria-label');
  const box = await page.getByTestId('pattern-grid').boundingBox();
  const metrics = computeGridMetrics(box, Number(label.match(/(\d) channels/)[1]), 1);
  const rowOffset = rowIndex - Number(cursorText.match(/\d+/)[0]);
  const channelLeft = metrics.gutterWidth + channelIndex * metrics.channelWidth;
  return {
    x: box.x + channelLeft + metrics.fieldOffsets[field] + metrics.characterWidth,
    y: box.y + metrics.cursorRowTop + (rowOffset + 0.5) * metrics.rowHeight,
  };
}

export async function tapCell(page, address) {
  const { x, y } = await getCellPoint(page, address);
  await page.touchscreen.tap(x, y);
  await expectCursor(page, `^Row ${formatTwoDigits(address.rowIndex)}`);
}

export async function tapMenuTool(page, name) {
  await tapButton(page, 'Menu');
  await getControl(page, 'button', 'Close').waitFor();
  await tapButton(page, name);
}

/** Uses the sample panel or, where the layout has none, the picker sheet. */
export async function selectSample(page, name) {
  const choice = getControl(page, 'radio', name);
  if (!(await choice.isVisible())) await tapButton(page, 'Current sample');
  await choice.tap();
}

export async function waitUntilSaved(page) {
  await page.getByText(/channels · Saved$/).waitFor();
}
