import { replaceElement } from '../common/arrays';
import { Effect, ExtendedEffect } from '../mod-format/Effect';
import { CHANNEL_COUNTS, type Module, type Row, ROW_COUNT } from '../mod-format/Module';
import { decodeBreakRow } from '../mod-format/patternBreak';
import { DEFAULT_TEMPO, MIN_BPM } from '../mod-format/tempo';
import { getRestartPosition, isStopEffectIgnored } from './dialect';

export const MAX_CHANNEL_COUNT = Math.max(...CHANNEL_COUNTS);
export const TICKS_PER_BEAT = 24;

const NO_LOOPS: readonly number[] = new Array<number>(MAX_CHANNEL_COUNT).fill(0);

/** The order and duration of rows: everything about playback that needs no channel state. */
export type SongFlow = {
  /** Every `Fxx` sets the speed, as in trackers that had no BPM. */
  readonly isVBlank: boolean;
  /** Plays this pattern in a loop instead of the order list. */
  loopedPatternIndex: number | null;
  position: number;
  rowIndex: number;
  speed: number;
  bpm: number;
  /** `E6x` state of each channel. Replaced on change, so that a shallow copy is a snapshot. */
  loopRowIndices: readonly number[];
  loopCounters: readonly number[];
  /** Set once a row with `F00` has been played. */
  isStopped: boolean;
  /** Set once playback has passed the end of the order list or of the looped pattern. */
  hasWrapped: boolean;

  // The requests of the current row.
  isStopRequested: boolean;
  repeatCount: number;
  jumpPosition: number | null;
  jumpRowIndex: number | null;
};

export function createSongFlow(isVBlank: boolean): SongFlow {
  return {
    isVBlank,
    loopedPatternIndex: null,
    position: 0,
    rowIndex: 0,
    speed: DEFAULT_TEMPO.speed,
    bpm: DEFAULT_TEMPO.bpm,
    loopRowIndices: NO_LOOPS,
    loopCounters: NO_LOOPS,
    isStopped: false,
    hasWrapped: false,
    isStopRequested: false,
    repeatCount: 0,
    jumpPosition: null,
    jumpRowIndex: null,
  };
}

export function getTickSeconds(bpm: number): number {
  return 60 / (bpm * TICKS_PER_BEAT);
}

export function getRowTickCount(flow: SongFlow): number {
  return flow.speed * (flow.repeatCount + 1);
}

export function getPatternIndex(flow: SongFlow, module: Module): number {
  return flow.loopedPatternIndex ?? module.orders[flow.position];
}

export function getCurrentRow(flow: SongFlow, module: Module): Row {
  return module.patterns[getPatternIndex(flow, module)][flow.rowIndex];
}

/** Applies the global effects of the current row from left to right. */
export function applyFlowEffects(flow: SongFlow, module: Module): void {
  const row = getCurrentRow(flow, module);
  for (let channelIndex = 0; channelIndex < row.length; channelIndex++) {
    const { effect, parameter } = row[channelIndex];
    if (effect < Effect.PositionJump) continue;
    if (effect === Effect.SetTempo) setTempo(flow, parameter);
    else if (effect === Effect.PositionJump) jumpToPosition(flow, module, parameter);
    else if (effect === Effect.PatternBreak) breakPattern(flow, parameter);
    else if (effect === Effect.Extended) applyExtendedEffect(flow, channelIndex, parameter);
  }
}

function setTempo(flow: SongFlow, parameter: number): void {
  if (parameter === 0) flow.isStopRequested = true;
  else if (parameter < MIN_BPM || flow.isVBlank) flow.speed = parameter;
  else flow.bpm = parameter;
}

function jumpToPosition(flow: SongFlow, module: Module, position: number): void {
  flow.jumpPosition = position < module.orders.length ? position : 0;
  flow.jumpRowIndex = 0;
}

function breakPattern(flow: SongFlow, parameter: number): void {
  flow.jumpPosition ??= flow.position + 1;
  flow.jumpRowIndex = decodeBreakRow(parameter);
}

function applyExtendedEffect(flow: SongFlow, channelIndex: number, parameter: number): void {
  const command = parameter >> 4;
  const value = parameter & 0x0f;
  if (command === ExtendedEffect.PatternDelay) flow.repeatCount = value;
  else if (command === ExtendedEffect.PatternLoop) loopPattern(flow, channelIndex, value);
}

function loopPattern(flow: SongFlow, channelIndex: number, loopCount: number): void {
  if (loopCount === 0) {
    flow.loopRowIndices = replaceElement(flow.loopRowIndices, channelIndex, flow.rowIndex);
    return;
  }
  const previousCounter = flow.loopCounters[channelIndex];
  const counter = previousCounter === 0 ? loopCount : previousCounter - 1;
  flow.loopCounters = replaceElement(flow.loopCounters, channelIndex, counter);
  if (counter > 0) flow.jumpRowIndex = flow.loopRowIndices[channelIndex];
}

/** Moves to the row that follows the current one, whose flow effects have been applied. */
export function advanceRow(flow: SongFlow, module: Module): void {
  flow.isStopped = flow.isStopRequested && !isStopEffectIgnored(module);
  if (flow.isStopped) return;
  const { jumpPosition, jumpRowIndex, repeatCount } = flow;
  // ProTracker jumps before the repeats of `EEx`, and the last repeat steps past the target row.
  const skippedRowCount = repeatCount > 0 ? 1 : 0;
  flow.rowIndex = jumpRowIndex === null ? flow.rowIndex + 1 : jumpRowIndex + skippedRowCount;
  if (jumpPosition !== null) enterPosition(flow, module, jumpPosition);
  if (flow.rowIndex === ROW_COUNT) {
    flow.rowIndex = 0;
    enterPosition(flow, module, flow.position + 1);
  }
  flow.isStopRequested = false;
  flow.repeatCount = 0;
  flow.jumpPosition = null;
  flow.jumpRowIndex = null;
}

function enterPosition(flow: SongFlow, module: Module, position: number): void {
  if (flow.loopedPatternIndex !== null) {
    flow.rowIndex = 0;
    flow.hasWrapped = true;
  } else if (position >= module.orders.length) {
    flow.position = getRestartPosition(module);
    // A break to a later row can lead to rows that have not been played yet.
    flow.hasWrapped ||= flow.rowIndex === 0;
  } else {
    flow.position = position;
  }
}
