import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { usePalette } from '../theme/ThemeProvider';

const BARS = [
  { x: 8, y: 5, width: 15, height: 4, opacity: 0.35 },
  { x: 8, y: 11, width: 22, height: 4, opacity: 0.6 },
  { x: 2, y: 17, width: 36, height: 6, opacity: 1 },
  { x: 8, y: 25, width: 12, height: 4, opacity: 0.6 },
  { x: 8, y: 31, width: 19, height: 4, opacity: 0.35 },
];

export function AppMark({ size = 40 }: { size?: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      {BARS.map((bar) => (
        <Rect key={bar.y} {...bar} rx={bar.height / 2} fill={palette.accent} />
      ))}
    </Svg>
  );
}
