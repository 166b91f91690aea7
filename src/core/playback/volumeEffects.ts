import { clampNumber } from '../common/numbers';
import { MAX_VOLUME } from '../mod-format/Module';
import { decodeVolumeSlide } from '../mod-format/volumeSlide';
import type { Channel } from './Channel';
import type { Dialect } from './dialect';
import { advanceOscillator, configureOscillator, getOscillatorOffset } from './Oscillator';
import { CENTER_PANNING } from './Voice';

const TREMOLO_DEPTH_SHIFT = 6;

export function setVolume(channel: Channel, volume: number): void {
  channel.volume = clampNumber(volume, 0, MAX_VOLUME);
  channel.voice.volume = channel.volume;
}

/** `Axy`. */
export function slideVolume(channel: Channel, parameter: number): void {
  setVolume(channel, channel.volume + decodeVolumeSlide(parameter));
}

/** `7xy`. */
export function applyTremolo(channel: Channel, parameter: number): void {
  const tremolo = configureOscillator(channel.tremolo, parameter);
  const offset = getOscillatorOffset(tremolo, channel.vibrato.phase, TREMOLO_DEPTH_SHIFT);
  channel.voice.volume = clampNumber(channel.volume + offset, 0, MAX_VOLUME);
  channel.tremolo = advanceOscillator(tremolo);
}

/** `8xx` and `E8x`. A `value` above `maxValue` asks for surround, which plays in the center. */
export function setPanning(
  channel: Channel,
  dialect: Dialect,
  value: number,
  maxValue = dialect.maxPanning,
): void {
  if (dialect.isProTracker) return;
  const centerValue = Math.ceil(maxValue / 2);
  const sideRange = value < centerValue ? centerValue : maxValue - centerValue;
  channel.voice.panning = value > maxValue ? CENTER_PANNING : (value - centerValue) / sideRange;
}
