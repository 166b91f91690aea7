import { findFreeSlot } from '../../../core/sampling/findFreeSlot';
import { useStores } from '../../../hooks/useAppStore';
import { useStackNavigation } from '../../../navigation/routes';

/** Returns a function that opens the Recorder. It replaces a sample only if no slot is free. */
export function useRecordNewSample(): () => void {
  const navigation = useStackNavigation();
  const { document, editor } = useStores();
  return function recordNewSample() {
    const { module } = document.getState();
    const currentNumber = editor.getState().sampleNumber;
    const isCurrentEmpty = module.samples[currentNumber - 1].data.length === 0;
    const sampleNumber = isCurrentEmpty ? currentNumber : (findFreeSlot(module) ?? currentNumber);
    navigation.navigate('Recorder', { sampleNumber });
  };
}
