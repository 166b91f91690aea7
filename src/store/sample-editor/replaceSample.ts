import type { Sample } from '../../core/mod-format/Module';
import type { DocumentStore } from '../document/createDocumentStore';
import type { Toast, ToastStore } from '../toast/createToastStore';
import { SAMPLE_TOASTS } from './sampleMessages';

export type Replacement = { sample: Sample; isTruncated?: boolean };

/** Commits a sample and shows `message`, or the truncation warning, in a toast with Undo. */
export function replaceSample(
  { document, toast }: { document: DocumentStore; toast: ToastStore },
  sampleNumber: number,
  { sample, isTruncated }: Replacement,
  message: string,
): void {
  const { commitSample, undoSampleEdit } = document.getState();
  // A copy is a history step even when the slot already holds `sample`, so Undo has its own step.
  commitSample(sampleNumber, { ...sample });
  const { samples } = document.getState().module;
  const isLatestEdit = (): boolean => document.getState().module.samples === samples;

  function undoReplacement(): void {
    if (isLatestEdit()) undoSampleEdit();
  }

  const undoToast: Toast = {
    ...(isTruncated ? SAMPLE_TOASTS.truncated : { kind: 'success', message }),
    action: { label: 'Undo', onPress: undoReplacement },
  };
  toast.getState().showToast(undoToast);

  // After another change, Undo would revert that change instead.
  const unsubscribe = document.subscribe(() => {
    if (isLatestEdit()) return;
    unsubscribe();
    if (toast.getState().currentToast === undoToast) toast.getState().dismissToast();
  });
}
