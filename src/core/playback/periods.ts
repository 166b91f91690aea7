import { clampNumber } from '../common/numbers';
import { FINETUNE_STEPS_PER_OCTAVE } from '../mod-format/Module';
import {
  getPeriodNote,
  MIN_NOTE,
  SEMITONES_PER_OCTAVE,
  shiftNoteIntoRange,
} from '../mod-format/notes';
import { MAX_PERIOD, MIN_PERIOD, PERIOD_TABLE } from '../mod-format/periodTable';
import type { Dialect } from './dialect';

export const MIN_FAST_TRACKER_PERIOD = 28;
const MAX_FAST_TRACKER_PERIOD = 3424;

/** The table as ProTracker holds it in memory: contiguous rows that each end with a 0. */
const CONTIGUOUS_TABLE = PERIOD_TABLE.flatMap((periods) => [...periods, 0]);
const TABLE_ROW_LENGTH = CONTIGUOUS_TABLE.length / PERIOD_TABLE.length;

/** Finds the first entry of the finetune's row that is at most `period`. */
function findTableIndex(period: number, finetune: number): number {
  let index = (finetune & 0x0f) * TABLE_ROW_LENGTH;
  while (CONTIGUOUS_TABLE[index] > period) index++;
  return index;
}

/** Notes outside C-1..B-3 follow FastTracker. */
export function getFinetunedPeriod(note: number, finetune: number): number {
  const tableNote = shiftNoteIntoRange(note);
  if (tableNote === note) return PERIOD_TABLE[finetune & 0x0f][note - MIN_NOTE];
  const octaveRatio = 2 ** ((tableNote - note) / SEMITONES_PER_OCTAVE);
  const period = Math.floor(PERIOD_TABLE[0][tableNote - MIN_NOTE] * octaveRatio);
  return period * 2 ** (-finetune / FINETUNE_STEPS_PER_OCTAVE);
}

/** The inverse of `getFinetunedPeriod`, to the nearest note. */
export function getFinetunedNote(period: number, finetune: number): number {
  return getPeriodNote(period * 2 ** (finetune / FINETUNE_STEPS_PER_OCTAVE));
}

/** Converts the period of a cell, which is at finetune 0, to the period that plays. */
export function applyFinetune(cellPeriod: number, finetune: number, dialect: Dialect): number {
  if (!dialect.isProTracker) return getFinetunedPeriod(getPeriodNote(cellPeriod), finetune);
  return CONTIGUOUS_TABLE[(finetune & 0x0f) * TABLE_ROW_LENGTH + findTableIndex(cellPeriod, 0)];
}

/**
 * Returns the period of the note `semitoneCount` above the note at `period`. Above B-3,
 * ProTracker reads the 0 at the end of the row and then the row of the next finetune.
 */
export function transposePeriod(
  period: number,
  finetune: number,
  semitoneCount: number,
  dialect: Dialect,
): number {
  if (dialect.isProTracker) {
    const index = findTableIndex(period, finetune) + semitoneCount;
    return CONTIGUOUS_TABLE[index % CONTIGUOUS_TABLE.length];
  }
  return getFinetunedPeriod(getFinetunedNote(period, finetune) + semitoneCount, finetune);
}

export function clampSlidePeriod(period: number, dialect: Dialect): number {
  return dialect.isProTracker
    ? clampNumber(period, MIN_PERIOD, MAX_PERIOD)
    : clampNumber(period, MIN_FAST_TRACKER_PERIOD, MAX_FAST_TRACKER_PERIOD);
}
