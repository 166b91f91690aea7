import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { ROW_COUNT } from '../../core/mod-format/Module';
import type { StepEvent, Voice } from '../../core/volca/collectVoices';
import { STEP_COUNT } from '../../core/volca/VolcaPattern';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

export const MAX_PAGE_COUNT = ROW_COUNT / STEP_COUNT;
export const PAGE_GAP = SPACING.sm;

const HEIGHT = 18;

type Props = { events: Voice['events']; width: number };

/** One mark per step: tall for a note, short for a change of pitch or level, a dot otherwise. */
export function StepStrip({ events, width }: Props): ReactNode {
  const palette = usePalette();
  const stepWidth = Math.max(width - (MAX_PAGE_COUNT - 1) * PAGE_GAP, 0) / ROW_COUNT;
  const strokeWidth = Math.min(stepWidth * 0.65, HEIGHT / 3);

  function createPath(length: number, hasMark: (event: StepEvent | undefined) => boolean): string {
    const marks = events.map((event, index) => {
      const x = (index + 0.5) * stepWidth + Math.floor(index / STEP_COUNT) * PAGE_GAP;
      return hasMark(event) ? `M${x.toFixed(1)} ${(HEIGHT - length) / 2}v${length}` : '';
    });
    return marks.join('');
  }

  return (
    <Svg width={width} height={HEIGHT} strokeWidth={strokeWidth} strokeLinecap="round" aria-hidden>
      <Path d={createPath(1, (event) => !event)} stroke={palette.border} />
      <Path d={createPath(4, (event) => event?.isTriggered === false)} stroke={palette.textMuted} />
      <Path d={createPath(12, (event) => event?.isTriggered === true)} stroke={palette.accent} />
    </Svg>
  );
}
