import type { Module } from '../mod-format/Module';

/**
 * Returns the number of a slot without data that no cell names, since such a cell would start to
 * sound. Slots without a name come first: names of empty slots hold the composer's message.
 */
export function findFreeSlot({ samples, patterns }: Module): number | undefined {
  const usedNumbers = new Set(patterns.flat(2).map((cell) => cell.sampleNumber));
  const freeNumbers = samples
    .map((_, index) => index + 1)
    .filter((number) => samples[number - 1].data.length === 0 && !usedNumbers.has(number));
  return freeNumbers.find((number) => samples[number - 1].name === '') ?? freeNumbers[0];
}
