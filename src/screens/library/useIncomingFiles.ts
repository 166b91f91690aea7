import { useEffect } from 'react';

import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { useStableCallback } from '../../hooks/useStableCallback';
import { hasUnkeptRecording } from '../../store/recorder/RecorderState';
import { useEditorNavigation } from './useEditorNavigation';

/** Imports the modules that other apps send, and opens the first. */
export function useIncomingFiles(): void {
  const { fileExchange } = useServices();
  const isRecordingUnkept = useAppStore('recorder', hasUnkeptRecording);
  const { importIncomingFiles, openModule } = useActions('library');
  const { showToast } = useActions('toast');
  const showEditorWhen = useEditorNavigation();

  const openImportedModule = useStableCallback(async (moduleId: string | undefined) => {
    if (moduleId === undefined) return false;
    if (!isRecordingUnkept) return openModule(moduleId);
    // Keeping the recording would overwrite a slot of the imported module.
    const detail = 'Keep or discard this recording, then open it.';
    showToast({ kind: 'info', message: 'Added to your Library', detail });
    return false;
  });

  useEffect(
    () =>
      fileExchange.addIncomingFilesListener((files) =>
        showEditorWhen(importIncomingFiles(files).then(openImportedModule)),
      ),
    [fileExchange, importIncomingFiles, openImportedModule, showEditorWhen],
  );
}
