import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { formatFileSize } from '../../core/common/formatting';
import { BASE_SAMPLE_RATE } from '../../core/mod-format/notes';
import { MAX_SAMPLE_DURATION_SECONDS } from '../../core/sampling/convertPcmToSample';
import { useAppStore } from '../../hooks/useAppStore';
import { useElementSize } from '../../hooks/useElementSize';
import { SILENCE_MESSAGES } from '../../store/recorder/recorderMessages';
import {
  getRecordingSample,
  type RecorderPhase,
  type RecorderSource,
} from '../../store/recorder/RecorderState';
import { SPACING } from '../../theme/tokens';
import { LiveWaveform } from './LiveWaveform';
import { ReviewWaveform } from './ReviewWaveform';

/** Below this card height, the status takes one line to leave room for the waveform. */
const STACKED_STATUS_MIN_HEIGHT = 270;
const THIN_SPACE = '\u2009';

type BadgeProps = ComponentProps<typeof Badge>;

const BADGE_BY_PHASE: Record<RecorderPhase, BadgeProps> = {
  idle: { label: 'Ready' },
  silent: { label: 'Nothing was heard', icon: 'volume-mute', color: 'warning' },
  armed: { label: 'Waiting for sound', icon: 'flash', color: 'warning' },
  recording: { label: 'Recording', icon: 'radio-button-on', color: 'danger' },
  converting: { label: 'Preparing', icon: 'hourglass-outline' },
  review: { label: 'Recorded', icon: 'checkmark', color: 'success' },
};

const CLIPPED_BADGE: BadgeProps = {
  label: 'Too loud in places',
  icon: 'warning',
  color: 'warning',
};

export function RecordingDisplay({ source }: { source: RecorderSource }): ReactNode {
  const phase = useAppStore('recorder', (state) => state.phase);
  const recording = useAppStore('recorder', (state) => state.recording);
  const recordedSeconds = useAppStore('recorder', (state) => state.recordedSeconds);
  const [cardSize, handleCardLayout] = useElementSize();
  const [waveformSize, handleWaveformLayout] = useElementSize();
  const isStacked = cardSize.height >= STACKED_STATUS_MIN_HEIGHT;
  const sample = recording && getRecordingSample(recording);
  const durationSeconds = sample ? sample.data.length / BASE_SAMPLE_RATE : recordedSeconds;

  return (
    <Card isPadded onLayout={handleCardLayout} style={styles.card}>
      <View style={isStacked ? styles.stackedStatus : styles.inlineStatus}>
        <View aria-live="polite">
          <Badge {...(recording?.isClipped ? CLIPPED_BADGE : BADGE_BY_PHASE[phase])} />
        </View>
        <View style={isStacked ? styles.stackedDuration : styles.inlineDuration}>
          <AppText variant={isStacked ? 'monoDisplay' : 'monoValue'} isCompact>
            {`${durationSeconds.toFixed(1)}${THIN_SPACE}s`}
          </AppText>
          <AppText variant={isStacked ? 'body' : 'caption'} color="textMuted" isCompact>
            {sample
              ? `${formatFileSize(sample.data.length)} · 8-bit mono`
              : `of ${MAX_SAMPLE_DURATION_SECONDS.toFixed(1)} s maximum`}
          </AppText>
        </View>
      </View>
      <View
        onLayout={handleWaveformLayout}
        style={[styles.waveform, isStacked && styles.spacedWaveform]}
      >
        {phase === 'silent' ? (
          <AppText isCentered>{SILENCE_MESSAGES[source.kind]}</AppText>
        ) : (
          <View style={StyleSheet.absoluteFill}>
            {sample ? (
              <ReviewWaveform sample={sample} size={waveformSize} />
            ) : (
              <LiveWaveform size={waveformSize} />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  stackedStatus: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.md },
  inlineStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stackedDuration: { alignItems: 'center', gap: SPACING.xs },
  inlineDuration: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  waveform: { flexGrow: 1, minHeight: 36, maxHeight: 340, justifyContent: 'center' },
  spacedWaveform: { marginVertical: SPACING.md },
});
