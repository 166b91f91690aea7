import { assertIntegerInRange, createRange } from '../common/numbers';
import { Effect } from '../mod-format/Effect';
import { type Cell, hasEffect, type Module, type Row } from '../mod-format/Module';
import {
  getInitialTempo,
  MAX_BPM,
  MAX_SPEED,
  MIN_BPM,
  MIN_SPEED,
  type Tempo,
} from '../mod-format/tempo';
import { getSongTiming } from '../playback/songTiming';
import { updateCell, updatePattern } from './cells';
import { EditError } from './EditError';
import { findEffectParameters, mapEffectParameters } from './songEffects';

type TempoField = keyof Tempo;

const TEMPO_FIELDS: readonly TempoField[] = ['bpm', 'speed'];

/**
 * Writes `tempo` as `Fxx` into row 0 of position 0. Where the song has a single BPM or speed, every
 * `Fxx` that repeats it changes too: copies of row 0 would otherwise restore the old value.
 * Throws `EditError` when that row has no free effect column, and for the BPM of a VBlank song.
 */
export function setInitialTempo(module: Module, tempo: Tempo): Module {
  assertIntegerInRange('bpm', tempo.bpm, MIN_BPM, MAX_BPM);
  assertIntegerInRange('speed', tempo.speed, MIN_SPEED, MAX_SPEED);
  const previousTempo = getInitialTempo(module);
  let editedModule = module;
  for (const field of TEMPO_FIELDS) {
    const [previousValue, value] = [previousTempo[field], tempo[field]];
    if (value === previousValue) continue;
    if (isConstant(module, field, previousValue)) {
      editedModule = mapEffectParameters(editedModule, Effect.SetTempo, (parameter) =>
        parameter === previousValue ? value : parameter,
      );
    } else if (field === 'bpm' && getSongTiming(module).isVBlank) {
      throw new EditError('vblank-timing', `bpm ${value} cannot be set in a VBlank-timed song`);
    }
    editedModule = writeTempoEffect(editedModule, field, value);
  }
  return editedModule;
}

/**
 * Restores the BPM and speed of `previousModule` where an edit removed their `Fxx` from the first
 * row. An `Fxx` that the edit brought into that row is part of the music and is kept.
 * Throws `EditError` when the row has no free effect column.
 */
export function preserveInitialTempo(previousModule: Module, editedModule: Module): Module {
  const previousRow = getFirstRow(previousModule);
  if (getFirstRow(editedModule) === previousRow) return editedModule;

  const previousTempo = getInitialTempo(previousModule);
  let module = editedModule;
  for (const field of TEMPO_FIELDS) {
    const isLost =
      getInitialTempo(module)[field] !== previousTempo[field] &&
      findTempoChannel(getFirstRow(module), field) === undefined;
    if (isLost) module = writeTempoEffect(module, field, previousTempo[field], previousRow);
  }
  return module;
}

function getFirstRow(module: Module): Row {
  return module.patterns[module.orders[0]][0];
}

/** `F00` stops the song and sets neither field. */
function getTempoField(parameter: number): TempoField | null {
  if (parameter >= MIN_BPM) return 'bpm';
  return parameter >= MIN_SPEED ? 'speed' : null;
}

function isConstant(module: Module, field: TempoField, value: number): boolean {
  return module.patterns.every((pattern) =>
    findEffectParameters(pattern, Effect.SetTempo).every(
      (parameter) => parameter === value || getTempoField(parameter) !== field,
    ),
  );
}

function findLastChannel(
  row: Row,
  isMatch: (cell: Cell, channelIndex: number) => boolean,
): number | undefined {
  return createRange(row.length)
    .reverse()
    .find((channelIndex) => isMatch(row[channelIndex], channelIndex));
}

function findTempoChannel(row: Row, field: TempoField): number | undefined {
  return findLastChannel(
    row,
    (cell) => cell.effect === Effect.SetTempo && getTempoField(cell.parameter) === field,
  );
}

/** Prefers a cell that is unchanged since `previousRow`, so that pasted cells stay as pasted. */
function findFreeChannel(row: Row, previousRow = row): number | undefined {
  return (
    findLastChannel(row, (cell, index) => !hasEffect(cell) && cell === previousRow[index]) ??
    findLastChannel(row, (cell) => !hasEffect(cell))
  );
}

function writeTempoEffect(
  module: Module,
  field: TempoField,
  value: number,
  previousRow?: Row,
): Module {
  const row = getFirstRow(module);
  const channelIndex = findTempoChannel(row, field) ?? findFreeChannel(row, previousRow);
  if (channelIndex === undefined) {
    const message = `${field} ${value} needs a free effect column in row 0 of pattern ${module.orders[0]}`;
    throw new EditError('no-free-effect-column', message);
  }
  return updatePattern(module, module.orders[0], (pattern) =>
    updateCell(
      pattern,
      { rowIndex: 0, channelIndex },
      { effect: Effect.SetTempo, parameter: value },
    ),
  );
}
