import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOverlayOpen } from '../../components/overlays/Overlay';
import { useActions, useAppStore, useServices, useStores } from '../../hooks/useAppStore';
import { useNoteInput } from '../../hooks/useNoteInput';
import { connectKeyboard } from '../../store/keyboard/connectKeyboard';
import type { ModuleTab } from '../../store/keyboard/KeyCommand';

/**
 * Connects the hardware keyboard to the open module, and lets keyboard and MIDI notes reach the
 * pattern while it is visible. The screens above the calling screen get the note keys too.
 */
export function useModuleInput({ visibleTab }: { visibleTab: ModuleTab }): void {
  const services = useServices();
  const stores = useStores();
  const layout = useAppStore('settings', (settings) => settings.keyboardLayout);
  const { pressNote, releaseNote } = useActions('editor');
  const isOverlayOpen = useIsOverlayOpen();
  const tab = useIsFocused() ? visibleTab : null;

  useNoteInput(
    { onNoteOn: pressNote, onNoteOff: releaseNote },
    tab === 'pattern' && !isOverlayOpen,
  );

  useEffect(() => {
    if (!isOverlayOpen) return connectKeyboard({ services, stores, layout, tab });
  }, [isOverlayOpen, services, stores, layout, tab]);
}
