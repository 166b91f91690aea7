import type { Sample } from '../../core/mod-format/Module';
import { useAppStore } from '../../hooks/useAppStore';

export function useCurrentSample(): { sampleNumber: number; sample: Sample } {
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const sample = useAppStore('document', ({ module }) => module.samples[sampleNumber - 1]);
  return { sampleNumber, sample };
}
