import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StateMessage } from '../../components/StateMessage';
import { TabScreen } from '../../components/TabScreen';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { EmptyLibrary } from './EmptyLibrary';
import { ModuleBrowser } from './ModuleBrowser';
import { NewModuleSheet } from './NewModuleSheet';

export function LibraryScreen(): ReactNode {
  const ImportButton = useLayout().isNarrow ? IconButton : Button;
  const loadStatus = useAppStore('library', (library) => library.loadStatus);
  const hasEntries = useAppStore('library', (library) => library.entries.length > 0);
  const { refreshLibrary, importPickedFiles } = useActions('library');
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const openNewSheet = (): void => setIsNewSheetOpen(true);

  useFocusEffect(useCallback(() => void refreshLibrary(), [refreshLibrary]));

  const actions = hasEntries && (
    <>
      <ImportButton label="Import" icon="download-outline" onPress={importPickedFiles} />
      <Button label="New" icon="add" variant="primary" onPress={openNewSheet} />
    </>
  );

  return (
    <TabScreen title="Library" actions={actions}>
      {loadStatus === 'loading' && (
        <StateMessage
          icon="library-outline"
          title="Opening your Library"
          message="Reading your modules."
          isLoading
        />
      )}
      {loadStatus === 'failed' && (
        <StateMessage
          icon="alert-circle-outline"
          iconColor="warning"
          title="The Library could not be read"
          message="The storage of this device did not respond. Your modules have not been changed."
        >
          <Button label="Retry" icon="refresh" variant="primary" onPress={refreshLibrary} />
        </StateMessage>
      )}
      {loadStatus === 'ready' &&
        (hasEntries ? <ModuleBrowser /> : <EmptyLibrary onNew={openNewSheet} />)}
      {isNewSheetOpen && <NewModuleSheet onClose={() => setIsNewSheetOpen(false)} />}
    </TabScreen>
  );
}
