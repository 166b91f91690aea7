import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { formatCount } from '../../core/common/formatting';
import { UNIT_FORMATS } from '../../core/logue/createUnitFile';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { getExportedSampleName } from '../../store/hardware/getExportedSampleName';
import { ActionCard, WideButton } from './ActionCard';
import { SYNTH_DESCRIPTIONS } from './hardwareMessages';
import { OptionsButton } from './OptionsButton';

/** A share sheet takes one file, so Export steps through the checked samples. */
export function OscillatorCard({ moduleName }: { moduleName: string }): ReactNode {
  const module = useAppStore('hardware', (state) => state.module);
  const model = useAppStore('hardware', (state) => state.synthModel);
  const sampleNumbers = useAppStore('hardware', (state) => state.sampleNumbers);
  const exportedSampleNumbers = useAppStore('hardware', (state) => state.exportedSampleNumbers);
  const { dismissJob, exportOscillators } = useActions('hardware');
  const { name, minimumFirmware } = SYNTH_DESCRIPTIONS[model];
  const nextIndex = sampleNumbers.findIndex((number) => !exportedSampleNumbers.includes(number));

  const buttons = (
    <>
      <OptionsButton label={name} />
      <WideButton
        label="Export"
        variant="primary"
        disabled={nextIndex < 0}
        onPress={() => exportOscillators([sampleNumbers[nextIndex]], moduleName)}
      />
      {sampleNumbers.length > 1 && (
        <Button label="All as ZIP" onPress={() => exportOscillators(sampleNumbers, moduleName)} />
      )}
    </>
  );

  if (!module || sampleNumbers.length === 0) {
    return (
      <ActionCard status="Nothing to export" icon="checkbox-outline" buttons={buttons}>
        <AppText variant="row">Select the samples to turn into oscillators.</AppText>
      </ActionCard>
    );
  }
  if (nextIndex < 0) {
    return (
      <ActionCard
        status="Done"
        statusColor="success"
        icon="checkmark-circle-outline"
        buttons={<WideButton label="Export more" onPress={dismissJob} />}
      >
        <AppText variant="header">
          {formatCount(sampleNumbers.length, 'oscillator')} exported
        </AppText>
        <AppText variant="caption" color="textMuted">
          Middle C plays the sample at its own pitch, and Shape moves its start.
        </AppText>
      </ActionCard>
    );
  }
  return (
    <ActionCard
      status={`Oscillator ${nextIndex + 1} of ${sampleNumbers.length}`}
      statusColor="accent"
      icon="pulse"
      buttons={buttons}
    >
      <AppText variant="header">{getExportedSampleName(module, sampleNumbers[nextIndex])}</AppText>
      <AppText variant="caption" color="textMuted">
        A .{UNIT_FORMATS[model].extension} file for the {name}, firmware {minimumFirmware} or later
      </AppText>
    </ActionCard>
  );
}
