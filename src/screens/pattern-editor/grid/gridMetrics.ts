import { clampNumber, wrapNumber } from '../../../core/common/numbers';
import type { CellAddress, CellRange } from '../../../core/editing/cellRange';
import { ROW_COUNT } from '../../../core/mod-format/Module';
import type { Size } from '../../../hooks/useElementSize';
import type { CursorField } from '../../../store/editor/EditorState';

/** JetBrains Mono's advance width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

// Widths in characters.
export const FIELD_LENGTHS: Record<CursorField, number> = { note: 3, sample: 2, effect: 3 };
const CELL_TEXT_LENGTH = 8;
const MIN_CHANNEL_LENGTH = 11;
const GUTTER_LENGTH = 4.2;

const MIN_FONT_SIZE = 11.5;
const MAX_FONT_SIZE = 16;
const MIN_ROW_HEIGHT = 23;
export const HEADER_HEIGHT = 46;

/** The part of the grid that lies above the cursor row. */
const CURSOR_ROW_FRACTION = 0.42;

export type Point = { x: number; y: number };
export type Rectangle = Point & Size;

/** All lengths are in points. */
export type GridMetrics = Size & {
  fontSize: number;
  characterWidth: number;
  headerHeight: number;
  gutterWidth: number;
  rowHeight: number;
  channelCount: number;
  channelWidth: number;
  maxScrollX: number;
  cursorRowTop: number;
  /** The left edge of each field's text inside its channel. */
  fieldOffsets: Record<CursorField, number>;
};

/** At `zoom` 1 the font shrinks until every channel fits, or else four of them. */
function fitFontSize(width: number, channelCount: number): number {
  const getFontSize = (count: number): number =>
    width / (GUTTER_LENGTH + count * (MIN_CHANNEL_LENGTH + 0.01)) / CHARACTER_WIDTH_RATIO;
  const fontSize =
    getFontSize(channelCount) >= MIN_FONT_SIZE ? getFontSize(channelCount) : getFontSize(4);
  return clampNumber(fontSize, MIN_FONT_SIZE, MAX_FONT_SIZE);
}

export function computeGridMetrics(size: Size, channelCount: number, zoom: number): GridMetrics {
  const baseFontSize = fitFontSize(size.width, channelCount);
  const fontSize = baseFontSize * zoom;
  const characterWidth = fontSize * CHARACTER_WIDTH_RATIO;
  const gutterWidth = GUTTER_LENGTH * characterWidth;
  const channelsWidth = size.width - gutterWidth;
  const visibleChannelCount = clampNumber(
    Math.floor(channelsWidth / (MIN_CHANNEL_LENGTH * characterWidth)),
    1,
    channelCount,
  );
  const channelWidth = channelsWidth / visibleChannelCount;

  const spareWidth = channelWidth - CELL_TEXT_LENGTH * characterWidth;
  const fieldGap = spareWidth * 0.22;
  const note = spareWidth / 2 - fieldGap;
  const sample = note + FIELD_LENGTHS.note * characterWidth + fieldGap;
  const effect = sample + FIELD_LENGTHS.sample * characterWidth + fieldGap;

  const rowHeight = Math.round(Math.max(MIN_ROW_HEIGHT, baseFontSize * 1.55) * zoom);
  const rowsAboveCursor = Math.floor(
    ((size.height - HEADER_HEIGHT) * CURSOR_ROW_FRACTION) / rowHeight,
  );

  return {
    ...size,
    fontSize,
    characterWidth,
    headerHeight: HEADER_HEIGHT,
    gutterWidth,
    rowHeight,
    channelCount,
    channelWidth,
    maxScrollX: (channelCount - visibleChannelCount) * channelWidth,
    cursorRowTop: HEADER_HEIGHT + rowsAboveCursor * rowHeight,
    fieldOffsets: { note, sample, effect },
  };
}

/** Wraps into -0.5..63.5, so the pattern jumps when the cursor passes from row 63 to row 0. */
export function wrapScrollRow(scrollRow: number): number {
  'worklet';
  return wrapNumber(scrollRow + 0.5, ROW_COUNT) - 0.5;
}

/** Converts a point of the view to pattern coordinates, whose origin is row 0 of channel 0. */
export function convertToPatternPoint(
  metrics: GridMetrics,
  { x, y }: Point,
  scrollX: number,
  scrollRow: number,
): Point {
  'worklet';
  return {
    x: x - metrics.gutterWidth + scrollX,
    y: y - metrics.cursorRowTop + wrapScrollRow(scrollRow) * metrics.rowHeight,
  };
}

/** `point` is in pattern coordinates. `rowIndex` is outside 0..63 above and below the pattern. */
export function findFieldAt(
  metrics: GridMetrics,
  point: Point,
): CellAddress & { field: CursorField } {
  const { channelWidth, characterWidth, fieldOffsets } = metrics;
  const channelIndex = clampNumber(Math.floor(point.x / channelWidth), 0, metrics.channelCount - 1);
  const address = { rowIndex: Math.floor(point.y / metrics.rowHeight), channelIndex };
  const x = point.x - channelIndex * channelWidth;
  const halfGap =
    (fieldOffsets.sample - fieldOffsets.note - FIELD_LENGTHS.note * characterWidth) / 2;
  if (x < fieldOffsets.sample - halfGap) return { ...address, field: 'note' };
  return { ...address, field: x < fieldOffsets.effect - halfGap ? 'sample' : 'effect' };
}

/** Returns the bounds of `range` in pattern coordinates. */
export function getRangeBounds(
  { channelWidth, rowHeight }: GridMetrics,
  range: CellRange,
): Rectangle {
  'worklet';
  return {
    x: range.firstChannelIndex * channelWidth,
    y: range.firstRowIndex * rowHeight,
    width: (range.lastChannelIndex - range.firstChannelIndex + 1) * channelWidth,
    height: (range.lastRowIndex - range.firstRowIndex + 1) * rowHeight,
  };
}

/** Returns the horizontal scroll offset nearest to `scrollX` at which `channelIndex` is visible. */
export function getScrollXShowing(
  metrics: GridMetrics,
  channelIndex: number,
  scrollX: number,
): number {
  const left = channelIndex * metrics.channelWidth;
  const minimum = left + metrics.channelWidth - (metrics.width - metrics.gutterWidth);
  return clampNumber(clampNumber(scrollX, minimum, left), 0, metrics.maxScrollX);
}
