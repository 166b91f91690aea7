import type { Module } from '../mod-format/Module';
import { getInitialTempo } from '../mod-format/tempo';
import {
  cloneSequencer,
  createSequencer,
  leaveCompletedRow,
  playTick,
  type Sequencer,
} from './Sequencer';
import { getSongTiming } from './songTiming';
import { advanceVoice } from './Voice';

export type StartPoint = Readonly<{
  position?: number;
  rowIndex?: number;
  /** Loops this pattern instead of following the order list. */
  patternIndex?: number;
}>;

/** Returns a sequencer with the tempo and channel state that the song has at `start`. */
export function seekSequencer(module: Module, start: StartPoint): Sequencer {
  const { rowIndex = 0, patternIndex = null } = start;
  const position = Math.min(start.position ?? 0, module.orders.length - 1);
  const isAtPosition = patternIndex === null || module.orders[position] === patternIndex;
  const statePosition = isAtPosition ? position : module.orders.indexOf(patternIndex);

  const sequencer = playSilently(module, statePosition, rowIndex) ?? createIdleSequencer(module);
  Object.assign(sequencer.flow, { position, rowIndex, loopedPatternIndex: patternIndex });
  return sequencer;
}

/**
 * Plays up to a row. If the song skips that row, the result is the state on entering its position,
 * and null if the song skips the position too.
 */
function playSilently(module: Module, position: number, rowIndex: number): Sequencer | null {
  const { positionStartSeconds, rowStartSeconds } = getSongTiming(module);
  if (position < 0 || positionStartSeconds[position] === null) return null;

  const sequencer = createSequencer(module);
  let stateOnEntry: Sequencer | null = null;
  for (let rowCount = 0; rowCount < rowStartSeconds.size; rowCount++) {
    if (sequencer.flow.position === position) {
      if (sequencer.flow.rowIndex === rowIndex) return sequencer;
      stateOnEntry ??= cloneSequencer(sequencer);
    }
    skipRow(sequencer);
  }
  return stateOnEntry;
}

function skipRow(sequencer: Sequencer): void {
  do {
    const seconds = playTick(sequencer);
    for (const { voice } of sequencer.channels) advanceVoice(voice, sequencer.samples, seconds);
    leaveCompletedRow(sequencer);
  } while (sequencer.playedTickCount > 0);
}

function createIdleSequencer(module: Module): Sequencer {
  const sequencer = createSequencer(module);
  Object.assign(sequencer.flow, getInitialTempo(module));
  return sequencer;
}
