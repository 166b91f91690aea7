import { Effect } from '../mod-format/Effect';
import { type Cell, EMPTY_CELL, hasEffect, type Pattern } from '../mod-format/Module';
import { getNotePeriod, getPeriodNote, MAX_NOTE, MIN_NOTE } from '../mod-format/notes';
import { decodeVolumeSlide, encodeVolumeSlide } from '../mod-format/volumeSlide';
import { type CellRange, getRangeRowCount } from './cellRange';
import { mapCells } from './cells';
import { EditError } from './EditError';

const MIN_INTERPOLATION_ROW_COUNT = 3;

/** Effects whose parameter is two independent digits. */
const TWO_DIGIT_EFFECTS: readonly number[] = [Effect.Arpeggio, Effect.Vibrato, Effect.Tremolo];

const VOLUME_SLIDE_EFFECTS: readonly number[] = [
  Effect.TonePortamentoVolumeSlide,
  Effect.VibratoVolumeSlide,
  Effect.VolumeSlide,
];

type Transposition = {
  pattern: Pattern;
  /** The notes left unchanged because the result would be outside C-1..B-3. */
  skippedNoteCount: number;
};

/** With `sampleNumber`, only the notes that play that sample change. */
export function transposeCells(
  pattern: Pattern,
  range: CellRange,
  semitoneCount: number,
  sampleNumber?: number,
): Transposition {
  let skippedNoteCount = 0;
  const transposedPattern = mapCells(pattern, range, (cell, rowOffset, channelOffset) => {
    if (cell.period === 0) return cell;
    if (sampleNumber !== undefined) {
      const rowIndex = range.firstRowIndex + rowOffset;
      const channelIndex = range.firstChannelIndex + channelOffset;
      if (findSampleNumber(pattern, rowIndex, channelIndex) !== sampleNumber) return cell;
    }
    const note = getPeriodNote(cell.period) + semitoneCount;
    if (note >= MIN_NOTE && note <= MAX_NOTE) return { ...cell, period: getNotePeriod(note) };
    skippedNoteCount++;
    return cell;
  });
  return { pattern: transposedPattern, skippedNoteCount };
}

/** A note without a sample number plays the last sample of its channel. */
function findSampleNumber(pattern: Pattern, lastRowIndex: number, channelIndex: number): number {
  for (let rowIndex = lastRowIndex; rowIndex >= 0; rowIndex--) {
    const { sampleNumber } = pattern[rowIndex][channelIndex];
    if (sampleNumber !== 0) return sampleNumber;
  }
  return 0;
}

/** Adds no sample number to a cell without one, since that would reset the channel's volume. */
export function replaceSampleNumbers(
  pattern: Pattern,
  range: CellRange,
  sampleNumber: number,
): Pattern {
  return mapCells(pattern, range, (cell) =>
    cell.sampleNumber === 0 ? cell : { ...cell, sampleNumber },
  );
}

/**
 * Fills the effect column linearly in each channel whose first and last row hold the same effect.
 * Throws `EditError` when no channel does.
 */
export function interpolateEffects(pattern: Pattern, range: CellRange): Pattern {
  const rowCount = getRangeRowCount(range);
  const [firstCells, lastCells] = [range.firstRowIndex, range.lastRowIndex].map((rowIndex) =>
    pattern[rowIndex].slice(range.firstChannelIndex, range.lastChannelIndex + 1),
  );
  const channelMatches = firstCells.map((cell, offset) => isSameEffect(cell, lastCells[offset]));
  if (rowCount < MIN_INTERPOLATION_ROW_COUNT || !channelMatches.includes(true)) {
    const rows = `rows ${range.firstRowIndex} and ${range.lastRowIndex}`;
    const message = `${rows} must hold the same effect and enclose at least one row`;
    throw new EditError('invalid-interpolation', message);
  }
  return mapCells(pattern, range, (cell, rowOffset, offset) => {
    if (!channelMatches[offset]) return cell;
    const { effect, parameter: start } = firstCells[offset];
    const fraction = rowOffset / (rowCount - 1);
    const parameter = interpolateParameter(effect, start, lastCells[offset].parameter, fraction);
    return { ...cell, effect, parameter };
  });
}

function isSameEffect(first: Cell, last: Cell): boolean {
  if (!hasEffect(first) || !hasEffect(last) || first.effect !== last.effect) return false;
  return first.effect !== Effect.Extended || first.parameter >> 4 === last.parameter >> 4;
}

function interpolateParameter(
  effect: number,
  start: number,
  end: number,
  fraction: number,
): number {
  const interpolateValue = (from: number, to: number): number =>
    Math.round(from + (to - from) * fraction);

  if (TWO_DIGIT_EFFECTS.includes(effect)) {
    return (interpolateValue(start >> 4, end >> 4) << 4) | interpolateValue(start & 0xf, end & 0xf);
  }
  if (VOLUME_SLIDE_EFFECTS.includes(effect)) {
    return encodeVolumeSlide(interpolateValue(decodeVolumeSlide(start), decodeVolumeSlide(end)));
  }
  return interpolateValue(start, end);
}

/**
 * Moves the cells of `range` down by `rowCount` rows, or up when it is negative. Cells that leave
 * the range are discarded, and vacated cells become empty.
 */
export function shiftRows(pattern: Pattern, range: CellRange, rowCount: number): Pattern {
  return mapCells(pattern, range, (_, rowOffset, channelOffset) => {
    const sourceRowIndex = range.firstRowIndex + rowOffset - rowCount;
    if (sourceRowIndex < range.firstRowIndex || sourceRowIndex > range.lastRowIndex)
      return EMPTY_CELL;
    return pattern[sourceRowIndex][range.firstChannelIndex + channelOffset];
  });
}
