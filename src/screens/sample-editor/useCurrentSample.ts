import { useShallow } from 'zustand/react/shallow';

import type { Sample } from '../../core/mod-format/Module';
import { useAppStore } from '../../hooks/useAppStore';

/**
 * Renders again only when the result of `selector` is no longer shallowly equal. A drag replaces
 * the sample on every frame, so whatever is mounted during one selects only what it shows.
 */
export function useSampleSelector<Selected>(
  selector: (sample: Sample, sampleNumber: number) => Selected,
): Selected {
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  return useAppStore(
    'document',
    useShallow(({ module }) => selector(module.samples[sampleNumber - 1], sampleNumber)),
  );
}

export function useCurrentSample(): { sampleNumber: number; sample: Sample } {
  return useSampleSelector((sample, sampleNumber) => ({ sample, sampleNumber }));
}
