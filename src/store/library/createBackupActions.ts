import { parseModule } from '../../core/mod-format/parseModule';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { finishScheduledSave, type LibraryContext, runModuleAction } from './LibraryContext';
import type { BackupActions } from './LibraryState';
import { loadModuleForEditing } from './loadModuleForEditing';

export function createBackupActions(context: LibraryContext): BackupActions {
  const { repository, document, playback, toast, refresher } = context;

  /** Does not parse a stored file, so that a damaged one can be replaced. */
  async function readCurrentBytes(moduleId: string): Promise<Uint8Array> {
    if (moduleId === document.getState().moduleId) {
      return serializeModule(await loadModuleForEditing(context, moduleId));
    }
    const bytes = await repository.readModule(moduleId);
    await repository.setBaseContent(moduleId, bytes);
    return bytes;
  }

  function restoreBackup(moduleId: string, backupNumber: number): Promise<void> {
    return runModuleAction(context, { moduleId, failureMessage: 'Could not restore' }, async () => {
      const bytes = await repository.backups.readBackup(moduleId, backupNumber);
      const restoredModule = parseModule(bytes);
      await finishScheduledSave(context);
      // The replaced version, with any unsaved edits, is kept even while backups are off.
      const replacedBytes = await readCurrentBytes(moduleId);
      const replacedNumber = await repository.backups.addBackup(moduleId, replacedBytes);
      await repository.writeModule(moduleId, bytes);

      if (moduleId === playback.getState().moduleId) playback.getState().stopPlayback();
      if (moduleId === document.getState().moduleId) {
        document.getState().openDocument(moduleId, restoredModule);
      }
      toast.getState().showToast({
        kind: 'success',
        message: 'Version restored',
        action: { label: 'Undo', onPress: () => void restoreBackup(moduleId, replacedNumber) },
      });
      await refresher.refreshAfterWrite();
    });
  }

  return {
    restoreBackup,
    listBackups: (moduleId) =>
      runModuleAction(context, { moduleId }, () => repository.backups.listBackups(moduleId)),
  };
}
