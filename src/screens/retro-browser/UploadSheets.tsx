import { type ReactNode, useState } from 'react';

import { ActionSheet } from '../../components/overlays/ActionSheet';
import { formatFileSize } from '../../core/common/formatting';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { ROOT_PATH } from '../../services/retro/remotePaths';
import { MAX_UPLOAD_SIZE } from '../../services/retro/retroRules';
import { ModulePickerSheet } from '../library/ModulePickerSheet';

type Props = { isMenuOpen: boolean; onCloseMenu: () => void };

/** The menu of upload sources, and the module picker that it leads to. */
export function UploadSheets({ isMenuOpen, onCloseMenu }: Props): ReactNode {
  const { uploadPickedFiles, uploadLibraryModule } = useActions('retro');
  const currentPath = useAppStore('retro', (state) => state.currentPath);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isRoot = currentPath === ROOT_PATH;
  const subtitle = isRoot ? 'First open the storage or folder to upload to' : `To ${currentPath}`;

  if (isPickerOpen) {
    return (
      <ModulePickerSheet
        title="Upload a module"
        subtitle={subtitle}
        onSelect={uploadLibraryModule}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  if (!isMenuOpen) return null;
  return (
    <ActionSheet
      title="Upload"
      subtitle={subtitle}
      actions={[
        {
          label: 'From Library',
          icon: 'library-outline',
          description: 'One of your modules',
          isDisabled: isRoot,
          onPress: () => setIsPickerOpen(true),
        },
        {
          label: 'From files',
          icon: 'folder-open-outline',
          description: `Tunes, programs and disks up to ${formatFileSize(MAX_UPLOAD_SIZE)}`,
          isDisabled: isRoot,
          onPress: uploadPickedFiles,
        },
      ]}
      onClose={onCloseMenu}
    />
  );
}
