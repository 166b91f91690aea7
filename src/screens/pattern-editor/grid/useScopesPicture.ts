import {
  createPicture,
  PointMode,
  type SkPaint,
  type SkPicture,
  type SkPoint,
} from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { createRange } from '../../../core/common/numbers';
import { useAnimationFrames } from '../../../hooks/useAnimationFrames';
import { useActions } from '../../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../../hooks/useIsDocumentPlaying';
import { CHANNEL_COLOR_NAMES } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeProvider';
import { createPaint } from './createPaint';
import type { GridMetrics } from './gridMetrics';
import { useSharedPicture } from './useGridPictures';

const POINT_COUNT = 40;
const MIN_FRAME_INTERVAL_MS = 30;
const MAX_SCOPE_WIDTH = 120;
const AMPLITUDE = 10;
const BOTTOM_OFFSET = 14;
const STROKE_WIDTH = 1.5;
const SILENCE = [0, 0];

function createLinePaint(color: string): SkPaint {
  const paint = createPaint(color);
  paint.setStrokeWidth(STROKE_WIDTH);
  return paint;
}

function layOutScope(
  { channelWidth, headerHeight }: GridMetrics,
  channelIndex: number,
  values: number[],
): SkPoint[] {
  const width = Math.min(channelWidth * 0.75, MAX_SCOPE_WIDTH);
  const left = (channelIndex + 0.5) * channelWidth - width / 2;
  const spacing = width / (values.length - 1);
  const centerY = headerHeight - BOTTOM_OFFSET;
  // The height follows the square root of the level, so that a quiet channel still shows its shape.
  const gain = AMPLITUDE / Math.sqrt(Math.max(...values, -Math.min(...values)) || 1);
  return values.map((value, index) => ({
    x: left + index * spacing,
    y: centerY - value * gain,
  }));
}

/** Returns the oscilloscopes of the channel headers, redrawn while the module plays. */
export function useScopesPicture(metrics: GridMetrics): SharedValue<SkPicture> {
  const palette = usePalette();
  const isPlaying = useIsDocumentPlaying();
  const { getScopePoints } = useActions('playback');
  const picture = useSharedPicture();

  const paints = useMemo(
    () => ({
      silent: createLinePaint(palette.placeholder),
      channels: CHANNEL_COLOR_NAMES.map((colorName) => createLinePaint(palette[colorName])),
    }),
    [palette],
  );

  const drawScopes = useCallback(() => {
    const scopes = isPlaying ? getScopePoints(POINT_COUNT) : [];
    picture.set(
      createPicture((canvas) => {
        for (const channelIndex of createRange(metrics.channelCount)) {
          const isSilent = !scopes[channelIndex]?.length;
          const points = layOutScope(
            metrics,
            channelIndex,
            isSilent ? SILENCE : scopes[channelIndex],
          );
          canvas.drawPoints(
            PointMode.Polygon,
            points,
            isSilent ? paints.silent : paints.channels[channelIndex],
          );
        }
      }),
    );
  }, [isPlaying, getScopePoints, metrics, paints, picture]);

  useEffect(drawScopes, [drawScopes]);
  useAnimationFrames(isPlaying, drawScopes, MIN_FRAME_INTERVAL_MS);

  return picture;
}
