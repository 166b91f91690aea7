import { useAppStore } from '../../../hooks/useAppStore';
import { getSelectedRange } from '../../../store/sample-editor/SampleEditorContext';
import { describeLength } from '../describeSample';
import { useCurrentSample } from '../useCurrentSample';

/** Returns the bytes that an edit would change, and a subtitle that names them. */
export function useEditTarget(): { data: Int8Array; description: string } {
  const { sample } = useCurrentSample();
  const range = useAppStore('sampleEditor', getSelectedRange);
  const data = sample.data.subarray(range?.start, range?.end);
  return {
    data,
    description: `${range ? 'Selection' : 'Whole sample'} · ${describeLength(data.length)}`,
  };
}
