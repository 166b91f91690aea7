import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampNumber } from '../../../core/common/numbers';
import type { FrameRange } from '../../../core/sampling/FrameRange';
import { applyOpacity, type ColorName } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeProvider';
import { convertOffsetToX, type Viewport } from './viewport';

const FILL_OPACITY = 0.14;
const EDGE_WIDTH = 2;

type Props = { range: FrameRange; viewport: Viewport; color: ColorName };

/** Tints `range` and draws a line centered on each edge. The parent must clip its children. */
export function RangeHighlight({ range, viewport, color }: Props): ReactNode {
  const borderColor = usePalette()[color];
  const backgroundColor = applyOpacity(borderColor, FILL_OPACITY);
  const [startX, endX] = [range.start, range.end].map((offset) =>
    clampNumber(convertOffsetToX(viewport, offset), -EDGE_WIDTH, viewport.width + EDGE_WIDTH),
  );
  const frame = { left: startX - EDGE_WIDTH / 2, width: endX - startX + EDGE_WIDTH };
  // The two lines of a cursor coincide.
  const borderRightWidth = Math.min(endX - startX, EDGE_WIDTH);
  return <View style={[styles.band, frame, { backgroundColor, borderColor, borderRightWidth }]} />;
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: EDGE_WIDTH,
    pointerEvents: 'none',
  },
});
