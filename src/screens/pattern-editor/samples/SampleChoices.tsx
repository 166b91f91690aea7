import { memo, type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SampleThumbnail } from '../../../components/SampleThumbnail';
import { Touchable } from '../../../components/Touchable';
import { formatTwoDigits } from '../../../core/common/formatting';
import { getSampleLabel } from '../../../core/mod-format/getSampleLabel';
import type { Sample } from '../../../core/mod-format/Module';
import { useAppStore } from '../../../hooks/useAppStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { getTint } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { useScrollToRow } from '../../module/useScrollToRow';

type Props = { onSelect: (sampleNumber: number) => void };

/** The 31 slots as one-line rows. The current sample is marked and kept in view. */
export function SampleChoices({ onSelect }: Props): ReactNode {
  const samples = useAppStore('document', ({ module }) => module.samples);
  const currentSampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const scrollRef = useRef<ScrollView>(null);
  const scrollViewProps = useScrollToRow(scrollRef, currentSampleNumber - 1, TOUCH_TARGET_SIZE);
  return (
    <ScrollView ref={scrollRef} role="radiogroup" {...scrollViewProps}>
      {samples.map((sample, index) => (
        <SampleChoice
          key={index}
          sample={sample}
          sampleNumber={index + 1}
          isChecked={index + 1 === currentSampleNumber}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

type ChoiceProps = Props & { sample: Sample; sampleNumber: number; isChecked: boolean };

const SampleChoice = memo(function SampleChoice({
  sample,
  sampleNumber,
  isChecked,
  onSelect,
}: ChoiceProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const hasData = sample.data.length > 0;
  const detailColor = isChecked ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-label={`${formatTwoDigits(sampleNumber)} ${getSampleLabel(sample)}`}
      aria-checked={isChecked}
      onPress={() => onSelect(sampleNumber)}
      style={[styles.row, isChecked && styles.checked]}
    >
      <AppText variant="monoCaption" color="textMuted" isCompact>
        {formatTwoDigits(sampleNumber)}
      </AppText>
      <AppText
        variant="tool"
        color={hasData && !isChecked ? 'text' : detailColor}
        isCompact
        style={styles.name}
      >
        {getSampleLabel(sample)}
      </AppText>
      {hasData && (
        <SampleThumbnail sample={sample} width={34} height={18} color={palette[detailColor]} />
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook((palette) => ({
  row: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  checked: { backgroundColor: getTint(palette.accent) },
  name: { flex: 1 },
}));
