import type { ReactNode } from 'react';

import { SwitchRow } from '../../components/SwitchRow';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';

const SUBTITLE_BY_PLATFORM = {
  ios: 'Lists Rowtone as a source in Inter-App Audio hosts',
  android: 'Lets recording apps capture what Rowtone plays',
};

export function InterAppSettings(): ReactNode {
  const { system } = useServices();
  const isEnabled = useAppStore('settings', (settings) => settings.interAppEnabled);
  const { updateSettings } = useActions('settings');
  return (
    <SwitchRow
      icon="swap-horizontal-outline"
      title="Inter-app audio"
      subtitle={SUBTITLE_BY_PLATFORM[system.platform]}
      isOn={isEnabled}
      onChange={(interAppEnabled) => updateSettings({ interAppEnabled })}
    />
  );
}
