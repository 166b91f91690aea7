import { FINETUNE_STEPS_PER_OCTAVE, type Sample } from './Module';
import { BASE_SAMPLE_RATE } from './notes';

/** Returns the rate in Hz at which C-3 plays `sample`, finetune included. */
export function getSampleRate({ finetune }: Sample): number {
  return BASE_SAMPLE_RATE * 2 ** (finetune / FINETUNE_STEPS_PER_OCTAVE);
}
