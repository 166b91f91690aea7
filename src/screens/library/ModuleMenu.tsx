import type { ReactNode } from 'react';

import { ModuleCover } from '../../components/ModuleCover';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useIsModulePlaying } from '../../hooks/useIsModulePlaying';
import { usePlayOnC64 } from '../retro-browser/usePlayOnC64';
import { formatEntryDetails, getEntryWarning } from './formatEntry';
import type { ModuleOverlay } from './ModuleOverlay';

type Props = {
  entry: LibraryEntry;
  onShowOverlay: (overlay: ModuleOverlay) => void;
  onClose: () => void;
};

export function ModuleMenu({ entry, onShowOverlay, onClose }: Props): ReactNode {
  const library = useActions('library');
  const isPlaying = useIsModulePlaying(entry.id);
  const cloudSync = useAppStore('settings', (settings) => settings.cloudSync);
  const playOnC64 = usePlayOnC64();

  async function showShareSheet(): Promise<void> {
    const module = await library.loadModule(entry.id);
    if (module) onShowOverlay({ kind: 'share', entry, module });
  }

  async function showBackups(): Promise<void> {
    const backups = await library.listBackups(entry.id);
    if (backups) onShowOverlay({ kind: 'backups', entry, backups });
  }

  async function sendToC64(): Promise<void> {
    const module = await library.loadModule(entry.id);
    if (module) playOnC64(module, entry.displayName);
  }

  const actions: SheetAction[] = [
    {
      label: isPlaying ? 'Pause' : 'Play',
      icon: isPlaying ? 'pause-outline' : 'play-outline',
      onPress: () => void library.togglePlayback(entry.id),
    },
    { label: 'Play on C64', icon: 'desktop-outline', onPress: () => void sendToC64() },
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => onShowOverlay({ kind: 'rename', entry }),
    },
    {
      label: 'Duplicate',
      icon: 'copy-outline',
      onPress: () => void library.duplicateModule(entry),
    },
    { label: 'Share', icon: 'share-outline', onPress: () => void showShareSheet() },
    entry.cloudStatus
      ? {
          label: 'Move from cloud',
          icon: 'cloud-download-outline',
          onPress: () => void library.moveToDevice(entry),
        }
      : {
          label: 'Move to cloud',
          icon: 'cloud-upload-outline',
          description: cloudSync ? undefined : 'Turns on cloud sync',
          onPress: () => void library.moveToCloud(entry),
        },
    { label: 'Earlier versions', icon: 'time-outline', onPress: () => void showBackups() },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => onShowOverlay({ kind: 'delete', entry }),
    },
  ];

  const details = getEntryWarning(entry) ?? formatEntryDetails(entry);
  return (
    <ActionSheet
      title={entry.displayName}
      subtitle={entry.fileName ? `${details} · ${entry.fileName}` : details}
      leading={<ModuleCover cover={entry.summary?.cover} />}
      actions={actions}
      onClose={onClose}
    />
  );
}
