import { Effect } from '../mod-format/Effect';
import type { Cell, Module } from '../mod-format/Module';
import { MAX_PERIOD, MIN_PERIOD } from '../mod-format/periodTable';

export const PROTRACKER_CHANNEL_COUNT = 4;

const HALF_RANGE_MAX_PANNING = 0x80;
const HALF_RANGE_SURROUND_PANNING = 0xa4;
const FULL_RANGE_MAX_PANNING = 0xff;

/** The tracker whose rules a module expects. The file does not name it. */
export type Dialect = Readonly<{
  /** False selects FastTracker's rules. */
  isProTracker: boolean;
  /** The `8xx` parameter that pans fully right. */
  maxPanning: number;
}>;

function hasCell(module: Module, predicate: (cell: Cell) => boolean): boolean {
  return module.patterns.some((pattern) => pattern.some((row) => row.some(predicate)));
}

function isOutsideAmigaRange({ period }: Cell): boolean {
  return period !== 0 && (period < MIN_PERIOD || period > MAX_PERIOD);
}

function isFullRangePanning({ effect, parameter }: Cell): boolean {
  return (
    effect === Effect.SetPanning &&
    parameter > HALF_RANGE_MAX_PANNING &&
    parameter !== HALF_RANGE_SURROUND_PANNING
  );
}

export function isProTrackerModule(module: Module): boolean {
  return module.channelCount === PROTRACKER_CHANNEL_COUNT && !hasCell(module, isOutsideAmigaRange);
}

export function detectDialect(module: Module): Dialect {
  const isProTracker = isProTrackerModule(module);
  const isFullRange = isProTracker || hasCell(module, isFullRangePanning);
  return {
    isProTracker,
    maxPanning: isFullRange ? FULL_RANGE_MAX_PANNING : HALF_RANGE_MAX_PANNING,
  };
}
