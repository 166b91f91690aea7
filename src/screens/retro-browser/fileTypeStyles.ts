import type { IconName } from '../../components/Icon';
import { formatFileSize } from '../../core/common/formatting';
import type { RemoteFile, RemoteFileType } from '../../services/retro/RemoteFile';
import type { ColorName } from '../../theme/palettes';

type FileTypeStyle = { label: string; icon: IconName; color: ColorName };

export const FILE_TYPE_STYLES: Record<RemoteFileType, FileTypeStyle> = {
  directory: { label: 'Folder', icon: 'folder', color: 'textMuted' },
  mod: { label: 'Module', icon: 'musical-notes', color: 'accent' },
  sid: { label: 'SID tune', icon: 'pulse', color: 'sequenceEffect' },
  prg: { label: 'Program', icon: 'terminal', color: 'volumeEffect' },
  crt: { label: 'Cartridge', icon: 'hardware-chip', color: 'otherEffect' },
  disk: { label: 'Disk image', icon: 'save', color: 'sampleNumber' },
  other: { label: 'File', icon: 'document', color: 'textMuted' },
};

export function describeFile({ type, size }: RemoteFile): string {
  const { label } = FILE_TYPE_STYLES[type];
  return type === 'directory' ? label : `${label} · ${formatFileSize(size)}`;
}
