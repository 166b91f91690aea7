import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { CursorBox } from '../../src/screens/pattern-editor/grid/CursorBox';
import { buildModule } from '../support/buildModule';
import { loadGridTypeface } from '../support/gridTypeface';
import { openModule } from '../support/library';
import { GRID_METRICS, layOutGrid } from '../support/patternEditor';
import { pressButton, pressControl } from '../support/renderApp';

/** Draws the grid's row `rowIndex` and returns the brightest red value in its first note field. */
function measureNoteBrightness(rowIndex) {
  const { rowHeight, fieldOffsets } = GRID_METRICS;
  const surface = Skia.Surface.Make(Math.floor(fieldOffsets.sample), rowHeight - 2);
  const canvas = surface.getCanvas();
  canvas.drawColor(Skia.Color('black'));
  canvas.translate(0, -rowIndex * rowHeight - 1);
  canvas.drawPicture(
    screen.UNSAFE_getByType(CursorBox).findByType('skPicture').props.picture.get(),
  );
  const pixels = surface.makeImageSnapshot().readPixels();
  return Math.max(...pixels.filter((_, index) => index % 4 === 0));
}

beforeEach(async () => {
  loadGridTypeface();
  await openModule(buildModule({ patterns: [{ 63: 'C-3' }, { 1: 'C-3' }] }));
  await layOutGrid();
});

test("the next pattern's note appears below row 63", () => {
  expect(measureNoteBrightness(64 + 1)).toBeGreaterThan(2 * measureNoteBrightness(64 + 2));
});

test('a shadow row is faded', () => {
  expect(measureNoteBrightness(64 + 1)).toBeLessThan(measureNoteBrightness(63) / 2);
});

test('the setting hides shadow rows', async () => {
  await pressButton('Settings');
  await pressControl('switch', 'Shadow rows');
  await pressButton('Back');
  expect(measureNoteBrightness(64 + 1)).toBe(measureNoteBrightness(64 + 2));
});
