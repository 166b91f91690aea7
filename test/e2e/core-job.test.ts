import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { formatTwoDigits } from '../../src/core/common/formatting';
import { formatCellNote } from '../../src/core/mod-format/formatCell';
import { BASE_SAMPLE_RATE } from '../../src/core/mod-format/notes';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { createNeonHarbour } from '../../src/core/presets/neonHarbour';
import { dragTouch, getControl, openPreview, tapButton, tapTab } from '../support/preview';
import {
  expectCursor,
  getCellPoint,
  tapCell,
  tapMenuTool,
  waitUntilSaved,
} from '../support/previewEditor';
import { importFiles, readSavedBytes } from '../support/previewLibrary';

/** ROWTONE_E2E_MODULE can name another 8-channel module with two empty slots. */
const modulePath = process.env.ROWTONE_E2E_MODULE;
const fileBytes = modulePath ? readFileSync(modulePath) : serializeModule(createNeonHarbour());
const original = parseModule(fileBytes);
const name = original.name.trim() || 'song';
const emptySlotIndexes = [...original.samples.keys()].filter(
  (index) => original.samples[index].data.length === 0,
);
const [microphoneSlotIndex, otherAppSlotIndex] = emptySlotIndexes;

function joinOriginalSamples({ samples }) {
  const originalSamples = samples.filter((_, index) => !emptySlotIndexes.includes(index));
  return Buffer.concat(originalSamples.map(({ data }) => Buffer.from(data)));
}

async function moveToChannelSeven(page) {
  const isScrolled = test.info().project.name === 'phone';
  if (isScrolled) {
    const start = await getCellPoint(page, { rowIndex: 2, channelIndex: 3, field: 'effect' });
    await dragTouch(page, start, { x: 1, y: start.y });
  }
  await expect(async () => {
    await tapCell(page, { rowIndex: 1, channelIndex: isScrolled ? 2 : 6 });
    await expectCursor(page, 'channel 7, note', 2000);
  }).toPass();
}

async function recordIntoSlot(page, slotIndex, chooseSource) {
  const slotNumber = formatTwoDigits(slotIndex + 1);
  const actionsButton = getControl(page, 'button', `Actions for slot ${slotNumber}`);
  await page
    .getByRole('button', { name: /^\d\d / })
    .first()
    .waitFor();
  while (!(await actionsButton.isVisible()))
    await dragTouch(page, { x: 150, y: 600 }, { x: 150, y: 400 });
  await actionsButton.tap();
  await tapButton(page, 'Record');
  await chooseSource();
  await tapButton(page, 'Record');
  await page
    .getByText(/^[1-7]\.\d\s?s?$/)
    .first()
    .waitFor();
  await tapButton(page, 'Stop');
  await tapButton(page, 'Keep');
  await page.getByText(`Recorded into slot ${slotNumber}`).waitFor();
}

test('an import with new notes and recordings is intact after a reload', async ({ page }) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await openPreview(page);
  await importFiles(page, {
    name: 'mod.song',
    mimeType: 'audio/mod',
    buffer: Buffer.from(fileBytes),
  });

  await tapButton(page, name);
  await tapButton(page, 'Play song');
  await page.waitForTimeout(1500);
  await tapButton(page, 'Stop');
  await expectCursor(page, '^Row (?!00)');

  await tapMenuTool(page, 'Row 00');
  await moveToChannelSeven(page);
  await getControl(page, 'switch', 'Record').tap();
  await tapButton(page, 'E-3');
  await tapButton(page, 'G-3');
  const patternLabel = await page.getByLabel(/^Pattern \d\d$/).getAttribute('aria-label');

  await tapTab(page, 'Samples');
  await recordIntoSlot(page, microphoneSlotIndex, () => tapTab(page, 'Microphone'));
  await recordIntoSlot(page, otherAppSlotIndex, async () => {
    await tapTab(page, 'Other app');
    await tapButton(page, 'Drum Machine');
  });
  await waitUntilSaved(page);

  await page.reload();
  await tapButton(page, name);
  await expectCursor(page, '^Row 00');
  await page.screenshot({ path: test.info().outputPath('reopened.png') });
  const saved = parseModule(await readSavedBytes(page, name));
  const editedRows = saved.patterns[Number(patternLabel.slice(-2))].slice(1, 3);

  expect(editedRows.map((row) => formatCellNote(row[6]))).toEqual(['E-3', 'G-3']);
  expect(saved.samples[microphoneSlotIndex].data.filter(Boolean).length).toBeGreaterThan(
    BASE_SAMPLE_RATE / 4,
  );
  expect(saved.samples[otherAppSlotIndex].data.filter(Boolean).length).toBeGreaterThan(
    BASE_SAMPLE_RATE / 4,
  );
  expect(joinOriginalSamples(saved).equals(joinOriginalSamples(original))).toBe(true);
  expect(pageErrors).toEqual([]);
});
