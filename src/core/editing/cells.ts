import { replaceElement } from '../common/arrays';
import { Effect } from '../mod-format/Effect';
import { type Cell, EMPTY_CELL, type Module, type Pattern, type Row } from '../mod-format/Module';
import { type CellAddress, type CellRange, createCellRange } from './cellRange';

type EffectColumn = Pick<Cell, 'effect' | 'parameter'>;

export const NO_EFFECT: EffectColumn = { effect: 0, parameter: 0 };

/** The format has no note-off, so a note ends with volume 0. */
export const NOTE_OFF_CELL: Cell = { ...EMPTY_CELL, effect: Effect.SetVolume };

/** The offsets count from the first row and the first channel of the mapped range. */
type CellMapper = (cell: Cell, rowOffset: number, channelOffset: number) => Cell;

function areCellsEqual(first: Cell, second: Cell): boolean {
  return (
    first.period === second.period &&
    first.sampleNumber === second.sampleNumber &&
    first.effect === second.effect &&
    first.parameter === second.parameter
  );
}

export function isCellEmpty(cell: Cell): boolean {
  return areCellsEqual(cell, EMPTY_CELL);
}

/** Shares unchanged rows with `pattern`, and returns `pattern` itself when no cell changes. */
export function mapCells(pattern: Pattern, range: CellRange, mapCell: CellMapper): Pattern {
  const { firstRowIndex, lastRowIndex, firstChannelIndex, lastChannelIndex } = range;
  let editedPattern: Row[] | undefined;
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex++) {
    const row = pattern[rowIndex];
    let editedRow: Cell[] | undefined;
    for (let channelIndex = firstChannelIndex; channelIndex <= lastChannelIndex; channelIndex++) {
      const cell = row[channelIndex];
      const mappedCell = mapCell(cell, rowIndex - firstRowIndex, channelIndex - firstChannelIndex);
      if (mappedCell === cell || areCellsEqual(mappedCell, cell)) continue;
      editedRow ??= row.slice();
      editedRow[channelIndex] = mappedCell;
    }
    if (!editedRow) continue;
    editedPattern ??= pattern.slice();
    editedPattern[rowIndex] = editedRow;
  }
  return editedPattern ?? pattern;
}

export function updateCell(pattern: Pattern, address: CellAddress, fields: Partial<Cell>): Pattern {
  return mapCells(pattern, createCellRange(address), (cell) => ({ ...cell, ...fields }));
}

/** Returns `module` itself when `editPattern` returns its argument. */
export function updatePattern(
  module: Module,
  patternIndex: number,
  editPattern: (pattern: Pattern) => Pattern,
): Module {
  const pattern = editPattern(module.patterns[patternIndex]);
  if (pattern === module.patterns[patternIndex]) return module;
  return { ...module, patterns: replaceElement(module.patterns, patternIndex, pattern) };
}
