import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SampleThumbnail } from '../../components/SampleThumbnail';
import type { Sample } from '../../core/mod-format/Module';
import type { Size } from '../../hooks/useElementSize';
import { createStyleHook } from '../../theme/createStyleHook';
import { getTint } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { Playhead } from '../sample-editor/waveform/Playhead';

/** The finished recording, with its loop and the playhead of a preview. */
export function ReviewWaveform({ sample, size }: { sample: Sample; size: Size }): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const byteWidth = size.width / sample.data.length;
  const loopFrame = { left: sample.loopStart * byteWidth, width: sample.loopLength * byteWidth };
  return (
    <>
      <SampleThumbnail sample={sample} color={palette.text} {...size} />
      {sample.loopLength > 0 && <View style={[styles.loop, loopFrame]} />}
      <Playhead getX={(offset) => offset * byteWidth} />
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
}));
