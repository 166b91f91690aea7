import type { ReactNode } from 'react';

import { DisclosureRow } from '../../components/DisclosureRow';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useActions, useAppStore } from '../../hooks/useAppStore';

export function StorageSettings(): ReactNode {
  const cloudSync = useAppStore('settings', (settings) => settings.cloudSync);
  const backupEnabled = useAppStore('settings', (settings) => settings.backupEnabled);
  const directory = useAppStore('library', (library) => library.cloudDirectory);
  const isCloudReachable = useAppStore('library', (library) => library.isCloudReachable);
  const { updateSettings } = useActions('settings');
  const { enableCloudSync, pickCloudDirectory } = useActions('library');
  const isSyncing = cloudSync && directory !== null;

  return (
    <RowGroup title="Storage">
      <SwitchRow
        icon="cloud-outline"
        title="Cloud sync"
        subtitle="List and save modules in a cloud folder"
        isOn={isSyncing}
        onChange={(isOn) => (isOn ? enableCloudSync() : updateSettings({ cloudSync: false }))}
      />
      {isSyncing && (
        <DisclosureRow
          icon="folder-outline"
          title="Cloud folder"
          subtitle={isCloudReachable ? 'Holds cloud modules' : 'Offline, or needs choosing again'}
          subtitleColor={isCloudReachable ? 'textMuted' : 'warning'}
          value={directory.name}
          onPress={pickCloudDirectory}
        />
      )}
      <SwitchRow
        icon="time-outline"
        title="Backup"
        subtitle="Keep earlier versions of each module"
        isOn={backupEnabled}
        onChange={(isOn) => updateSettings({ backupEnabled: isOn })}
      />
    </RowGroup>
  );
}
