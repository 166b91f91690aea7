import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '../../../hooks/useAnimationFrames';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { createStyleHook } from '../../../theme/createStyleHook';

const HIDDEN_X = -100;

type Props = { getX: (offset: number) => number };

/** Marks the audible byte while a preview plays. The parent must clip its children. */
export function Playhead({ getX }: Props): ReactNode {
  const isPreviewing = useAppStore('playback', ({ previewIds }) => previewIds.length > 0);
  return isPreviewing && <MovingPlayhead getX={getX} />;
}

/** Moves on every frame without rendering. */
function MovingPlayhead({ getX }: Props): ReactNode {
  const styles = useStyles();
  const { getPreviewPlayhead } = useActions('playback');
  const x = useSharedValue(HIDDEN_X);
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));

  useAnimationFrames(true, () => {
    const offset = getPreviewPlayhead();
    x.set(offset === null ? HIDDEN_X : getX(offset));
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
