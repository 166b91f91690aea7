import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '../../../core/common/numbers';
import type { FrameRange } from '../../../core/sampling/FrameRange';
import { applyOpacity } from '../../../theme/palettes';
import { convertOffsetToX, type Viewport } from './viewport';

const FILL_OPACITY = 0.14;

type Props = { range: FrameRange; viewport: Viewport; color: string; edgeWidth: number };

/** Tints `range` and draws a line at each edge. The parent must clip its children. */
export function RangeHighlight({ range, viewport, color, edgeWidth }: Props): ReactNode {
  const [left, right] = [range.start, range.end].map((offset) =>
    clampNumber(convertOffsetToX(viewport, offset), -edgeWidth, viewport.width + edgeWidth),
  );
  const edgeStyle = { width: edgeWidth, marginLeft: -edgeWidth / 2, backgroundColor: color };
  return (
    <>
      <View
        style={[
          styles.band,
          { left, width: right - left, backgroundColor: applyOpacity(color, FILL_OPACITY) },
        ]}
      />
      <View style={[styles.band, edgeStyle, { left }]} />
      <View style={[styles.band, edgeStyle, { left: right }]} />
    </>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
