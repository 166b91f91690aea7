import { Canvas, Group, Path } from '@shopify/react-native-skia';
import debounce from 'lodash.debounce';
import { memo, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FrameRange, getRangeLength } from '../../../core/sampling/FrameRange';
import { applyOpacity } from '../../../theme/palettes';
import { createWaveformPath } from './createWaveformPath';
import { convertOffsetToX, fitRange, PLOT_INSET, type Viewport } from './viewport';

const REDRAW_INTERVAL_MS = 50;
const STEM_OPACITY = 0.35;

type Props = { data: Int8Array; viewport: Viewport; height: number; color: string };

/** Follows `visibleRange` at a limited rate, since audio is mixed on the same thread. */
function useDrawnRange(visibleRange: FrameRange): FrameRange {
  const [drawnRange, setDrawnRange] = useState(visibleRange);
  const [requestRedraw] = useState(() =>
    debounce(setDrawnRange, REDRAW_INTERVAL_MS, { leading: true, maxWait: REDRAW_INTERVAL_MS }),
  );
  useEffect(() => requestRedraw(visibleRange), [requestRedraw, visibleRange]);
  useEffect(() => requestRedraw.cancel, [requestRedraw]);
  return drawnRange;
}

/** Fills its parent. Between two redraws, the last path is stretched to the visible range. */
export const WaveformPlot = memo(function WaveformPlot({
  data,
  viewport,
  height,
  color,
}: Props): ReactNode {
  const { visibleRange, width } = viewport;
  const { start, end } = fitRange(useDrawnRange(visibleRange), data.length);
  const { path, stemPath, strokeWidth } = useMemo(
    () => createWaveformPath(data, { visibleRange: { start, end }, width }, height),
    [data, start, end, width, height],
  );
  const transform = [
    { translateX: convertOffsetToX(viewport, start) },
    { scaleX: (end - start) / getRangeLength(visibleRange) },
    { translateX: -PLOT_INSET },
  ];

  return (
    <View style={styles.plot}>
      <Canvas style={{ width, height }}>
        <Group
          transform={transform}
          color={color}
          style="stroke"
          strokeWidth={strokeWidth}
          strokeCap="round"
          strokeJoin="round"
        >
          {stemPath !== undefined && (
            <Path path={stemPath} color={applyOpacity(color, STEM_OPACITY)} />
          )}
          <Path path={path} />
        </Group>
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({ plot: { position: 'absolute', pointerEvents: 'none' } });
