import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { ListOptions } from './LibraryToolbar';

type Props = { options: ListOptions; onShowAll: () => void };

/** Explains why a search or filter leaves the list empty. */
export function NoMatchesMessage({ options, onShowAll }: Props): ReactNode {
  const cloudSync = useAppStore('settings', (settings) => settings.cloudSync);
  const hasDirectory = useAppStore('library', (library) => library.cloudDirectory !== null);
  const isCloudReachable = useAppStore('library', (library) => library.isCloudReachable);
  const { enableCloudSync, refreshLibrary } = useActions('library');
  const showAllButton = <Button label="Show all modules" onPress={onShowAll} />;

  if (options.query.trim() !== '') {
    const message = `No name, file name or sample name contains “${options.query.trim()}”.`;
    return (
      <StateMessage icon="search" title="No matches" message={message}>
        {showAllButton}
      </StateMessage>
    );
  }
  if (options.location === 'device') {
    const message = 'All your modules are in the cloud.';
    return (
      <StateMessage icon="tablet-portrait-outline" title="Nothing on this device" message={message}>
        {showAllButton}
      </StateMessage>
    );
  }
  if (!cloudSync || !hasDirectory) {
    const message = 'Keep modules in a cloud folder to work on them on all your devices.';
    return (
      <StateMessage icon="cloud-outline" title="Cloud sync is off" message={message}>
        <Button label="Turn on cloud sync" variant="primary" onPress={enableCloudSync} />
        {showAllButton}
      </StateMessage>
    );
  }
  if (!isCloudReachable) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        iconColor="warning"
        title="The cloud is out of reach"
        message="Check your connection, or choose the folder again in Settings."
      >
        <Button label="Retry" icon="refresh" variant="primary" onPress={refreshLibrary} />
        {showAllButton}
      </StateMessage>
    );
  }
  const message = 'Open a module’s menu and choose “Move to cloud”.';
  return (
    <StateMessage icon="cloud-outline" title="Nothing in the cloud yet" message={message}>
      {showAllButton}
    </StateMessage>
  );
}
