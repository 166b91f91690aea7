import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS } from '../../../theme/tokens';
import type { GridMetrics } from './gridMetrics';

const HEIGHT = 3;

type Props = { metrics: GridMetrics; scrollX: SharedValue<number> };

/** A bar under the channel headers that shows which part of the channels is visible. */
export function ChannelScrollIndicator({ metrics, scrollX }: Props): ReactNode {
  const styles = useStyles();
  const trackWidth = metrics.width - metrics.gutterWidth;
  const visibleFraction = trackWidth / (trackWidth + metrics.maxScrollX);
  const thumbOffset = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() * visibleFraction }],
  }));
  return (
    <View
      style={[styles.track, { left: metrics.gutterWidth, top: metrics.headerHeight - HEIGHT + 1 }]}
    >
      <Animated.View style={[styles.thumb, { width: trackWidth * visibleFraction }, thumbOffset]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { position: 'absolute', right: 0, backgroundColor: palette.border, pointerEvents: 'none' },
  thumb: { height: HEIGHT, borderRadius: RADIUS.pill, backgroundColor: palette.textMuted },
}));
