import { computePeaks } from '../../../core/sampling/computePeaks';
import { getRangeLength } from '../../../core/sampling/FrameRange';
import { FULL_SCALE } from '../../../core/sampling/quantization';
import {
  clampToVisibleRange,
  convertOffsetToX,
  getPlotWidth,
  PLOT_INSET,
  type Viewport,
} from './viewport';

const BAR_SPACING = 3;
const BAR_WIDTH = 2;
const STEP_WIDTH = 1.5;
/** The share of the height that full scale takes. */
const AMPLITUDE_RATIO = 0.8;

/** `path` is SVG path data, to be stroked with round caps. */
export type WaveformPath = { path: string; strokeWidth: number };

/** Draws one step per byte when each has a point of width, and minimum-to-maximum bars otherwise. */
export function createWaveformPath(
  data: Int8Array,
  viewport: Viewport,
  height: number,
): WaveformPath {
  const formatY = (level: number): string =>
    ((height / 2) * (1 - (AMPLITUDE_RATIO * level) / FULL_SCALE)).toFixed(1);
  return getRangeLength(viewport.visibleRange) <= getPlotWidth(viewport)
    ? { path: createStepPath(data, viewport, formatY), strokeWidth: STEP_WIDTH }
    : { path: createBarPath(data, viewport, formatY), strokeWidth: BAR_WIDTH };
}

function createStepPath(
  data: Int8Array,
  viewport: Viewport,
  formatY: (level: number) => string,
): string {
  const { start, end } = viewport.visibleRange;
  const firstIndex = Math.floor(start);
  const steps = Array.from(data.subarray(firstIndex, Math.ceil(end)), (level, index) => {
    const x = convertOffsetToX(viewport, clampToVisibleRange(viewport, firstIndex + index + 1));
    return `V${formatY(level)}H${x.toFixed(1)}`;
  });
  return `M${PLOT_INSET} ${formatY(data[firstIndex])}${steps.join('')}`;
}

function createBarPath(
  data: Int8Array,
  viewport: Viewport,
  formatY: (level: number) => string,
): string {
  const plotWidth = getPlotWidth(viewport);
  const columnCount = Math.ceil(plotWidth / BAR_SPACING);
  const { minima, maxima } = computePeaks(data, columnCount, viewport.visibleRange);
  const bars = Array.from(maxima, (maximum, column) => {
    const x = PLOT_INSET + column * BAR_SPACING + BAR_WIDTH / 2;
    return `M${x} ${formatY(maximum)}V${formatY(minima[column])}`;
  });
  return bars.join('');
}
