import { clampNumber } from '../common/numbers';
import type { Channel } from './Channel';
import type { Dialect } from './dialect';
import { advanceOscillator, configureOscillator, getOscillatorOffset } from './Oscillator';
import { clampSlidePeriod, transposePeriod } from './periods';

const VIBRATO_DEPTH_SHIFT = 7;

export function setPeriod(channel: Channel, period: number): void {
  channel.period = period;
  channel.voice.period = period;
}

/** `0xy`. */
export function applyArpeggio(channel: Channel, dialect: Dialect, tick: number): void {
  const { period, finetune, cell } = channel;
  const step = tick % 3;
  if (step === 0 || period === 0) return;
  const semitoneCount = step === 1 ? cell.parameter >> 4 : cell.parameter & 0x0f;
  channel.voice.period = transposePeriod(period, finetune, semitoneCount, dialect);
}

/** `1xx`, `2xx`, `E1x` and `E2x`. */
export function slidePeriod(channel: Channel, dialect: Dialect, change: number): void {
  if (channel.period !== 0) setPeriod(channel, clampSlidePeriod(channel.period + change, dialect));
}

/** `3xx`. A `rate` of 0 keeps the last rate. */
export function applyTonePortamento(channel: Channel, dialect: Dialect, rate: number): void {
  if (rate !== 0) channel.portamentoRate = rate;
  const { period, targetPeriod, portamentoRate } = channel;
  if (targetPeriod === 0 || period === 0) return;
  setPeriod(channel, clampNumber(targetPeriod, period - portamentoRate, period + portamentoRate));
  if (channel.period === targetPeriod) channel.targetPeriod = 0;
  if (channel.isGlissandoOn) {
    channel.voice.period = transposePeriod(channel.period, channel.finetune, 0, dialect);
  }
}

/** `4xy`. */
export function applyVibrato(channel: Channel, parameter: number): void {
  const vibrato = configureOscillator(channel.vibrato, parameter);
  const offset = getOscillatorOffset(vibrato, vibrato.phase, VIBRATO_DEPTH_SHIFT);
  if (channel.period !== 0) channel.voice.period = channel.period + offset;
  channel.vibrato = advanceOscillator(vibrato);
}
