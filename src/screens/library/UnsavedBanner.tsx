import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getDisplayName } from '../../core/library/LibraryEntry';
import { useActions, useAppStore } from '../../hooks/useAppStore';

/** Keeps a failed save visible after the user has left the editor. */
export function UnsavedBanner(): ReactNode {
  const hasSaveFailed = useAppStore('autosave', (autosave) => autosave.saveStatus === 'failed');
  const moduleName = useAppStore('document', (document) => document.module.name);
  const { saveNow } = useActions('autosave');
  if (!hasSaveFailed) return null;

  return (
    <Card>
      <ListRow
        icon="alert-circle-outline"
        title="Unsaved changes"
        titleColor="danger"
        subtitle={`Free up space to save “${getDisplayName(moduleName)}”, or share it.`}
        trailing={<Button label="Retry" onPress={() => void saveNow()} />}
      />
    </Card>
  );
}
