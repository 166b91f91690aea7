import { MAX_SONG_LENGTH, type Module, ROW_COUNT } from '../mod-format/Module';
import { isProTrackerModule, isVBlankPossible } from './dialect';
import {
  advanceRow,
  applyFlowEffects,
  createSongFlow,
  getRowTickCount,
  getTickSeconds,
  type SongFlow,
} from './SongFlow';

/** Nested `E6x` loops can run for days. */
export const MAX_DURATION_SECONDS = 60 * 60;

/** A song that lasts this long with BPM effects may have meant them as speeds. */
const VBLANK_THRESHOLD_SECONDS = 8 * 60;

type RowTiming = Readonly<{
  durationSeconds: number;
  /** When each position is first entered; null for one that playback never reaches. */
  positionStartSeconds: readonly (number | null)[];
  /** The start of each played row by its `getRowKey`, in playing order. */
  rowStartSeconds: ReadonlyMap<number, number>;
}>;

type SongTiming = RowTiming & Readonly<{ isVBlank: boolean }>;

const timingCache = new WeakMap<Module, SongTiming>();

/** Packs a row and the `E6x` counters into one integer. Playback repeats when a key recurs. */
export function getRowKey({ position, rowIndex, loopCounters }: SongFlow): number {
  let counterBits = 0;
  for (let index = 0; index < loopCounters.length; index++) {
    counterBits = counterBits * 16 + loopCounters[index];
  }
  return (counterBits * MAX_SONG_LENGTH + position) * ROW_COUNT + rowIndex;
}

/** Follows `startFlow` until it stops, wraps, repeats itself or passes `lastRowIndex`. */
export function measureRows(
  module: Module,
  startFlow: SongFlow,
  lastRowIndex = ROW_COUNT - 1,
): RowTiming {
  const flow = { ...startFlow };
  const isBpmDelayed = isProTrackerModule(module);
  const positionStartSeconds = module.orders.map((): number | null => null);
  const rowStartSeconds = new Map<number, number>();
  let seconds = 0;

  while (flow.rowIndex <= lastRowIndex && seconds < MAX_DURATION_SECONDS) {
    const rowKey = getRowKey(flow);
    if (rowStartSeconds.has(rowKey)) break;
    rowStartSeconds.set(rowKey, seconds);
    positionStartSeconds[flow.position] ??= seconds;

    const previousBpm = flow.bpm;
    applyFlowEffects(flow, module);
    seconds += getTickSeconds(isBpmDelayed ? previousBpm : flow.bpm);
    seconds += getTickSeconds(flow.bpm) * (getRowTickCount(flow) - 1);
    advanceRow(flow, module);
    if (flow.isStopped || flow.hasWrapped) break;
  }
  const durationSeconds = Math.min(seconds, MAX_DURATION_SECONDS);
  return { durationSeconds, positionStartSeconds, rowStartSeconds };
}

function measureSong(module: Module): SongTiming {
  const bpmTiming = { ...measureRows(module, createSongFlow(false)), isVBlank: false };
  if (bpmTiming.durationSeconds < VBLANK_THRESHOLD_SECONDS) return bpmTiming;
  if (!isVBlankPossible(module)) return bpmTiming;
  const vBlankTiming = { ...measureRows(module, createSongFlow(true)), isVBlank: true };
  return vBlankTiming.durationSeconds < bpmTiming.durationSeconds ? vBlankTiming : bpmTiming;
}

/** Times one pass through the song without playing its notes. */
export function getSongTiming(module: Module): SongTiming {
  const timing = timingCache.get(module) ?? measureSong(module);
  timingCache.set(module, timing);
  return timing;
}
