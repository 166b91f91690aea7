import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { hasUnkeptRecording } from '../../store/recorder/RecorderState';

type DiscardConfirmation = {
  /** Runs `action`, after asking the user if there is a recording that it would lose. */
  confirmDiscard: (action: () => void) => void;
  discardDialog: ReactNode;
};

/** Also guards every way of leaving the screen. */
export function useDiscardConfirmation(): DiscardConfirmation {
  const navigation = useNavigation();
  const { recorder } = useStores();
  const [request, setRequest] = useState<{ action: () => void } | null>(null);

  function confirmDiscard(action: () => void): void {
    // Keep leaves the screen before the next render, so the rendered state would be stale.
    if (hasUnkeptRecording(recorder.getState())) setRequest({ action });
    else action();
  }

  usePreventRemove(useAppStore('recorder', hasUnkeptRecording), ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  const discardDialog = request && (
    <ConfirmDialog
      icon="trash-outline"
      title="Discard this recording?"
      message="It has not been kept in a slot yet."
      confirmLabel="Discard"
      isDestructive
      onConfirm={request.action}
      onClose={() => setRequest(null)}
    />
  );
  return { confirmDiscard, discardDialog };
}
