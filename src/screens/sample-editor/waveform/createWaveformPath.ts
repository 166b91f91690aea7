import { computePeaks } from '../../../core/sampling/computePeaks';
import { type FrameRange, getRangeLength } from '../../../core/sampling/FrameRange';
import { FULL_SCALE } from '../../../core/sampling/quantization';
import { convertOffsetToX, convertXToOffset, getPlotWidth, type Viewport } from './viewport';

/** With fewer bytes than this, a bar covers a fraction of a period and the bars fall apart. */
const MIN_BYTES_PER_BAR = 8;
const BAR_SPACING = 3;
const BAR_WIDTH = 2;
const STEP_WIDTH = 1.5;
/** The share of the height that full scale takes. */
const AMPLITUDE_RATIO = 0.8;

/** SVG path data, to be stroked with round caps. `stemPath` joins the bars to the zero line. */
type WaveformPath = { path: string; stemPath?: string; strokeWidth: number };

type Axes = { formatX(offset: number): string; formatY(level: number): string };

/** Draws minimum-to-maximum bars, or one step per byte when zoomed in. */
export function createWaveformPath(
  data: Int8Array,
  viewport: Viewport,
  height: number,
): WaveformPath {
  const axes: Axes = {
    formatX: (offset) => convertOffsetToX(viewport, offset).toFixed(1),
    formatY: (level) => ((height / 2) * (1 - (AMPLITUDE_RATIO * level) / FULL_SCALE)).toFixed(1),
  };
  // Data beyond the visible range continues under the insets.
  const range = {
    start: Math.max(convertXToOffset(viewport, 0), 0),
    end: Math.min(convertXToOffset(viewport, viewport.width), data.length),
  };
  const bytesPerBar =
    (BAR_SPACING * getRangeLength(viewport.visibleRange)) / getPlotWidth(viewport);
  return bytesPerBar < MIN_BYTES_PER_BAR
    ? createStepPath(data, range, axes)
    : createBarPath(data, range, bytesPerBar, axes);
}

function createStepPath(
  data: Int8Array,
  range: FrameRange,
  { formatX, formatY }: Axes,
): WaveformPath {
  const start = Math.floor(range.start);
  const steps = Array.from(
    data.subarray(start, Math.ceil(range.end)),
    (level, index) => `V${formatY(level)}H${formatX(start + index + 1)}`,
  );
  const path = `M${formatX(start)} ${formatY(data[start])}${steps.join('')}`;
  return { path, strokeWidth: STEP_WIDTH };
}

function createBarPath(
  data: Int8Array,
  range: FrameRange,
  bytesPerBar: number,
  { formatX, formatY }: Axes,
): WaveformPath {
  const barCount = Math.ceil(getRangeLength(range) / bytesPerBar);
  const { minima, maxima } = computePeaks(data, barCount, range);
  const moves = Array.from(
    maxima,
    (maximum, index) => `M${formatX(range.start + index * bytesPerBar)} ${formatY(maximum)}`,
  );
  return {
    path: moves.map((move, index) => `${move}V${formatY(minima[index])}`).join(''),
    stemPath: moves.map((move) => `${move}V${formatY(0)}`).join(''),
    strokeWidth: BAR_WIDTH,
  };
}
