import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { StateMessage } from '../../components/StateMessage';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { RemoteFile } from '../../services/retro/RemoteFile';
import { ROOT_PATH } from '../../services/retro/remotePaths';
import { DeleteFileDialog, FileMenu } from './FileMenu';
import { FileRow, VolumeRow } from './FileRow';

/** The content of the current directory, or its loading, error or empty state. */
export function FileList({ onUpload }: { onUpload: () => void }): ReactNode {
  const { refreshDevice } = useActions('retro');
  const currentPath = useAppStore('retro', (state) => state.currentPath);
  const files = useAppStore('retro', (state) => state.listings[state.currentPath]);
  const listingError = useAppStore('retro', (state) => state.listingError);
  const [menuFile, setMenuFile] = useState<RemoteFile | null>(null);
  const [fileToDelete, setFileToDelete] = useState<RemoteFile | null>(null);

  if (listingError !== null) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        iconColor="danger"
        title="Couldn’t open this folder"
        message={listingError}
      >
        <Button label="Retry" icon="refresh" variant="primary" onPress={refreshDevice} />
      </StateMessage>
    );
  }
  if (!files) {
    return (
      <StateMessage
        icon="folder-open-outline"
        title="Opening folder"
        message="Reading its files from the C64."
        isLoading
      />
    );
  }
  if (files.length === 0) {
    return (
      <StateMessage
        icon="folder-open-outline"
        title="This folder is empty"
        message="Upload a module, SID tune, program, cartridge or disk image."
      >
        <Button
          label="Upload here"
          icon="cloud-upload-outline"
          variant="primary"
          onPress={onUpload}
        />
      </StateMessage>
    );
  }

  const Row = currentPath === ROOT_PATH ? VolumeRow : FileRow;
  return (
    <>
      <FlashList
        key={currentPath}
        data={files}
        keyExtractor={(file) => file.path}
        renderItem={({ item }) => <Row file={item} onOpenMenu={setMenuFile} />}
        ItemSeparatorComponent={Divider}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {menuFile && (
        <FileMenu
          file={menuFile}
          onDelete={() => setFileToDelete(menuFile)}
          onClose={() => setMenuFile(null)}
        />
      )}
      {fileToDelete && (
        <DeleteFileDialog file={fileToDelete} onClose={() => setFileToDelete(null)} />
      )}
    </>
  );
}
