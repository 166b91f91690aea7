import type { ReactNode } from 'react';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { PromptDialog } from '../../components/overlays/PromptDialog';
import { MAX_MODULE_NAME_LENGTH } from '../../core/mod-format/Module';
import { useActions } from '../../hooks/useAppStore';
import { ShareSheet } from '../share/ShareSheet';
import { BackupsSheet } from './BackupsSheet';
import { ModuleMenu } from './ModuleMenu';
import type { ModuleOverlay } from './ModuleOverlay';

const DEVICE_DELETE_WARNING =
  'The module and its earlier versions will be removed from this device. This cannot be undone.';
const CLOUD_DELETE_WARNING =
  'The module will be removed from the cloud, and so from all your devices. This cannot be undone.';

type Props = {
  overlay: ModuleOverlay;
  onShowOverlay: (overlay: ModuleOverlay) => void;
  onClose: () => void;
};

export function ModuleOverlayHost({ overlay, onShowOverlay, onClose }: Props): ReactNode {
  const { renameModule, deleteModule } = useActions('library');
  const { entry } = overlay;

  switch (overlay.kind) {
    case 'menu':
      return <ModuleMenu entry={entry} onShowOverlay={onShowOverlay} onClose={onClose} />;
    case 'share':
      return <ShareSheet module={overlay.module} name={entry.displayName} onClose={onClose} />;
    case 'backups':
      return <BackupsSheet entry={entry} backups={overlay.backups} onClose={onClose} />;
    case 'rename':
      return (
        <PromptDialog
          icon="pencil-outline"
          title="Rename module"
          fieldLabel="Name"
          initialText={entry.displayName.slice(0, MAX_MODULE_NAME_LENGTH)}
          maxLength={MAX_MODULE_NAME_LENGTH}
          submitLabel="Rename"
          validateText={(name) => (name === '' ? 'Enter a name' : undefined)}
          onSubmit={(name) => void renameModule(entry.id, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          icon="trash-outline"
          title={`Delete “${entry.displayName}”?`}
          message={entry.cloudStatus ? CLOUD_DELETE_WARNING : DEVICE_DELETE_WARNING}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => void deleteModule(entry)}
          onClose={onClose}
        />
      );
  }
}
