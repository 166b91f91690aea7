import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/overlays/Dialog';
import { ProgressDialog } from '../../components/overlays/ProgressDialog';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { ImportResultsSheet } from './ImportResultsSheet';
import { useIncomingFiles } from './useIncomingFiles';

/** Opens the modules that other apps send, and shows every import above the current screen. */
export function ImportHost(): ReactNode {
  const progress = useAppStore('library', (library) => library.importProgress);
  const results = useAppStore('library', (library) => library.importResults);
  const { cancelImport, dismissImportResults } = useActions('library');
  useIncomingFiles();

  if (progress) {
    const { fileName, fileIndex, fileCount } = progress;
    return (
      <ProgressDialog
        icon="download-outline"
        title={fileCount > 1 ? `Importing ${fileIndex + 1} of ${fileCount}` : 'Importing'}
        message={fileName}
        progress={fileIndex / fileCount}
        onCancel={cancelImport}
      />
    );
  }
  if (results.length === 0) return null;

  const [{ fileName, error }] = results;
  if (results.length > 1 || !error) {
    return <ImportResultsSheet results={results} onClose={dismissImportResults} />;
  }
  return (
    <Dialog
      icon="document-outline"
      iconColor="warning"
      title={error.message}
      message={error.detail}
      buttons={[{ label: 'OK', variant: 'primary', onPress: dismissImportResults }]}
      onClose={dismissImportResults}
    >
      <AppText variant="monoCaption" color="textMuted" isCentered numberOfLines={3}>
        {fileName}
      </AppText>
    </Dialog>
  );
}
