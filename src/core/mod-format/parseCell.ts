import { createRange } from '../common/numbers';
import type { Cell } from './Module';
import { formatNote, getNotePeriod, MAX_NOTE, MIN_NOTE } from './notes';

const PERIOD_BY_NOTE_NAME = new Map(
  createRange(MAX_NOTE - MIN_NOTE + 1).map((index) => [
    formatNote(MIN_NOTE + index),
    getNotePeriod(MIN_NOTE + index),
  ]),
);

function parsePeriod(noteName: string): number {
  if (/^[-·]*$/.test(noteName)) return 0;
  const period = PERIOD_BY_NOTE_NAME.get(noteName);
  if (!period) throw new RangeError(`noteName must be in C-1..B-3, got ${noteName}`);
  return period;
}

/** Parses `C-3 01 C40`. Dashes mark an empty field, and trailing fields are optional. */
export function parseCell(text: string): Cell {
  const [noteName = '', sampleNumber = '', effect = ''] = text.trim().split(/\s+/);
  const effectBits = parseInt(effect, 16) || 0;
  return {
    period: parsePeriod(noteName),
    sampleNumber: parseInt(sampleNumber, 10) || 0,
    effect: effectBits >> 8,
    parameter: effectBits & 0xff,
  };
}
