import { useActions } from '../../../hooks/useAppStore';
import type { Tool } from './Tool';

/** The tools that a wide toolbar shows, and that the menu offers at every size. */
export function useMainTools(): Tool[] {
  const { selectRange, pasteClipboard, insertRow, enterNoteOff } = useActions('editor');
  return [
    { label: 'Select', icon: 'scan-outline', onPress: () => selectRange('rows') },
    { label: 'Paste', icon: 'clipboard-outline', onPress: pasteClipboard },
    { label: 'Note off', icon: 'volume-mute-outline', onPress: enterNoteOff },
    { label: 'Insert row', icon: 'return-down-forward-outline', onPress: () => insertRow('track') },
  ];
}
