import type { IconName } from '../../components/Icon';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { RemoteFile } from '../../services/retro/RemoteFile';
import { type Drive, DRIVES, getMountedDrives } from '../../services/retro/RetroLink';

export type FileCommand = { label: string; icon: IconName; drive?: Drive; onPress: () => void };

type FileCommands = {
  commands: FileCommand[];
  /** The drives that hold this file. */
  mountedDrives: Drive[];
  isRemoteControlOff: boolean;
};

/** Returns what the C64 can do with a file of this type. */
export function useFileCommands({ path, type }: RemoteFile): FileCommands {
  const { playFile, runFile, mountImage } = useActions('retro');
  const mountedImages = useAppStore('retro', (state) => state.mountedImages);

  function getCommands(): FileCommand[] {
    switch (type) {
      case 'mod':
      case 'sid':
        return [{ label: 'Play', icon: 'play', onPress: () => playFile(path) }];
      case 'prg':
      case 'crt':
        return [{ label: 'Run', icon: 'flash', onPress: () => runFile(path) }];
      case 'disk':
        return DRIVES.map((drive) => ({
          label: `Mount ${drive}`,
          icon: 'save-outline',
          drive,
          onPress: () => mountImage(drive, path),
        }));
      default:
        return [];
    }
  }

  return {
    commands: getCommands(),
    mountedDrives: getMountedDrives(mountedImages, path),
    isRemoteControlOff: mountedImages === null,
  };
}
