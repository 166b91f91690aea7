import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '../theme/createStyleHook';
import { ANIMATION_DURATION_MS, RADIUS } from '../theme/tokens';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The `Touchable` around it has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: palette.placeholder },
  trackOn: { backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.whiteKey },
  thumbOn: { backgroundColor: palette.onAccent },
}));
