import { type ReactNode, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HorizontalStack } from '../../components/HorizontalStack';
import { SliderField } from '../../components/SliderField';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatSigned } from '../../core/common/formatting';
import { MAX_FINETUNE, MAX_VOLUME, MIN_FINETUNE } from '../../core/mod-format/Module';
import { useActions } from '../../hooks/useAppStore';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useSampleSelector } from './useCurrentSample';

const SLIDERS = [
  { field: 'volume', label: 'Volume', minimum: 0, maximum: MAX_VOLUME },
  {
    field: 'finetune',
    label: 'Finetune',
    minimum: MIN_FINETUNE,
    maximum: MAX_FINETUNE,
    formatValue: formatSigned,
  },
] as const;

type Props = { isCompact: boolean; style: StyleProp<ViewStyle> };

export function SampleProperties({ isCompact, style }: Props): ReactNode {
  const { findLoop } = useActions('sampleEditor');
  return (
    <Card style={[isCompact ? styles.compactCard : styles.regularCard, style]}>
      <HorizontalStack gap={SPACING.xxl} style={!isCompact && styles.fill}>
        {SLIDERS.map((slider) => (
          <FieldSlider key={slider.field} {...slider} />
        ))}
      </HorizontalStack>
      <HorizontalStack gap={SPACING.md}>
        <LoopSwitch style={isCompact && styles.fill} />
        <Button
          shape="tool"
          icon="sparkles-outline"
          label="Find loop"
          onPress={() => void findLoop()}
        />
      </HorizontalStack>
    </Card>
  );
}

/** One drag is one undo step. */
function FieldSlider({ field, ...sliderProps }: (typeof SLIDERS)[number]): ReactNode {
  const value = useSampleSelector((sample) => sample[field]);
  const { setSampleField } = useActions('sampleEditor');
  const mergeKey = useRef(Symbol(field));

  function startUndoStep(): void {
    mergeKey.current = Symbol(field);
  }

  return (
    <SliderField
      value={value}
      onSlidingStart={startUndoStep}
      onChange={(newValue) => setSampleField(field, newValue, mergeKey.current)}
      style={styles.fill}
      {...sliderProps}
    />
  );
}

function LoopSwitch({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const isLooped = useSampleSelector((sample) => sample.loopLength > 0);
  const { setLoopEnabled } = useActions('sampleEditor');
  return (
    <Touchable
      role="switch"
      aria-label="Loop"
      aria-checked={isLooped}
      onPress={() => setLoopEnabled(!isLooped)}
      style={[styles.loopSwitch, style]}
    >
      <View style={styles.loopLabel}>
        <AppText variant="row" isCompact>
          Loop
        </AppText>
        <LoopLengthText />
      </View>
      <SwitchIndicator isOn={isLooped} />
    </Touchable>
  );
}

function LoopLengthText(): ReactNode {
  const loopLength = useSampleSelector((sample) => sample.loopLength);
  return (
    <AppText variant="caption" color="textMuted" isCompact>
      {loopLength > 0 ? formatCount(loopLength, 'byte') : 'Plays once'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  compactCard: {
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  regularCard: {
    flexDirection: 'row',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  fill: { flex: 1 },
  loopSwitch: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  loopLabel: { minWidth: 80 },
});
