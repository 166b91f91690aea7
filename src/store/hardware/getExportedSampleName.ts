import { formatTwoDigits } from '../../core/common/formatting';
import type { Module } from '../../core/mod-format/Module';

/** Many modules leave their samples unnamed, so the sample number distinguishes those. */
export function getExportedSampleName({ samples }: Module, sampleNumber: number): string {
  return samples[sampleNumber - 1].name.trim() || `Sample ${formatTwoDigits(sampleNumber)}`;
}
