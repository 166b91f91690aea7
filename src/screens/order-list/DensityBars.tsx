import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { getNoteDensities } from '../../core/editing/noteDensity';
import type { Pattern } from '../../core/mod-format/Module';
import { CHANNEL_COLOR_NAMES } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';

const HEIGHT = 30;
const SEGMENT_COUNTS = [16, 8, 4, 2];
const MIN_BAR_PITCH = 5;
const MAX_BAR_WIDTH = 6;
const BAR_WIDTH_RATIO = 0.7;

type Props = { pattern: Pattern; width: number };

/** One group of bars per channel, in the channel's colour, showing where the pattern has notes. */
export const DensityBars = memo(function DensityBars({ pattern, width }: Props): ReactNode {
  const palette = usePalette();
  const channelWidth = width / pattern[0].length;
  // The space of one more bar separates the channels.
  const segmentCount =
    SEGMENT_COUNTS.find((count) => channelWidth / (count + 1) >= MIN_BAR_PITCH) ?? 1;
  const barPitch = channelWidth / (segmentCount + 1);
  const barWidth = Math.min(
    (segmentCount === 1 ? channelWidth : barPitch) * BAR_WIDTH_RATIO,
    MAX_BAR_WIDTH,
  );
  const densities = getNoteDensities(pattern, segmentCount);

  function createBarsPath(channelDensities: number[], channelIndex: number): string {
    const bars = channelDensities.map((density, segmentIndex) => {
      if (density === 0) return '';
      // The root keeps a sparse part, such as one chord in a bar, visible beside a busy one.
      const length = Math.sqrt(density) * (HEIGHT - barWidth);
      const x = channelIndex * channelWidth + (segmentIndex + 1) * barPitch;
      return `M${x.toFixed(1)} ${((HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
    });
    return bars.join('');
  }

  const backgroundPath = densities
    .map((channelDensities, index) =>
      createBarsPath(
        channelDensities.map(() => 1),
        index,
      ),
    )
    .join('');

  return (
    <Svg width={width} height={HEIGHT} strokeWidth={barWidth} strokeLinecap="round" aria-hidden>
      <Path d={backgroundPath} stroke={palette.surfaceRaised} />
      {densities.map((channelDensities, index) => (
        <Path
          key={index}
          d={createBarsPath(channelDensities, index)}
          stroke={palette[CHANNEL_COLOR_NAMES[index]]}
        />
      ))}
    </Svg>
  );
});
