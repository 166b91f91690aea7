import { test } from '@playwright/test';

import { getControl, tapButton } from '../support/preview';
import { tapCell, tapMenuTool } from '../support/previewEditor';
import { captureScreen, openScenario } from './capture';

async function captureSheet(page, buttonName, screenshotName) {
  await tapButton(page, buttonName);
  await captureScreen(page, screenshotName);
  await tapButton(page, 'Close');
}

test('pattern editor', async ({ page }) => {
  await openScenario(page, 'demo-library', 'link-peers');
  await tapButton(page, 'Neon Harbour');
  await captureScreen(page, 'editor-stopped');
  for (let step = 0; step < 2; step++) await page.keyboard.press('Alt+ArrowRight');
  await tapButton(page, 'Play pattern');
  await page.waitForTimeout(2000);
  await captureScreen(page, 'editor-playing');
  await tapMenuTool(page, 'Row 00');
  await captureScreen(page, 'editor-follow-suspended');
  await tapButton(page, 'Stop');
  await tapMenuTool(page, 'Row 00');
  await captureSheet(page, 'Menu', 'editor-menu');
  await captureSheet(page, 'Auto-chord', 'editor-auto-chord');
  if (test.info().project.name !== 'tablet') {
    await captureSheet(page, 'Current sample', 'editor-sample-picker');
    await captureSheet(page, 'Step 1', 'editor-edit-step');
  }

  await getControl(page, 'switch', 'Record').tap();
  await getControl(page, 'switch', 'Mute channel 3').tap();
  await tapCell(page, { rowIndex: 2, channelIndex: 1, field: 'sample' });
  await captureScreen(page, 'editor-sample-pad');
  await tapCell(page, { rowIndex: 2, channelIndex: 1, field: 'effect' });
  await tapButton(page, 'C Volume');
  await captureScreen(page, 'editor-effect-slider');
  await captureSheet(page, 'E Extended', 'editor-extended-effects');
  await tapButton(page, '0 Arpeggio');
  await captureScreen(page, 'editor-effect-steppers');
  await getControl(page, 'switch', 'Hex keypad').tap();
  await captureScreen(page, 'editor-hex-keypad');

  await tapMenuTool(page, 'Select');
  await captureScreen(page, 'editor-selection');
  await captureSheet(page, 'Transpose', 'editor-transpose');
  await captureSheet(page, 'More', 'editor-selection-menu');
  await tapButton(page, 'More');
  await captureSheet(page, 'Change sample', 'editor-change-sample');
  await getControl(page, 'tab', 'Track').tap();
  if (!(await getControl(page, 'button', 'Fill').isVisible())) await tapButton(page, 'More');
  await captureSheet(page, 'Fill', 'editor-fill');
  await tapButton(page, 'Done');
  await tapMenuTool(page, 'Hide keys');
  await captureScreen(page, 'editor-collapsed');
});

test('a failed save', async ({ page }) => {
  await openScenario(page, 'demo-library', 'save-fails');
  await tapButton(page, 'Copper Bars');
  await tapButton(page, 'Clear');
  await page.getByText('Not saved', { exact: true }).waitFor();
  await captureScreen(page, 'editor-not-saved');
});
