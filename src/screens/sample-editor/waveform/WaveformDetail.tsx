import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { Sample } from '../../../core/mod-format/Module';
import type { FrameRange } from '../../../core/sampling/FrameRange';
import { getLoop, LOOP_EDGES } from '../../../core/sampling/sampleLoop';
import { useAppStore } from '../../../hooks/useAppStore';
import { useElementSize } from '../../../hooks/useElementSize';
import { createStyleHook } from '../../../theme/createStyleHook';
import { applyOpacity } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { describeSelection } from './describeSelection';
import { LoopHandle } from './LoopHandle';
import { Playhead } from './Playhead';
import { RangeHighlight } from './RangeHighlight';
import { useWaveformGesture } from './useWaveformGesture';
import { WaveformPlot } from './WaveformPlot';

type Props = {
  sample: Sample;
  visibleRange: FrameRange;
  onVisibleRangeChange: (visibleRange: FrameRange) => void;
  onScroll: (centerOffset: number) => void;
  onPressLoopHandle: () => void;
};

/** The visible range of the sample with its loop, selection and playhead. */
export function WaveformDetail({
  sample,
  visibleRange,
  onVisibleRangeChange,
  onScroll,
  onPressLoopHandle,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const selection = useAppStore('sampleEditor', (state) => state.selection);
  const isPreviewing = useAppStore('playback', ({ previewIds }) => previewIds.length > 0);
  const [{ width, height }, handleLayout] = useElementSize();
  const viewport = useMemo(() => ({ visibleRange, width }), [visibleRange, width]);
  const gesture = useWaveformGesture(viewport, selection, onVisibleRangeChange);
  const loop = width > 0 ? getLoop(sample) : undefined;
  const selectionText = describeSelection(selection);

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Waveform"
          accessibilityHint={selectionText}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        >
          {loop && (
            <RangeHighlight range={loop} viewport={viewport} color={palette.accent} edgeWidth={2} />
          )}
          <View style={styles.zeroLine} />
          {width > 0 && (
            <WaveformPlot
              data={sample.data}
              viewport={viewport}
              height={height}
              color={palette.text}
            />
          )}
          {selection && (
            <RangeHighlight
              range={selection}
              viewport={viewport}
              color={palette.sampleNumber}
              edgeWidth={2}
            />
          )}
          {isPreviewing && <Playhead viewport={viewport} />}
          <View style={styles.caption}>
            <AppText variant="label" color={selection ? 'sampleNumber' : 'textMuted'} isCompact>
              {selectionText}
            </AppText>
          </View>
        </View>
      </GestureDetector>
      {loop &&
        LOOP_EDGES.map((edge) => (
          <LoopHandle
            key={edge}
            edge={edge}
            loop={loop}
            viewport={viewport}
            onReveal={onScroll}
            onPress={onPressLoopHandle}
          />
        ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexGrow: 1, minHeight: 132 },
  zeroLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 1,
    backgroundColor: applyOpacity(palette.text, 0.12),
  },
  caption: {
    position: 'absolute',
    bottom: SPACING.xs,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
}));
