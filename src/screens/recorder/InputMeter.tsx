import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HorizontalStack, Spacer } from '../../components/HorizontalStack';
import { clampNumber, createRange } from '../../core/common/numbers';
import { useAppStore } from '../../hooks/useAppStore';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

const MIN_DECIBELS = -60;
const WARNING_DECIBELS = -12;
const DANGER_DECIBELS = -2;
const DECIBELS_PER_SEGMENT = 2;

/** The level above which each segment is lit. */
const SEGMENT_THRESHOLDS = createRange(-MIN_DECIBELS / DECIBELS_PER_SEGMENT).map(
  (index) => MIN_DECIBELS + index * DECIBELS_PER_SEGMENT,
);

function getSegmentColor(threshold: number, decibels: number): ColorName {
  if (decibels <= threshold) return 'surfaceRaised';
  if (threshold >= DANGER_DECIBELS) return 'danger';
  return threshold >= WARNING_DECIBELS ? 'warning' : 'success';
}

export function InputMeter(): ReactNode {
  const palette = usePalette();
  const { peakLevel, isClipping } = useAppStore('recorder', (state) => state.meterReading);
  const decibels = Math.round(clampNumber(20 * Math.log10(peakLevel), MIN_DECIBELS, 0));
  const levelText = decibels > MIN_DECIBELS ? `${decibels} dB` : 'Silent';
  const readout = isClipping ? 'Too loud' : levelText;

  return (
    <View
      accessible
      role="meter"
      aria-label="Input level"
      aria-valuemin={MIN_DECIBELS}
      aria-valuemax={0}
      aria-valuenow={decibels}
      aria-valuetext={readout}
      style={styles.meter}
    >
      <HorizontalStack>
        <AppText variant="overline" color="textMuted" isCompact>
          Input level
        </AppText>
        <Spacer />
        <AppText variant="monoCaption" color={isClipping ? 'danger' : 'textMuted'} isCompact>
          {readout}
        </AppText>
      </HorizontalStack>
      <HorizontalStack gap={3}>
        {SEGMENT_THRESHOLDS.map((threshold) => {
          const backgroundColor = palette[getSegmentColor(threshold, decibels)];
          return <View key={threshold} style={[styles.segment, { backgroundColor }]} />;
        })}
      </HorizontalStack>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  segment: { flex: 1, height: 18, borderRadius: 2 },
});
