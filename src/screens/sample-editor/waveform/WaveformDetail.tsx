import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Card } from '../../../components/Card';
import { type FrameRange, RANGE_EDGES } from '../../../core/sampling/FrameRange';
import { getLoopRange } from '../../../core/sampling/sampleLoop';
import { useElementSize } from '../../../hooks/useElementSize';
import { createStyleHook } from '../../../theme/createStyleHook';
import { applyOpacity } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeProvider';
import { useSampleSelector } from '../useCurrentSample';
import { LoopHandle } from './LoopHandle';
import { Playhead } from './Playhead';
import { RangeHighlight } from './RangeHighlight';
import { SelectionCaption, SelectionEdge, SelectionHighlight } from './Selection';
import { useWaveformGesture } from './useWaveformGesture';
import { convertOffsetToX, type Viewport } from './viewport';
import { WaveformPlot } from './WaveformPlot';

type Props = {
  data: Int8Array;
  visibleRange: FrameRange;
  onVisibleRangeChange: (visibleRange: FrameRange) => void;
  onScroll: (centerOffset: number) => void;
  onPressLoopHandle: () => void;
};

/** The visible range of the sample with its loop, selection and playhead. */
export function WaveformDetail({
  data,
  visibleRange,
  onVisibleRangeChange,
  onScroll,
  onPressLoopHandle,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [{ width, height }, handleLayout] = useElementSize();
  const viewport = useMemo(() => ({ visibleRange, width }), [visibleRange, width]);
  const gesture = useWaveformGesture(viewport, onVisibleRangeChange);
  const showsLoop = useSampleSelector((sample) => sample.loopLength > 0) && width > 0;

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <View
            accessible
            role="img"
            aria-label="Waveform"
            onLayout={handleLayout}
            style={StyleSheet.absoluteFill}
          >
            {showsLoop && <LoopHighlight viewport={viewport} />}
            <View style={styles.zeroLine} />
            {width > 0 && (
              <WaveformPlot data={data} viewport={viewport} height={height} color={palette.text} />
            )}
            <SelectionHighlight viewport={viewport} />
            <Playhead getX={(offset) => convertOffsetToX(viewport, offset)} />
          </View>
          {RANGE_EDGES.map((edge) => (
            <SelectionEdge key={edge} edge={edge} data={data} viewport={viewport} />
          ))}
          <SelectionCaption />
        </View>
      </GestureDetector>
      {showsLoop &&
        RANGE_EDGES.map((edge) => (
          <LoopHandle
            key={edge}
            edge={edge}
            viewport={viewport}
            onReveal={onScroll}
            onPress={onPressLoopHandle}
          />
        ))}
    </Card>
  );
}

function LoopHighlight({ viewport }: { viewport: Viewport }): ReactNode {
  const loop = useSampleSelector(getLoopRange);
  return <RangeHighlight range={loop} viewport={viewport} color="accent" />;
}

const useStyles = createStyleHook((palette) => ({
  card: { flexGrow: 1, minHeight: 116 },
  zeroLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: applyOpacity(palette.text, 0.12),
  },
}));
