import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useActions } from '../../hooks/useAppStore';
import type { RemoteFile } from '../../services/retro/RemoteFile';
import { getBaseName } from '../../services/retro/remotePaths';
import { describeFile, FILE_TYPE_STYLES } from './fileTypeStyles';
import { useFileCommands } from './useFileCommands';

type Props = { file: RemoteFile; onClose: () => void };

export function FileMenu({ file, onClose, onDelete }: Props & { onDelete: () => void }): ReactNode {
  const { downloadFile } = useActions('retro');
  const { commands, mountedDrives, isRemoteControlOff } = useFileCommands(file);
  const { icon, color } = FILE_TYPE_STYLES[file.type];
  const isMounted = mountedDrives.length > 0;

  const actions: SheetAction[] = commands.map((command) => ({
    ...command,
    isDisabled: isRemoteControlOff,
    description: isRemoteControlOff ? 'Remote control is switched off' : undefined,
  }));
  if (file.type !== 'directory') {
    actions.push({
      label: 'Download',
      icon: 'cloud-download-outline',
      description: file.type === 'mod' ? 'Adds it to your Library' : 'Opens the share sheet',
      onPress: () => downloadFile(file),
    });
  }
  actions.push({
    label: 'Delete',
    icon: 'trash-outline',
    isDestructive: true,
    isDisabled: isMounted,
    description: isMounted ? `Eject it from drive ${mountedDrives.join(' and ')} first` : undefined,
    onPress: onDelete,
  });

  return (
    <ActionSheet
      title={getBaseName(file.path)}
      subtitle={describeFile(file)}
      leading={<IconTile icon={icon} color={color} size={48} />}
      actions={actions}
      onClose={onClose}
    />
  );
}

export function DeleteFileDialog({ file, onClose }: Props): ReactNode {
  const { deleteFile } = useActions('retro');
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={`Delete ${getBaseName(file.path)}?`}
      message={
        file.type === 'directory'
          ? 'The C64 deletes a folder only when it is empty.'
          : 'It will be removed from the C64. This can’t be undone.'
      }
      confirmLabel="Delete"
      isDestructive
      onConfirm={() => deleteFile(file.path)}
      onClose={onClose}
    />
  );
}
