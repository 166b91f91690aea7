import { formatCount } from '../../core/common/formatting';
import type { Module } from '../../core/mod-format/Module';
import type { PatternOmissions } from '../../core/volca/mapPattern';
import { PART_COUNT } from '../../core/volca/VolcaPattern';
import { getExportedSampleName } from '../../store/hardware/getExportedSampleName';
import { getEffectDefinition } from '../pattern-editor/effects/effectCatalog';

type OmissionDescription = { title: string; detail: string };

export function describeOmissions(
  omissions: PatternOmissions,
  module: Module,
): OmissionDescription[] {
  const listSamples = (sampleNumbers: readonly number[]): string =>
    sampleNumbers.map((sampleNumber) => getExportedSampleName(module, sampleNumber)).join(', ');
  const effectNames = new Set(omissions.effectCells.map((cell) => getEffectDefinition(cell).name));

  return [
    {
      count: omissions.droppedNoteCount,
      noun: 'dropped note',
      detail: `The volca has only ${PART_COUNT} parts: ${listSamples(omissions.droppedSampleNumbers)}`,
    },
    {
      count: omissions.silentNoteCount,
      noun: 'silent note',
      detail: 'The sample is missing or empty',
    },
    {
      count: omissions.shiftedNoteCount,
      noun: 'out-of-range note',
      detail: 'Moved to an octave that the volca can play',
    },
    { count: omissions.effectCells.length, noun: 'effect', detail: [...effectNames].join(', ') },
    {
      count: omissions.unloopedSampleNumbers.length,
      noun: 'loop',
      detail: `The volca loops only whole samples: ${listSamples(omissions.unloopedSampleNumbers)}`,
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun, detail }) => ({ title: formatCount(count, noun), detail }));
}
