import type { Module } from '../../core/mod-format/Module';

export function listUsedSampleNumbers({ samples }: Module): number[] {
  return samples.flatMap(({ data }, index) => (data.length > 0 ? [index + 1] : []));
}
