import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FrameRange } from '../../../core/sampling/FrameRange';
import { applyOpacity } from '../../../theme/palettes';
import { clampToVisibleRange, convertOffsetToX, type Viewport } from './viewport';

const FILL_OPACITY = 0.14;

type Props = { range: FrameRange; viewport: Viewport; color: string; edgeWidth: number };

/** Tints the visible part of `range` and draws a line at each visible edge. */
export function RangeHighlight({ range, viewport, color, edgeWidth }: Props): ReactNode {
  const start = clampToVisibleRange(viewport, range.start);
  const end = clampToVisibleRange(viewport, range.end);
  const left = convertOffsetToX(viewport, start);
  const right = convertOffsetToX(viewport, end);
  const edgeStyle = { width: edgeWidth, marginLeft: -edgeWidth / 2, backgroundColor: color };
  return (
    <>
      <View
        style={[
          styles.band,
          { left, width: right - left, backgroundColor: applyOpacity(color, FILL_OPACITY) },
        ]}
      />
      {start === range.start && <View style={[styles.band, edgeStyle, { left }]} />}
      {end === range.end && <View style={[styles.band, edgeStyle, { left: right }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
