import type { ReactNode } from 'react';

import { Dialog } from '../../components/overlays/Dialog';
import { ProgressDialog } from '../../components/overlays/ProgressDialog';
import { formatFileSize } from '../../core/common/formatting';
import { useActions, useAppStore } from '../../hooks/useAppStore';

const HEADING_BY_DIRECTION = {
  upload: { icon: 'cloud-upload-outline', title: 'Uploading' },
  download: { icon: 'cloud-download-outline', title: 'Downloading' },
} as const;

export function TransferDialogs(): ReactNode {
  const { cancelTransfer, resolveConflict } = useActions('retro');
  const transfer = useAppStore('retro', (state) => state.transfer);
  const conflictingName = useAppStore('retro', (state) => state.conflictingName);

  if (conflictingName !== null) {
    return (
      <Dialog
        icon="copy-outline"
        iconColor="warning"
        title={`Replace ${conflictingName}?`}
        message="This folder already has a file with that name."
        buttons={[
          { label: 'Keep existing', onPress: () => resolveConflict(false) },
          { label: 'Replace', variant: 'danger', onPress: () => resolveConflict(true) },
        ]}
        onClose={() => resolveConflict(false)}
      />
    );
  }
  if (!transfer) return null;
  return (
    <ProgressDialog
      {...HEADING_BY_DIRECTION[transfer.direction]}
      message={`${transfer.name} · ${formatFileSize(transfer.size)}`}
      progress={transfer.progress}
      onCancel={cancelTransfer}
    />
  );
}
