import { Effect } from './Effect';
import type { Cell, Module } from './Module';

export const MIN_SPEED = 1;
export const MAX_SPEED = 31;
export const MIN_BPM = 32;
export const MAX_BPM = 255;

/** `speed` is in ticks per row. */
export type Tempo = Readonly<{ speed: number; bpm: number }>;

export const DEFAULT_TEMPO: Tempo = { speed: 6, bpm: 125 };

/** The format has no tempo fields: they are the `Fxx` effects in row 0 of position 0. */
export function getInitialTempo(module: Module): Tempo {
  return getTempoAfterCells(module.patterns[module.orders[0]][0]);
}

/** Applies the `Fxx` effects of `cells`, in order, to the default tempo. */
export function getTempoAfterCells(cells: readonly Cell[]): Tempo {
  let { speed, bpm } = DEFAULT_TEMPO;
  for (const cell of cells) {
    if (cell.effect !== Effect.SetTempo) continue;
    if (cell.parameter >= MIN_BPM) bpm = cell.parameter;
    else if (cell.parameter >= MIN_SPEED) speed = cell.parameter;
  }
  return { speed, bpm };
}
