import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ModuleCover } from '../../components/ModuleCover';
import { Sheet } from '../../components/overlays/Sheet';
import { StateMessage } from '../../components/StateMessage';
import { formatFileSize } from '../../core/common/formatting';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { type Backup, ORIGINAL_BACKUP_NUMBER } from '../../services/storage/ModuleBackups';
import { formatDay } from './formatEntry';

type Props = { entry: LibraryEntry; backups: readonly Backup[]; onClose: () => void };

export function BackupsSheet({ entry, backups, onClose }: Props): ReactNode {
  const { restoreBackup } = useActions('library');

  function restoreAndClose({ backupNumber }: Backup): void {
    onClose();
    void restoreBackup(entry.id, backupNumber);
  }

  return (
    <Sheet
      title="Earlier versions"
      subtitle={entry.displayName}
      leading={<ModuleCover cover={entry.summary?.cover} />}
      contentLayout="rows"
      onClose={onClose}
    >
      {backups.length === 0 && <NoBackupsMessage />}
      {backups.map((backup) => (
        <BackupRow key={backup.backupNumber} backup={backup} onRestore={restoreAndClose} />
      ))}
    </Sheet>
  );
}

type RowProps = { backup: Backup; onRestore: (backup: Backup) => void };

function BackupRow({ backup, onRestore }: RowProps): ReactNode {
  const isOriginal = backup.backupNumber === ORIGINAL_BACKUP_NUMBER;
  const time = `${formatDay(backup.createdAtMs)}, ${format(backup.createdAtMs, 'HH:mm')}`;
  const size = formatFileSize(backup.size);
  const title = isOriginal ? 'Original import' : time;
  return (
    <ListRow
      icon={isOriginal ? 'download-outline' : 'time-outline'}
      title={title}
      subtitle={isOriginal ? `${time} · ${size}` : size}
      trailing={
        <Button label="Restore" aria-label={`Restore ${title}`} onPress={() => onRestore(backup)} />
      }
    />
  );
}

function NoBackupsMessage(): ReactNode {
  const backupEnabled = useAppStore('settings', (settings) => settings.backupEnabled);
  const { updateSettings } = useActions('settings');
  return (
    <StateMessage
      icon="time-outline"
      title={backupEnabled ? 'No earlier versions yet' : 'Backup is off'}
      message="With Backup on, a version is kept when you start editing, and then every 5 minutes."
    >
      {!backupEnabled && (
        <Button
          label="Turn on Backup"
          variant="primary"
          onPress={() => updateSettings({ backupEnabled: true })}
        />
      )}
    </StateMessage>
  );
}
