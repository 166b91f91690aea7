import { Effect, isTonePortamento } from '../mod-format/Effect';
import { type Cell, hasEffect, type Module, type Pattern, type Row } from '../mod-format/Module';
import { getPeriodNote } from '../mod-format/notes';
import { getTempoAfterCells } from '../mod-format/tempo';
import { collectVoices, isLoopedWhole, isNoteInSpeedRange, type Voice } from './collectVoices';
import { PART_COUNT, STEP_COUNT } from './VolcaPattern';

/** At this speed a row lasts a sixteenth note, as a step does. */
const SIXTEENTH_NOTE_SPEED = 6;

const CONVERTED_EFFECTS: readonly number[] = [Effect.SetVolume, Effect.SampleOffset];
const PATTERN_ENDING_EFFECTS: readonly number[] = [Effect.PositionJump, Effect.PatternBreak];

/** What the device cannot play as the module does. */
export type PatternOmissions = Readonly<{
  /** Notes for which no part was free, and their samples. */
  droppedNoteCount: number;
  droppedSampleNumbers: readonly number[];
  /** Notes without a sample, or with an empty one. */
  silentNoteCount: number;
  /** Notes moved by octaves into the range of the speed parameter. */
  shiftedNoteCount: number;
  /** The cells whose effect is left out. */
  effectCells: readonly Cell[];
  /** Samples that play once, because their loop covers only part of them. */
  unloopedSampleNumbers: readonly number[];
}>;

export type PatternMapping = Readonly<{
  /** One per part of the device. */
  voices: readonly Voice[];
  /** The rows up to the first break or jump. */
  rowCount: number;
  /** The 16-step patterns that those rows take. */
  pageCount: number;
  /** The tempo to set on the device, which has no field for it. */
  bpm: number;
  omissions: PatternOmissions;
}>;

export function countNotes(voices: readonly Voice[]): number {
  return voices.flatMap((voice) => voice.events).filter((event) => event?.isTriggered).length;
}

/** Ascending, without repeats. */
export function listSampleNumbers(voices: readonly Voice[]): number[] {
  const sampleNumbers = new Set(voices.map((voice) => voice.sampleNumber));
  return [...sampleNumbers].sort((first, second) => first - second);
}

function filterVoices(voices: readonly Voice[], sampleNumber: number): Voice[] {
  return voices.filter((voice) => voice.sampleNumber === sampleNumber);
}

function endsPattern(cell: Cell): boolean {
  return PATTERN_ENDING_EFFECTS.includes(cell.effect);
}

function getPlayedRows(pattern: Pattern): readonly Row[] {
  const lastRowIndex = pattern.findIndex((row) => row.some(endsPattern));
  return lastRowIndex < 0 ? pattern : pattern.slice(0, lastRowIndex + 1);
}

/** A note cuts off the previous one, whose later events are dropped. In a row, the first wins. */
function mergeVoices(voices: readonly Voice[]): Voice {
  let soundingVoice = voices[0];
  const events = soundingVoice.events.map((_, rowIndex) => {
    soundingVoice = voices.find((voice) => voice.events[rowIndex]?.isTriggered) ?? soundingVoice;
    return soundingVoice.events[rowIndex];
  });
  return { ...voices[0], events };
}

/** With too many voices, merges those of each sample, then keeps those with the most notes. */
function fitVoicesToParts(voices: Voice[]): Voice[] {
  if (voices.length <= PART_COUNT) return voices;
  const mergedVoices = listSampleNumbers(voices).map((sampleNumber) =>
    mergeVoices(filterVoices(voices, sampleNumber)),
  );
  const keptVoices = [...mergedVoices]
    .sort((first, second) => countNotes([second]) - countNotes([first]))
    .slice(0, PART_COUNT);
  return mergedVoices.filter((voice) => keptVoices.includes(voice));
}

function isEffectConverted(cell: Cell, rowIndex: number): boolean {
  if (cell.effect === Effect.SetTempo) return rowIndex === 0;
  if (isTonePortamento(cell.effect)) return cell.period > 0;
  return CONVERTED_EFFECTS.includes(cell.effect) || endsPattern(cell);
}

function listOmittedEffects(rows: readonly Row[]): Cell[] {
  return rows.flatMap((row, rowIndex) =>
    row.filter((cell) => hasEffect(cell) && !isEffectConverted(cell, rowIndex)),
  );
}

function countShiftedNotes(rows: readonly Row[]): number {
  return rows
    .flat()
    .filter(({ period }) => period > 0 && !isNoteInSpeedRange(getPeriodNote(period))).length;
}

/** Maps one row to one step. The song up to the pattern's first position sets the initial state. */
export function mapPattern(module: Module, patternIndex: number): PatternMapping {
  const { orders, patterns, samples } = module;
  const rows = getPlayedRows(patterns[patternIndex]);
  const precedingRows = orders
    .slice(0, Math.max(orders.indexOf(patternIndex), 0))
    .flatMap((index) => getPlayedRows(patterns[index]));
  const tempo = getTempoAfterCells([...precedingRows, rows[0]].flat());
  const { voices: allVoices, silentNoteCount } = collectVoices(rows, precedingRows, samples);
  const voices = fitVoicesToParts(allVoices);

  const hasDroppedNotes = (sampleNumber: number): boolean =>
    countNotes(filterVoices(voices, sampleNumber)) <
    countNotes(filterVoices(allVoices, sampleNumber));
  const hasPartialLoop = (sampleNumber: number): boolean =>
    samples[sampleNumber - 1].loopLength > 0 && !isLoopedWhole(samples[sampleNumber - 1]);

  return {
    voices,
    rowCount: rows.length,
    pageCount: Math.ceil(rows.length / STEP_COUNT),
    bpm: (SIXTEENTH_NOTE_SPEED * tempo.bpm) / tempo.speed,
    omissions: {
      droppedNoteCount: countNotes(allVoices) - countNotes(voices),
      droppedSampleNumbers: listSampleNumbers(allVoices).filter(hasDroppedNotes),
      silentNoteCount,
      shiftedNoteCount: countShiftedNotes(rows),
      effectCells: listOmittedEffects(rows),
      unloopedSampleNumbers: listSampleNumbers(voices).filter(hasPartialLoop),
    },
  };
}
