import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { RemoteFile } from '../../services/retro/RemoteFile';
import { getBaseName } from '../../services/retro/remotePaths';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { DriveBadge } from './DriveBadge';
import { describeFile, FILE_TYPE_STYLES } from './fileTypeStyles';
import { type FileCommand, useFileCommands } from './useFileCommands';

const ICON_SIZE = 44;

const VOLUME_DESCRIPTIONS = [
  { pattern: /^\/usb/i, text: 'USB drive' },
  { pattern: /^\/sd/i, text: 'SD card' },
  { pattern: /^\/flash/i, text: 'Built-in storage, holds the ROMs' },
  { pattern: /^\/temp/i, text: 'RAM disk, emptied at power-off' },
];

type Props = { file: RemoteFile; onOpenMenu: (file: RemoteFile) => void };

export function FileRow({ file, onOpenMenu }: Props): ReactNode {
  const palette = usePalette();
  const { openDirectory } = useActions('retro');
  const isBusy = useAppStore('retro', (state) => state.busyPaths.includes(file.path));
  const { mountedDrives } = useFileCommands(file);
  const { icon, color } = FILE_TYPE_STYLES[file.type];
  const name = getBaseName(file.path);
  const openMenu = (): void => onOpenMenu(file);

  return (
    <ListRow
      aria-label={[name, ...mountedDrives.map((drive) => `in drive ${drive}`)].join(', ')}
      leading={<IconTile icon={icon} color={color} size={ICON_SIZE} />}
      title={name}
      titleAccessory={mountedDrives.map((drive) => (
        <DriveBadge key={drive} drive={drive} hasDisk size="small" />
      ))}
      subtitle={describeFile(file)}
      trailing={isBusy && <ActivityIndicator color={palette.accent} />}
      controls={
        <>
          <CommandButtons file={file} onOpenMenu={onOpenMenu} />
          <IconButton
            icon="ellipsis-vertical"
            label={`More for ${name}`}
            variant="plain"
            iconColor="textMuted"
            onPress={openMenu}
          />
        </>
      }
      style={styles.row}
      onPress={file.type === 'directory' ? () => openDirectory(file.path) : openMenu}
      onLongPress={openMenu}
    />
  );
}

/** A row of the root directory. A volume cannot be deleted, so it has no menu. */
export function VolumeRow({ file: { path } }: Pick<Props, 'file'>): ReactNode {
  const { openDirectory } = useActions('retro');
  return (
    <ListRow
      leading={<IconTile icon="server" color="textMuted" size={ICON_SIZE} />}
      title={getBaseName(path)}
      subtitle={VOLUME_DESCRIPTIONS.find(({ pattern }) => pattern.test(path))?.text ?? 'Storage'}
      trailing={<Icon name="chevron-forward" size={16} color="textMuted" />}
      style={styles.row}
      onPress={() => openDirectory(path)}
    />
  );
}

function CommandButtons({ file, onOpenMenu }: Props): ReactNode {
  const { isNarrow } = useLayout();
  const { commands, mountedDrives, isRemoteControlOff } = useFileCommands(file);
  const name = getBaseName(file.path);
  if (commands.length === 0) return null;

  // One icon leaves room for the name. For a disk image it opens the menu, which has both drives.
  if (isNarrow) {
    const { label, icon, onPress }: FileCommand =
      file.type === 'disk'
        ? { label: 'Mount', icon: 'log-in-outline', onPress: () => onOpenMenu(file) }
        : commands[0];
    return (
      <IconButton
        icon={icon}
        label={`${label} ${name}`}
        shape="tool"
        disabled={isRemoteControlOff}
        onPress={onPress}
      />
    );
  }

  return commands.map(({ label, icon, drive, onPress }) => (
    <Button
      key={label}
      label={label}
      aria-label={`${label} ${name}`}
      icon={drive ? undefined : icon}
      shape="tool"
      variant={drive && mountedDrives.includes(drive) ? 'tinted' : 'secondary'}
      disabled={isRemoteControlOff}
      style={styles.command}
      onPress={onPress}
    />
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: 72 },
  command: { marginLeft: SPACING.xs },
});
