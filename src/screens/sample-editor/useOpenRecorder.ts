import { useAppStore } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/routes';

/** Returns a function that opens the Recorder for the current slot. */
export function useOpenRecorder(): () => void {
  const navigation = useStackNavigation();
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  return () => navigation.navigate('Recorder', { sampleNumber });
}
