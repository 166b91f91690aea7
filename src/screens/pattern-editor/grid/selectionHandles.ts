import type { CellAddress, CellRange } from '../../../core/editing/cellRange';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { getRangeBounds, type GridMetrics, type Point } from './gridMetrics';

export const HANDLE_RADIUS = 7;

/** `center` is in pattern coordinates. Dragging moves `corner`; `anchor` stays. */
export type SelectionHandle = { center: Point; corner: CellAddress; anchor: CellAddress };

export function getSelectionHandles(metrics: GridMetrics, selection: CellRange): SelectionHandle[] {
  'worklet';
  const { x, y, width, height } = getRangeBounds(metrics, selection);
  const first = { rowIndex: selection.firstRowIndex, channelIndex: selection.firstChannelIndex };
  const last = { rowIndex: selection.lastRowIndex, channelIndex: selection.lastChannelIndex };
  return [
    { center: { x: x + HANDLE_RADIUS, y }, corner: first, anchor: last },
    { center: { x: x + width - HANDLE_RADIUS, y: y + height }, corner: last, anchor: first },
  ];
}

export function findHandleAt(
  metrics: GridMetrics,
  selection: CellRange | null,
  point: Point,
): SelectionHandle | undefined {
  'worklet';
  if (!selection) return undefined;
  return getSelectionHandles(metrics, selection).find(
    ({ center }) => Math.hypot(center.x - point.x, center.y - point.y) <= TOUCH_TARGET_SIZE / 2,
  );
}
