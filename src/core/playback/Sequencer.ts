import { createRange } from '../common/numbers';
import { EMPTY_SAMPLE, type Module } from '../mod-format/Module';
import { getInitialTempo } from '../mod-format/tempo';
import { type Channel, type ChannelContext, createChannel } from './Channel';
import { detectDialect } from './dialect';
import { continueCell, startCell } from './playCell';
import {
  advanceRow,
  applyFlowEffects,
  createSongFlow,
  getCurrentRow,
  getPatternIndex,
  getRowTickCount,
  getTickSeconds,
  type SongFlow,
} from './SongFlow';
import { getSongTiming } from './songTiming';
import { advanceVoice } from './Voice';

/** Turns a module into voice settings, one tick at a time. */
export type Sequencer = ChannelContext & {
  module: Module;
  readonly flow: SongFlow;
  channels: readonly Channel[];
  /** The ticks of the current row that have been played, the repeats of `EEx` included. */
  playedTickCount: number;
};

export function createSequencer(module: Module): Sequencer {
  return {
    module,
    dialect: detectDialect(module),
    samples: [EMPTY_SAMPLE, ...module.samples],
    isLedFilterOn: false,
    flow: createSongFlow(getSongTiming(module).isVBlank),
    channels: createRange(module.channelCount).map(createChannel),
    playedTickCount: 0,
  };
}

export function cloneSequencer(sequencer: Sequencer): Sequencer {
  return {
    ...sequencer,
    flow: { ...sequencer.flow },
    channels: sequencer.channels.map((channel) => ({ ...channel, voice: { ...channel.voice } })),
  };
}

/** Moves to the next row once every tick of the current one has been played. */
export function leaveCompletedRow(sequencer: Sequencer): void {
  if (sequencer.playedTickCount < getRowTickCount(sequencer.flow)) return;
  advanceRow(sequencer.flow, sequencer.module);
  sequencer.playedTickCount = 0;
}

/** Sets the voices for the next tick and returns its duration in seconds, infinite after `F00`. */
export function playTick(sequencer: Sequencer): number {
  leaveCompletedRow(sequencer);
  const { module, flow, channels, playedTickCount } = sequencer;
  if (flow.isStopped) return Infinity;
  const previousBpm = flow.bpm;
  if (playedTickCount === 0) {
    applyFlowEffects(flow, module);
    const row = getCurrentRow(flow, module);
    for (let index = 0; index < row.length; index++)
      startCell(channels[index], sequencer, row[index]);
  } else {
    const tick = playedTickCount % flow.speed;
    for (const channel of channels) continueCell(channel, sequencer, tick);
  }
  sequencer.playedTickCount++;
  // The Amiga's timer loads a new interval only when the running one ends.
  return getTickSeconds(sequencer.dialect.isProTracker ? previousBpm : flow.bpm);
}

/** Whether the current row could sound different in `editedModule`. */
export function isAffectedByEdit({ flow, module }: Sequencer, editedModule: Module): boolean {
  const isRowEdited = (patternIndex: number, rowIndex: number): boolean =>
    module.patterns[patternIndex][rowIndex] !== editedModule.patterns[patternIndex]?.[rowIndex];
  return (
    module.samples !== editedModule.samples ||
    module.orders !== editedModule.orders ||
    isRowEdited(module.orders[0], 0) ||
    isRowEdited(getPatternIndex(flow, module), flow.rowIndex)
  );
}

/** Returns a sequencer that continues from `original` in an edited version of its module. */
export function getEditedSequencer(original: Sequencer, module: Module): Sequencer {
  if (module === original.module) return original;
  const sequencer = cloneSequencer(original);
  const { flow, channels, samples, module: previousModule } = sequencer;
  sequencer.module = module;
  sequencer.dialect = detectDialect(module);
  sequencer.channels = createRange(module.channelCount).map(
    (index) => channels[index] ?? createChannel(index),
  );

  // An unedited sample keeps its `EFx` inversions.
  const slots = module.samples.map((sample, index) =>
    sample === previousModule.samples[index] ? samples[index + 1] : sample,
  );
  sequencer.samples = [EMPTY_SAMPLE, ...slots];
  for (const { voice } of sequencer.channels) advanceVoice(voice, sequencer.samples, 0);

  flow.position = Math.min(flow.position, module.orders.length - 1);
  if (flow.loopedPatternIndex !== null && flow.loopedPatternIndex >= module.patterns.length) {
    flow.loopedPatternIndex = module.orders[flow.position];
  }

  // The tempo controls edit the first row, which may not be played again for minutes.
  const previousTempo = getInitialTempo(previousModule);
  const tempo = getInitialTempo(module);
  if (flow.speed === previousTempo.speed) flow.speed = tempo.speed;
  if (flow.bpm === previousTempo.bpm) flow.bpm = tempo.bpm;
  return sequencer;
}
