import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../../components/Card';
import { formatInteger } from '../../../core/common/formatting';
import { type FrameRange, getRangeLength } from '../../../core/sampling/FrameRange';
import { useElementSize } from '../../../hooks/useElementSize';
import { usePalette } from '../../../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createHorizontalPan, createTap } from './gestures';
import { RangeHighlight } from './RangeHighlight';
import { convertXToOffset } from './viewport';
import { WaveformPlot } from './WaveformPlot';

type Props = {
  data: Int8Array;
  visibleRange: FrameRange;
  /** Receives the touched offset, which should become the center of the visible range. */
  onScroll: (offset: number) => void;
};

/** The whole sample, with the visible range marked while the editor is zoomed in. */
export function WaveformOverview({ data, visibleRange, onScroll }: Props): ReactNode {
  const palette = usePalette();
  const [{ width, height }, handleLayout] = useElementSize();
  const viewport = useMemo(
    () => ({ visibleRange: { start: 0, end: data.length }, width }),
    [data.length, width],
  );
  const scrollToX = (x: number): void => onScroll(convertXToOffset(viewport, x));
  const pan = createHorizontalPan('overview-pan').onUpdate(({ x }) => scrollToX(x));
  const [start, end] = [visibleRange.start, visibleRange.end].map(Math.round).map(formatInteger);

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={Gesture.Race(pan, createTap('overview-tap', scrollToX))}>
        <View
          accessible
          role="img"
          aria-label={`Overview, showing bytes ${start} to ${end}`}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        >
          {width > 0 && (
            <WaveformPlot
              data={data}
              viewport={viewport}
              height={height}
              color={palette.textMuted}
            />
          )}
          {getRangeLength(visibleRange) < data.length && (
            <RangeHighlight range={visibleRange} viewport={viewport} color="text" />
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, height: TOUCH_TARGET_SIZE, borderRadius: RADIUS.tool },
});
