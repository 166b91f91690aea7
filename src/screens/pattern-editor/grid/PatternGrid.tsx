import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatTwoDigits } from '../../../core/common/formatting';
import { useAppStore } from '../../../hooks/useAppStore';
import { type Size, useElementSize } from '../../../hooks/useElementSize';
import { AccessibleCursor } from './AccessibleCursor';
import { ChannelHeaders } from './ChannelHeaders';
import { ChannelScrollIndicator } from './ChannelScrollIndicator';
import { GridCanvas } from './GridCanvas';
import { computeGridMetrics, type GridMetrics } from './gridMetrics';
import { useGridGesture } from './useGridGesture';
import { useGridScroll } from './useGridScroll';

type Props = { onScrollingChange: (isScrolling: boolean) => void };

export const PatternGrid = memo(function PatternGrid({ onScrollingChange }: Props): ReactNode {
  const [size, handleLayout] = useElementSize();
  return (
    <Card style={styles.fill}>
      <View testID="pattern-grid" onLayout={handleLayout} style={styles.fill}>
        {size.width > 0 && <MeasuredGrid size={size} onScrollingChange={onScrollingChange} />}
      </View>
    </Card>
  );
});

function MeasuredGrid({ size, onScrollingChange }: Props & { size: Size }): ReactNode {
  const channelCount = useAppStore('document', ({ module }) => module.channelCount);
  const zoom = useAppStore('settings', (settings) => settings.gridZoom);
  const metrics = useMemo(
    () => computeGridMetrics(size, channelCount, zoom),
    [size, channelCount, zoom],
  );
  const scroll = useGridScroll(metrics, onScrollingChange);
  const gesture = useGridGesture(metrics, scroll);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <GridCanvas metrics={metrics} scroll={scroll} />
          <AccessibleCursor metrics={metrics} />
        </View>
      </GestureDetector>
      <PatternNumber metrics={metrics} />
      <ChannelHeaders metrics={metrics} scrollX={scroll.scrollX} />
      {metrics.maxScrollX > 0 && (
        <ChannelScrollIndicator metrics={metrics} scrollX={scroll.scrollX} />
      )}
    </>
  );
}

function PatternNumber({ metrics }: { metrics: GridMetrics }): ReactNode {
  const patternNumber = useAppStore('editor', (editor) => formatTwoDigits(editor.patternIndex));
  return (
    <View
      accessible
      aria-label={`Pattern ${patternNumber}`}
      style={[styles.corner, { width: metrics.gutterWidth, height: metrics.headerHeight }]}
    >
      <AppText variant="mono" color="accent" isCompact>
        {patternNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  corner: { alignItems: 'center', justifyContent: 'center' },
});
