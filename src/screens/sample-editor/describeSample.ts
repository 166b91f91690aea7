import { formatCount, formatTwoDigits } from '../../core/common/formatting';
import { getSampleLabel } from '../../core/mod-format/getSampleLabel';
import type { Sample } from '../../core/mod-format/Module';
import { BASE_SAMPLE_RATE } from '../../core/mod-format/notes';

/** Gives `41,436 bytes · 2.5 s`. The duration is that of the note C-3. */
export function describeLength(byteCount: number): string {
  const seconds = byteCount / BASE_SAMPLE_RATE;
  const duration = seconds < 1 ? `${Math.ceil(seconds * 1000)} ms` : `${seconds.toFixed(1)} s`;
  return `${formatCount(byteCount, 'byte')} · ${duration}`;
}

export function describeSlot(
  sample: Sample,
  sampleNumber: number,
): { title: string; subtitle: string } {
  const { length } = sample.data;
  const slotName = `Slot ${formatTwoDigits(sampleNumber)}`;
  const subtitle = length > 0 ? `${slotName} · ${describeLength(length)}` : slotName;
  return { title: getSampleLabel(sample), subtitle };
}
