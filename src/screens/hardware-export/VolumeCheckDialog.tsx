import type { ReactNode } from 'react';

import { Dialog } from '../../components/overlays/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { MIN_VOLUME_PERCENT } from '../../store/hardware/createTransferActions';

export function VolumeCheckDialog(): ReactNode {
  const volume = useAppStore('hardware', (state) => state.lowVolume);
  const { dismissVolumeCheck, requestTransfer, startTransfer } = useActions('hardware');
  if (volume === null) return null;
  return (
    <Dialog
      icon="volume-high-outline"
      iconColor="warning"
      title="Turn the volume up"
      message={`It is at ${Math.round(volume * 100)}%. The volca needs at least ${MIN_VOLUME_PERCENT}% to read the signal. Take off any headphones first.`}
      buttons={[
        { label: 'Cancel', onPress: dismissVolumeCheck },
        { label: 'Send anyway', onPress: startTransfer },
        { label: 'Check again', variant: 'primary', onPress: requestTransfer },
      ]}
      onClose={dismissVolumeCheck}
    >
      <ProgressBar label="Output volume" progress={volume} />
    </Dialog>
  );
}
