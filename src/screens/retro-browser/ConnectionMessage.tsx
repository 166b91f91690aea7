import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { FAILURE_TITLES } from '../../store/retro/retroMessages';

/** Explains why the browser shows no files, and offers the recovery action. */
export function ConnectionMessage({ onOpenSetup }: { onOpenSetup: () => void }): ReactNode {
  const { system } = useServices();
  const { connectDevice } = useActions('retro');
  const device = useAppStore('retro', (state) => state.device);
  const connection = useAppStore('retro', (state) => state.connection);

  if ('detail' in connection) {
    const retryButton = { label: 'Retry', icon: 'refresh', onPress: connectDevice } as const;
    const contentByState = {
      offline: { icon: 'cloud-offline-outline', button: retryButton },
      refused: { icon: 'hand-left-outline', button: retryButton },
      'wrong-password': {
        icon: 'lock-closed-outline',
        button: { label: 'Enter password', icon: 'key-outline', onPress: onOpenSetup },
      },
      'access-denied': {
        icon: 'wifi-outline',
        button: {
          label: 'Open settings',
          icon: 'open-outline',
          onPress: () => system.openSystemSettings(),
        },
      },
    } as const;
    const { icon, button } = contentByState[connection.state];
    const title = FAILURE_TITLES[connection.state];
    return (
      <StateMessage icon={icon} iconColor="warning" title={title} message={connection.detail}>
        <Button variant="primary" {...button} />
      </StateMessage>
    );
  }

  if (device) {
    return (
      <StateMessage
        icon="desktop-outline"
        title="Connecting…"
        message={`Looking for your C64 at ${device.host}.`}
        isLoading
      />
    );
  }

  return (
    <StateMessage
      icon="desktop-outline"
      title="No C64 yet"
      message="Play modules, run programs and mount disks on an Ultimate 64 or Commodore 64 Ultimate."
    >
      <Button label="Set up device" icon="add" variant="primary" onPress={onOpenSetup} />
    </StateMessage>
  );
}
