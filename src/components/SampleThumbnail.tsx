import { type ReactElement, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Sample } from '../core/mod-format/Module';
import { computePeaks } from '../core/sampling/computePeaks';
import { FULL_SCALE } from '../core/sampling/quantization';

const BAR_WIDTH = 1.8;
const BAR_SPACING = 3;

type SampleThumbnailProps = {
  sample: Pick<Sample, 'data'>;
  width: number;
  height: number;
  color: string;
};

/** Returns SVG path data with one vertically centered bar per column, as tall as its peak. */
function createBarPath(data: Int8Array, width: number, height: number): string {
  const { minima, maxima } = computePeaks(data, Math.max(Math.floor(width / BAR_SPACING), 0));
  return Array.from(maxima, (maximum, column) => {
    const x = ((column + 0.5) * width) / maxima.length;
    const level = Math.max(maximum, -minima[column], 1) / FULL_SCALE;
    const barHeight = level * (height - BAR_WIDTH);
    return `M${x.toFixed(1)} ${((height - barHeight) / 2).toFixed(2)}v${barHeight.toFixed(2)}`;
  }).join('');
}

/** A small static waveform. An empty sample is a dotted line. */
export function SampleThumbnail({
  sample: { data },
  width,
  height,
  color,
}: SampleThumbnailProps): ReactElement {
  const path = useMemo(() => createBarPath(data, width, height), [data, width, height]);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={path} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
}
