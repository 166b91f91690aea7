import type { ReactNode } from 'react';

import { ProgressDialog } from '../../components/overlays/ProgressDialog';
import { useActions, useAppStore } from '../../hooks/useAppStore';

/** Shows the running export above whichever screen started it. */
export function ExportHost(): ReactNode {
  const activeExport = useAppStore('audioExport', (state) => state.activeExport);
  const { cancelExport } = useActions('audioExport');
  if (!activeExport) return null;
  return (
    <ProgressDialog
      icon="pulse"
      title="Exporting"
      message={activeExport.fileName}
      progress={activeExport.progress}
      onCancel={cancelExport}
    />
  );
}
