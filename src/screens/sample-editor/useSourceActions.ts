import type { SheetAction } from '../../components/overlays/ActionSheet';
import { useActions } from '../../hooks/useAppStore';
import type { OpenSheet } from './sheets/SampleSheetName';
import { useOpenRecorder } from './useOpenRecorder';

/** The ways to fill the current slot. */
export function useSourceActions(onOpenSheet: OpenSheet): SheetAction[] {
  const { importFile, pasteFromAudioClipboard } = useActions('sampleEditor');
  const openRecorder = useOpenRecorder();
  return [
    {
      label: 'Record',
      icon: 'mic-outline',
      description: 'From the microphone or another app',
      onPress: openRecorder,
    },
    {
      label: 'Import file',
      icon: 'download-outline',
      description: 'WAV, AIFF, IFF, MP3, M4A, FLAC or CAF',
      onPress: () => void importFile(),
    },
    {
      label: 'Paste from audio clipboard',
      icon: 'clipboard-outline',
      description: 'A sound copied in another app',
      onPress: () => void pasteFromAudioClipboard(),
    },
    {
      label: 'Starter sounds',
      icon: 'sparkles-outline',
      description: 'Drums, basses, leads and pads',
      onPress: () => onOpenSheet('presets'),
    },
    {
      label: 'From another module',
      icon: 'albums-outline',
      description: 'Any sample in your Library',
      onPress: () => onOpenSheet('modules'),
    },
  ];
}
