import { type Cell, EMPTY_CELL, type Sample } from '../mod-format/Module';
import type { Dialect } from './dialect';
import { INITIAL_OSCILLATOR, type Oscillator } from './Oscillator';
import { createVoice, type Voice } from './Voice';

const AMIGA_PANNING = [-1, 1, 1, -1];

/** The sequencer's memory for one track. `voice` holds the values after modulation. */
export type Channel = {
  readonly voice: Voice;
  cell: Cell;
  /** True during a tick that restarted the sample. */
  isTriggered: boolean;
  sampleNumber: number;
  finetune: number;
  volume: number;
  /** 0 until the first note. */
  period: number;
  /** The period of a note that `EDx` holds back, or 0. */
  delayedPeriod: number;
  /** The goal of tone portamento, or 0. */
  targetPeriod: number;
  portamentoRate: number;
  isGlissandoOn: boolean;
  vibrato: Oscillator;
  tremolo: Oscillator;
  offsetParameter: number;
  /** The byte at which notes start, moved by `9xx`. */
  startOffset: number;
  invertRate: number;
  invertAccumulator: number;
  /** The byte of the loop that `EFx` inverted last. */
  invertOffset: number;
};

/** The part of the sequencer that channels share. */
export type ChannelContext = {
  dialect: Dialect;
  /** Indexed by sample number, with an empty sample at 0. Replaced on change, never mutated. */
  samples: readonly Sample[];
  isLedFilterOn: boolean;
};

export function createChannel(channelIndex: number): Channel {
  return {
    voice: createVoice(AMIGA_PANNING[channelIndex % AMIGA_PANNING.length]),
    cell: EMPTY_CELL,
    isTriggered: false,
    sampleNumber: 0,
    finetune: 0,
    volume: 0,
    period: 0,
    delayedPeriod: 0,
    targetPeriod: 0,
    portamentoRate: 0,
    isGlissandoOn: false,
    vibrato: INITIAL_OSCILLATOR,
    tremolo: INITIAL_OSCILLATOR,
    offsetParameter: 0,
    startOffset: 0,
    invertRate: 0,
    invertAccumulator: 0,
    invertOffset: 0,
  };
}
