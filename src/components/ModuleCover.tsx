import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { type Cover, COVER_COLUMN_COUNT, MAX_COVER_LEVEL } from '../core/library/createCover';
import { useIsDarkTheme } from '../theme/ThemeProvider';
import { IconTile } from './IconTile';

/** In units of the 100 by 100 view box. */
const TILE = { left: 14, top: 15, width: 15, height: 8, columnPitch: 19, rowPitch: 12.4 };
const HUE_STEP_PER_COLUMN = 14;
const EMPTY_TILE_OPACITY = 0.08;
const MIN_TILE_OPACITY = 0.4;

type Props = {
  /** `entry.summary?.cover`, or `createCover(module)`. Without one, a note icon is shown. */
  cover: Cover | undefined;
  size?: number;
};

export function ModuleCover({ cover, size = 48 }: Props): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  if (!cover) return <IconTile icon="musical-notes-outline" color="textMuted" size={size} />;

  const backgroundColor = `hsl(${cover.hue}, ${isDarkTheme ? '42%, 15%' : '60%, 90%'})`;
  const tiles = Array.from(cover.levels, (level, index) => {
    const columnIndex = index % COVER_COLUMN_COUNT;
    const hue = (cover.hue + columnIndex * HUE_STEP_PER_COLUMN) % 360;
    return (
      <Rect
        key={index}
        x={TILE.left + columnIndex * TILE.columnPitch}
        y={TILE.top + Math.floor(index / COVER_COLUMN_COUNT) * TILE.rowPitch}
        width={TILE.width}
        height={TILE.height}
        rx={3.5}
        fill={`hsl(${hue}, ${isDarkTheme ? '85%, 64%' : '70%, 38%'})`}
        fillOpacity={getTileOpacity(Number(level))}
      />
    );
  });

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={backgroundColor} />
        {tiles}
      </Svg>
    </View>
  );
}

function getTileOpacity(level: number): number {
  if (level === 0) return EMPTY_TILE_OPACITY;
  return MIN_TILE_OPACITY + ((1 - MIN_TILE_OPACITY) * level) / MAX_COVER_LEVEL;
}
