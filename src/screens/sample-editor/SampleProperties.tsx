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
import { MAX_FINETUNE, MAX_VOLUME, MIN_FINETUNE, type Sample } from '../../core/mod-format/Module';
import { useActions } from '../../hooks/useAppStore';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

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

type Props = { sample: Sample; isCompact: boolean; style: StyleProp<ViewStyle> };

export function SampleProperties({ sample, isCompact, style }: Props): ReactNode {
  const { setSampleField, setLoopEnabled, findLoop } = useActions('sampleEditor');
  const mergeKey = useRef(Symbol('slide'));
  const isLooped = sample.loopLength > 0;

  function startUndoStep(): void {
    mergeKey.current = Symbol('slide');
  }

  return (
    <Card style={[isCompact ? styles.compactCard : styles.regularCard, style]}>
      <HorizontalStack gap={SPACING.xxl} style={!isCompact && styles.fill}>
        {SLIDERS.map(({ field, ...sliderProps }) => (
          <SliderField
            key={field}
            value={sample[field]}
            onSlidingStart={startUndoStep}
            onChange={(value) => setSampleField(field, value, mergeKey.current)}
            style={styles.fill}
            {...sliderProps}
          />
        ))}
      </HorizontalStack>
      <HorizontalStack gap={SPACING.md}>
        <Touchable
          role="switch"
          aria-label="Loop"
          aria-checked={isLooped}
          onPress={() => setLoopEnabled(!isLooped)}
          style={styles.loopSwitch}
        >
          <View style={styles.loopLabel}>
            <AppText variant="row" isCompact>
              Loop
            </AppText>
            <AppText variant="caption" color="textMuted" isCompact>
              {isLooped ? formatCount(sample.loopLength, 'byte') : 'Plays once'}
            </AppText>
          </View>
          <SwitchIndicator isOn={isLooped} />
        </Touchable>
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
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  loopLabel: { flexGrow: 1, minWidth: 80 },
});
