import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '../../../hooks/useAnimationFrames';
import { useActions } from '../../../hooks/useAppStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { convertOffsetToX, type Viewport } from './viewport';

const HIDDEN_X = -10;

/** Follows the audible byte of a preview on every frame while it is mounted, without rendering. */
export function Playhead({ viewport }: { viewport: Viewport }): ReactNode {
  const styles = useStyles();
  const { getPreviewPlayhead } = useActions('playback');
  const x = useSharedValue(HIDDEN_X);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  useAnimationFrames(true, () => {
    const offset = getPreviewPlayhead();
    x.set(offset === null ? HIDDEN_X : convertOffsetToX(viewport, offset));
  });

  return <Animated.View testID="playhead" style={[styles.playhead, position]} />;
}

const useStyles = createStyleHook((palette) => ({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: palette.danger,
    pointerEvents: 'none',
  },
}));
