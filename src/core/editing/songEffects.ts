import { areArraysEqual } from '../common/arrays';
import { type Module, type Pattern, ROW_COUNT } from '../mod-format/Module';
import { createTrackRange } from './cellRange';
import { mapCells } from './cells';

/** Returns the parameter of each cell of `pattern` that has `effect`. */
export function findEffectParameters(pattern: Pattern, effect: number): number[] {
  const parameters: number[] = [];
  const channelCount = pattern[0].length;
  for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
    const row = pattern[rowIndex];
    for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
      if (row[channelIndex].effect === effect) parameters.push(row[channelIndex].parameter);
    }
  }
  return parameters;
}

/** Maps the parameter of `effect` in every pattern. Unchanged patterns keep their identity. */
export function mapEffectParameters(
  module: Module,
  effect: number,
  mapParameter: (parameter: number) => number,
): Module {
  const range = createTrackRange(0, module.channelCount - 1);
  const patterns = module.patterns.map((pattern) => {
    // The search is several times faster than the mapping, and most patterns have no match.
    if (findEffectParameters(pattern, effect).length === 0) return pattern;
    return mapCells(pattern, range, (cell) =>
      cell.effect === effect ? { ...cell, parameter: mapParameter(cell.parameter) } : cell,
    );
  });
  return areArraysEqual(patterns, module.patterns) ? module : { ...module, patterns };
}
