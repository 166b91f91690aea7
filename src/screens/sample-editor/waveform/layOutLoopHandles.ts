import { clampNumber } from '../../../core/common/numbers';
import type { FrameRange, RangeEdge } from '../../../core/sampling/FrameRange';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { clampToVisibleRange, convertOffsetToX, type Viewport } from './viewport';

export const HANDLE_WIDTH = 72;

type HandlePosition = { left: number; top: number };

/**
 * Hangs each handle inward from its loop point, or from the plot's edge while that point is out
 * of view. Where the two would overlap, the end handle moves down by one handle.
 */
export function layOutLoopHandles(
  viewport: Viewport,
  loop: FrameRange,
): Record<RangeEdge, HandlePosition> {
  function getLeft(offset: number, shift: number): number {
    const x = convertOffsetToX(viewport, clampToVisibleRange(viewport, offset));
    return clampNumber(x + shift, 0, viewport.width - HANDLE_WIDTH);
  }

  const startLeft = getLeft(loop.start, 0);
  const endLeft = getLeft(loop.end, -HANDLE_WIDTH);
  const isOverlapping = endLeft < startLeft + HANDLE_WIDTH;
  return {
    start: { left: startLeft, top: SPACING.xs },
    end: { left: endLeft, top: SPACING.xs + (isOverlapping ? TOUCH_TARGET_SIZE : 0) },
  };
}
