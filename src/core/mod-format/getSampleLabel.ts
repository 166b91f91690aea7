import type { Sample } from './Module';

/** Returns the slot's name. An empty slot can have one too: composers keep messages there. */
export function getSampleLabel({ name, data }: Sample): string {
  return name.trim() || (data.length > 0 ? 'Untitled' : 'Empty');
}
