import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateMessage } from '../../components/StateMessage';
import { TabScreen } from '../../components/TabScreen';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../navigation/routes';
import { ExportPanes } from './ExportPanes';
import { SYNTH_DESCRIPTIONS } from './hardwareMessages';
import { LockedDuringJob } from './LockedDuringJob';
import { VolumeCheckDialog } from './VolumeCheckDialog';

export function HardwareExportScreen(): ReactNode {
  const { isNarrow } = useLayout();
  const preferredModuleId = useAppStore('hardware', (state) => state.preferredModuleId);
  const entry = useAppStore(
    'library',
    ({ entries }) => entries.find(({ id }) => id === preferredModuleId) ?? entries.at(0),
  );

  return (
    <TabScreen title="Hardware Export" actions={entry && !isNarrow && <TargetControl />}>
      {entry && isNarrow && <TargetControl />}
      {entry ? <ExportPanes entry={entry} /> : <NoModuleMessage />}
      <VolumeCheckDialog />
    </TabScreen>
  );
}

function TargetControl(): ReactNode {
  const currentTarget = useAppStore('hardware', (state) => state.target);
  const samplerModel = useAppStore('hardware', (state) => state.samplerModel);
  const synthModel = useAppStore('hardware', (state) => state.synthModel);
  const { updateOptions } = useActions('hardware');
  const segments = [
    { value: 'sampler', label: `Sampler · ${samplerModel}` },
    { value: 'synth', label: `Synth · ${SYNTH_DESCRIPTIONS[synthModel].name}` },
  ] as const;
  return (
    <LockedDuringJob>
      <SegmentedControl
        segments={segments}
        value={currentTarget}
        onChange={(target) => updateOptions({ target })}
      />
    </LockedDuringJob>
  );
}

function NoModuleMessage(): ReactNode {
  const navigation = useStackNavigation();
  const isLoading = useAppStore('library', (state) => state.loadStatus === 'loading');
  return (
    <StateMessage
      icon="hardware-chip-outline"
      title={isLoading ? 'Loading your modules' : 'Nothing to export yet'}
      message="Send a module’s samples and patterns to a volca sample, or play its samples on an NTS-1."
      isLoading={isLoading}
    >
      <Button
        label="Go to Library"
        variant="primary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
    </StateMessage>
  );
}
