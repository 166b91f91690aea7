import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { type Cover, COVER_COLUMN_COUNT, MAX_COVER_LEVEL } from '../core/library/createCover';
import { useIsDarkTheme } from '../theme/ThemeProvider';
import { IconTile } from './IconTile';

/** A tile is a horizontal stroke with round caps, in units of the 100 by 100 view box. */
const TILE = { firstX: 18, firstY: 19, length: 7, thickness: 8, columnPitch: 19, rowPitch: 12.4 };
const HUE_RANGE = 70;
const EMPTY_TILE_OPACITY = 0.08;
const MIN_TILE_OPACITY = 0.4;

type Props = {
  /** `entry.summary?.cover`, or `createCover(module)`. Without one, a note icon is shown. */
  cover: Cover | undefined;
  size?: number;
};

export function ModuleCover({ cover, size = 48 }: Props): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  const gradientId = useId();
  if (!cover) return <IconTile icon="musical-notes-outline" color="textMuted" size={size} />;

  const backgroundColor = `hsl(${cover.hue}, ${isDarkTheme ? '42%, 15%' : '60%, 90%'})`;
  const tileTone = isDarkTheme ? '85%, 64%' : '70%, 38%';

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={100}
            y2={0}
          >
            <Stop offset={0} stopColor={`hsl(${cover.hue}, ${tileTone})`} />
            <Stop offset={1} stopColor={`hsl(${(cover.hue + HUE_RANGE) % 360}, ${tileTone})`} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={24} fill={backgroundColor} />
        {Array.from(createPathsByLevel(cover), ([level, path]) => (
          <Path
            key={level}
            d={path}
            stroke={`url(#${gradientId})`}
            strokeWidth={TILE.thickness}
            strokeLinecap="round"
            strokeOpacity={getTileOpacity(level)}
          />
        ))}
      </Svg>
    </View>
  );
}

/** Each SVG element is a native view, so the tiles of one level share a path. */
function createPathsByLevel({ levels }: Cover): Map<number, string> {
  const pathsByLevel = new Map<number, string>();
  Array.from(levels, Number).forEach((level, index) => {
    const x = TILE.firstX + (index % COVER_COLUMN_COUNT) * TILE.columnPitch;
    const y = TILE.firstY + Math.floor(index / COVER_COLUMN_COUNT) * TILE.rowPitch;
    pathsByLevel.set(level, `${pathsByLevel.get(level) ?? ''}M${x} ${y}h${TILE.length}`);
  });
  return pathsByLevel;
}

function getTileOpacity(level: number): number {
  if (level === 0) return EMPTY_TILE_OPACITY;
  return MIN_TILE_OPACITY + ((1 - MIN_TILE_OPACITY) * level) / MAX_COVER_LEVEL;
}
