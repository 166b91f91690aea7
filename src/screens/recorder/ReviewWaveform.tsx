import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { SampleThumbnail } from '../../components/SampleThumbnail';
import type { Sample } from '../../core/mod-format/Module';
import { useAnimationFrames } from '../../hooks/useAnimationFrames';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { Size } from '../../hooks/useElementSize';
import { createStyleHook } from '../../theme/createStyleHook';
import { getTint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';

/** The finished recording, with its loop and the playhead of a preview. */
export function ReviewWaveform({ sample, size }: { sample: Sample; size: Size }): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const isPreviewing = useAppStore('playback', (state) => state.previewIds.length > 0);
  const { getPreviewPlayhead } = useActions('playback');
  const byteWidth = size.width / sample.data.length;

  const playheadX = useSharedValue(0);
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadX.get() }] }));
  useAnimationFrames(isPreviewing, () => playheadX.set((getPreviewPlayhead() ?? 0) * byteWidth));

  const loopFrame = { left: sample.loopStart * byteWidth, width: sample.loopLength * byteWidth };
  return (
    <>
      <SampleThumbnail sample={sample} color={palette.text} {...size} />
      {sample.loopLength > 0 && <View style={[styles.loop, loopFrame]} />}
      {isPreviewing && <Animated.View style={[styles.playhead, playheadStyle]} />}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  loop: {
    position: 'absolute',
    height: '100%',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: palette.accent,
    backgroundColor: getTint(palette.accent),
  },
  playhead: { position: 'absolute', width: 2, height: '100%', backgroundColor: palette.accent },
}));
