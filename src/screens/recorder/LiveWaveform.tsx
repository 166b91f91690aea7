import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SampleThumbnail } from '../../components/SampleThumbnail';
import { EMPTY_SAMPLE } from '../../core/mod-format/Module';
import { MAX_SAMPLE_DURATION_SECONDS } from '../../core/sampling/convertPcmToSample';
import { useAppStore } from '../../hooks/useAppStore';
import type { Size } from '../../hooks/useElementSize';
import { createStyleHook } from '../../theme/createStyleHook';
import { usePalette } from '../../theme/ThemeProvider';

/** The recording in progress, over a dotted line that spans the maximum duration. */
export function LiveWaveform({ size }: { size: Size }): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const data = useAppStore('recorder', (state) => state.liveWaveform);
  const recordedSeconds = useAppStore('recorder', (state) => state.recordedSeconds);
  const recordedWidth = (size.width * recordedSeconds) / MAX_SAMPLE_DURATION_SECONDS;

  return (
    <>
      <SampleThumbnail sample={EMPTY_SAMPLE} color={palette.placeholder} {...size} />
      {recordedSeconds > 0 && (
        <View style={[styles.recordedRange, { width: recordedWidth }]}>
          <View style={size}>
            <SampleThumbnail sample={{ data }} color={palette.text} {...size} />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  recordedRange: {
    position: 'absolute',
    overflow: 'hidden',
    borderRightWidth: 2,
    borderColor: palette.danger,
    backgroundColor: palette.surface,
  },
}));
