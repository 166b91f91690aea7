import { expect, test } from '@playwright/test';

import { formatCellNote } from '../../src/core/mod-format/formatCell';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { HANDLE_RADIUS } from '../../src/screens/pattern-editor/grid/selectionHandles';
import { dragTouch, getControl, openPreview, tapButton } from '../support/preview';
import {
  expectCursor,
  getCellPoint,
  getCursor,
  tapCell,
  waitUntilSaved,
} from '../support/previewEditor';
import { readSavedBytes } from '../support/previewLibrary';

const LONG_PRESS_MS = 900;

async function getKeyPoint(page, noteName, id) {
  const { x, y, width, height } = await getControl(page, 'button', noteName).boundingBox();
  return { id, x: x + width / 2, y: y + height * 0.8 };
}

async function dispatchTouches(page, ...events) {
  const session = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [...events, ['touchEnd', []]]) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

async function selectByLongPress(page) {
  const start = await getCellPoint(page, { rowIndex: 1, channelIndex: 0 });
  await dragTouch(
    page,
    start,
    await getCellPoint(page, { rowIndex: 3, channelIndex: 1 }),
    LONG_PRESS_MS,
  );
}

async function readSavedNotes(page) {
  await waitUntilSaved(page);
  const cells = parseModule(await readSavedBytes(page, 'Untitled')).patterns[0].flat();
  return cells.filter(({ period }) => period > 0).map(formatCellNote);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'New');
  await tapButton(page, 'Create');
  await expectCursor(page, '^Row 00');
});

test('a tap selects row, channel and field', async ({ page }) => {
  await tapCell(page, { rowIndex: 5, channelIndex: 2, field: 'effect' });
  await expectCursor(page, '^Row 05, channel 3, effect field');
});

test('a drag above row 00 wraps to the end of the pattern', async ({ page }) => {
  const start = await getCellPoint(page, { rowIndex: 0, channelIndex: 1 });
  await dragTouch(page, start, await getCellPoint(page, { rowIndex: 4, channelIndex: 1 }));
  await expectCursor(page, '^Row 60');
});

test('a long press and a drag select a block', async ({ page }) => {
  await selectByLongPress(page);
  await tapButton(page, 'Copy');
  await expect(page.getByRole('alert')).toContainText('3 rows');
});

for (const holdMs of [0, LONG_PRESS_MS]) {
  test(`the selection's corner can be dragged after ${holdMs} ms`, async ({ page }) => {
    await selectByLongPress(page);
    const lastField = await getCellPoint(page, { rowIndex: 3.5, channelIndex: 1, field: 'effect' });
    const nextField = await getCellPoint(page, { rowIndex: 6.7, channelIndex: 2 });
    const x = (lastField.x + nextField.x) / 2 - HANDLE_RADIUS;
    await dragTouch(page, { x, y: lastField.y + 1 }, { x, y: nextField.y }, holdMs);
    await tapButton(page, 'Copy');
    await expect(page.getByRole('alert')).toContainText('6 rows');
  });
}

test('a pinch enlarges the rows', async ({ page }) => {
  const { x, y } = await getCellPoint(page, { rowIndex: 2, channelIndex: 2 });
  const getFingers = (distance) => [
    { id: 0, x: x - distance, y },
    { id: 1, x: x + distance, y },
  ];
  const moves = [50, 60, 70, 80, 90, 100].map((distance) => ['touchMove', getFingers(distance)]);
  await dispatchTouches(page, ['touchStart', getFingers(40)], ...moves);
  await expect.poll(async () => (await getCursor(page).boundingBox()).height).toBeGreaterThan(30);
});

test('two fingers on the piano write two notes', async ({ page }) => {
  const fingers = [await getKeyPoint(page, 'C-3', 0), await getKeyPoint(page, 'G-3', 1)];
  await dispatchTouches(page, ['touchStart', fingers]);
  expect(await readSavedNotes(page)).toEqual(['C-3', 'G-3']);
});

test('a second finger plays two keys while the first holds its key', async ({ page }) => {
  const heldKeyPoint = await getKeyPoint(page, 'C-3', 0);
  const [first, second] = [await getKeyPoint(page, 'E-3', 1), await getKeyPoint(page, 'G-3', 1)];
  await dispatchTouches(
    page,
    ['touchStart', [heldKeyPoint]],
    ['touchStart', [heldKeyPoint, first]],
    ['touchEnd', [first]],
    ['touchStart', [heldKeyPoint, second]],
  );
  expect(await readSavedNotes(page)).toEqual(['C-3', 'E-3', 'G-3']);
});

test('rotation keeps the cursor, the selection and playback', async ({ page }) => {
  await tapCell(page, { rowIndex: 2, channelIndex: 1 });
  await getControl(page, 'switch', 'Follow').tap();
  await selectByLongPress(page);
  await tapButton(page, 'Play song');
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });

  await expectCursor(page, '^Row 02, channel 2');
  await expect(getControl(page, 'tab', 'Rows')).toHaveAttribute('aria-selected', 'true');
  await expect(getControl(page, 'button', 'Play song')).toHaveAttribute('aria-selected', 'true');
});
