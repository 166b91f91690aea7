import { areArraysEqual, replaceElement } from '../common/arrays';
import { createRange } from '../common/numbers';
import { Effect } from '../mod-format/Effect';
import {
  createEmptyPattern,
  MAX_PATTERN_COUNT,
  MAX_SONG_LENGTH,
  type Module,
  type Pattern,
} from '../mod-format/Module';
import { EditError } from './EditError';
import { mapEffectParameters } from './songEffects';

/** Restart bytes from this value up identify the tracker (120, 127) and name no position. */
const MIN_RESTART_MARKER = 120;

/** Inserts `patternIndex` so that it plays at `position`. */
export function insertPosition(module: Module, position: number, patternIndex: number): Module {
  if (module.orders.length >= MAX_SONG_LENGTH) {
    throw new EditError('position-limit', `song length must be at most ${MAX_SONG_LENGTH}`);
  }
  const orders = module.orders.slice();
  orders.splice(position, 0, patternIndex);
  return replaceOrders(module, orders, (target) => (target >= position ? target + 1 : target));
}

/** Adds `pattern` to the module and inserts it so that it plays at `position`. */
export function insertPattern(module: Module, position: number, pattern: Pattern): Module {
  return insertPosition(appendPattern(module, pattern), position, module.patterns.length);
}

/** The pattern stays in the module. A jump to `position` goes to the position that followed it. */
export function removePosition(module: Module, position: number): Module {
  if (module.orders.length === 1) {
    throw new EditError('last-position', 'song length must be at least 1');
  }
  const orders = module.orders.filter((_, index) => index !== position);
  return replaceOrders(module, orders, (target) =>
    target > position ? target - 1 : target % orders.length,
  );
}

export function reorderPosition(module: Module, fromPosition: number, toPosition: number): Module {
  const previousPositions = createRange(module.orders.length);
  previousPositions.splice(fromPosition, 1);
  previousPositions.splice(toPosition, 0, fromPosition);
  const orders = previousPositions.map((position) => module.orders[position]);
  if (areArraysEqual(orders, module.orders)) return module;
  return replaceOrders(module, orders, (target) => previousPositions.indexOf(target));
}

/** Creates empty patterns up to `patternIndex` when it is past the last pattern. */
export function assignPattern(module: Module, position: number, patternIndex: number): Module {
  if (module.orders[position] === patternIndex) return module;
  let editedModule = module;
  while (editedModule.patterns.length <= patternIndex) {
    editedModule = appendPattern(editedModule, createEmptyPattern(module.channelCount));
  }
  return { ...editedModule, orders: replaceElement(module.orders, position, patternIndex) };
}

export function findPatternPositions(orders: readonly number[], patternIndex: number): number[] {
  return createRange(orders.length).filter((position) => orders[position] === patternIndex);
}

export function findUnusedPatternIndexes(
  orders: readonly number[],
  patternCount: number,
): number[] {
  return createRange(patternCount).filter((patternIndex) => !orders.includes(patternIndex));
}

/** Removes the patterns that are in no position and renumbers the others in their order. */
export function compactPatterns(module: Module): Module {
  const usedIndexes = [...new Set(module.orders)].sort((first, second) => first - second);
  if (usedIndexes.length === module.patterns.length) return module;
  return {
    ...module,
    patterns: usedIndexes.map((patternIndex) => module.patterns[patternIndex]),
    orders: module.orders.map((patternIndex) => usedIndexes.indexOf(patternIndex)),
  };
}

function appendPattern(module: Module, pattern: Pattern): Module {
  if (module.patterns.length >= MAX_PATTERN_COUNT) {
    throw new EditError('pattern-limit', `pattern count must be at most ${MAX_PATTERN_COUNT}`);
  }
  return { ...module, patterns: [...module.patterns, pattern] };
}

/** `mapPosition` gives the new index of each old position, for `Bxx` and the restart byte. */
function replaceOrders(
  module: Module,
  orders: readonly number[],
  mapPosition: (position: number) => number,
): Module {
  function mapJumpTarget(target: number): number {
    if (target < module.orders.length) return mapPosition(target);
    // A target past the end means position 0, and must not come to name a new position.
    return target < orders.length ? mapPosition(0) : target;
  }

  const editedModule = {
    ...mapEffectParameters(module, Effect.PositionJump, mapJumpTarget),
    orders,
  };
  const { source } = module;
  if (!source || source.restartByte === 0 || source.restartByte >= MIN_RESTART_MARKER) {
    return editedModule;
  }
  return { ...editedModule, source: { ...source, restartByte: mapJumpTarget(source.restartByte) } };
}
