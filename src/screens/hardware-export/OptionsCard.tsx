import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { OptionList } from '../../components/OptionList';
import { PromptDialog } from '../../components/overlays/PromptDialog';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { SYNTH_MODELS } from '../../core/logue/createUnitFile';
import { SAMPLER_LIMITS, SAMPLER_MODELS } from '../../core/volca/planTransfer';
import { PATTERN_SLOT_COUNT } from '../../core/volca/VolcaPattern';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { formatRange, OSCILLATOR_CAPACITY, SYNTH_DESCRIPTIONS } from './hardwareMessages';
import { LockedDuringJob } from './LockedDuringJob';

const SAMPLER_SEGMENTS = SAMPLER_MODELS.map((value) => ({ value, label: value }));
const SYNTH_SEGMENTS = SYNTH_MODELS.map((value) => ({
  value,
  label: SYNTH_DESCRIPTIONS[value].name,
}));

const FIT_OPTIONS = [
  {
    value: 'downsample',
    label: 'Downsample long samples',
    description: 'The whole sound, with less treble',
  },
  {
    value: 'truncate',
    label: 'Truncate long samples',
    description: `The first ${OSCILLATOR_CAPACITY}, without a loop`,
  },
] as const;

/** The model and the destination on the device. */
export function OptionsCard(): ReactNode {
  const isSynth = useAppStore('hardware', (state) => state.target === 'synth');
  return (
    <Card style={styles.card}>
      <LockedDuringJob>{isSynth ? <SynthOptions /> : <SamplerOptions />}</LockedDuringJob>
    </Card>
  );
}

function SynthOptions(): ReactNode {
  const model = useAppStore('hardware', (state) => state.synthModel);
  const method = useAppStore('hardware', (state) => state.fitMethod);
  const { updateOptions } = useActions('hardware');
  return (
    <>
      <SegmentedControl
        segments={SYNTH_SEGMENTS}
        value={model}
        style={styles.models}
        onChange={(synthModel) => updateOptions({ synthModel })}
      />
      <Divider />
      <OptionList
        options={FIT_OPTIONS}
        value={method}
        onChange={(fitMethod) => updateOptions({ fitMethod })}
      />
    </>
  );
}

function SamplerOptions(): ReactNode {
  const model = useAppStore('hardware', (state) => state.samplerModel);
  const pageCount = useAppStore('hardware', (state) => state.mapping?.pageCount);
  const { updateOptions } = useActions('hardware');
  return (
    <>
      <SegmentedControl
        segments={SAMPLER_SEGMENTS}
        value={model}
        style={styles.models}
        onChange={(samplerModel) => updateOptions({ samplerModel })}
      />
      <Divider />
      <TargetSlotRow lastSlot={SAMPLER_LIMITS[model].slotCount - 1} />
      {pageCount !== undefined && <PatternOptions pageCount={pageCount} />}
    </>
  );
}

function TargetSlotRow({ lastSlot }: { lastSlot: number }): ReactNode {
  const slot = useAppStore('hardware', (state) => state.firstSlot);
  const { updateOptions } = useActions('hardware');
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function validateSlot(text: string): string | undefined {
    const isValid = /^\d+$/.test(text) && Number(text) <= lastSlot;
    return isValid ? undefined : `Enter a slot from 0 to ${lastSlot}`;
  }

  return (
    <>
      <ListRow
        title="Target slot"
        subtitle={`0 to ${lastSlot}. Tap to type it`}
        controls={
          <Stepper
            label="Slot"
            value={slot}
            minimum={0}
            maximum={lastSlot}
            style={styles.stepper}
            onChange={(firstSlot) => updateOptions({ firstSlot })}
          />
        }
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <PromptDialog
          icon="hardware-chip-outline"
          title="Target slot"
          message="The first sample goes here. The rest follow."
          fieldLabel="Slot number"
          inputMode="numeric"
          initialText={String(slot)}
          submitLabel="Set"
          validateText={validateSlot}
          onSubmit={(text) => updateOptions({ firstSlot: Number(text) })}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

function PatternOptions({ pageCount }: { pageCount: number }): ReactNode {
  const patternNumber = useAppStore('hardware', (state) => state.firstPatternSlot + 1);
  const includesSamples = useAppStore('hardware', (state) => state.includesSamples);
  const { updateOptions } = useActions('hardware');
  return (
    <>
      <Divider />
      <ListRow
        title="Target pattern"
        subtitle={`Fills ${formatRange('pattern', patternNumber, pageCount)}`}
        controls={
          <Stepper
            label="From"
            value={patternNumber}
            minimum={1}
            maximum={PATTERN_SLOT_COUNT - pageCount + 1}
            style={styles.stepper}
            onChange={(value) => updateOptions({ firstPatternSlot: value - 1 })}
          />
        }
      />
      <Divider />
      <SwitchRow
        title="Send the samples too"
        subtitle={includesSamples ? 'So that the slots match' : 'Plays what the slots hold now'}
        isOn={includesSamples}
        onChange={(isOn) => updateOptions({ includesSamples: isOn })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  models: { margin: SPACING.sm },
  stepper: { width: 136 },
});
