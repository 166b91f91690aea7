import { replaceElement } from '../common/arrays';
import { SAMPLE_OFFSET_UNIT } from '../mod-format/Effect';
import type { Channel, ChannelContext } from './Channel';
import { enterNextPass, getPassEnd, startVoice } from './Voice';

const INVERT_THRESHOLD = 128;
const INVERT_RATES = [0, 5, 6, 7, 8, 10, 11, 13, 16, 19, 22, 26, 32, 43, 64, 128];

/** Loads a sample's settings without restarting the voice. */
export function selectSample(
  channel: Channel,
  context: ChannelContext,
  sampleNumber: number,
): void {
  const { voice } = channel;
  const { samples } = context;
  channel.sampleNumber = sampleNumber;
  channel.volume = samples[sampleNumber].volume;
  channel.finetune = samples[sampleNumber].finetune;
  channel.startOffset = 0;
  channel.invertOffset = 0;
  if (!context.dialect.isProTracker) return;

  // Paula reloads its loop registers after each pass, and keeps running after a one-shot sample.
  // Beside a note that is delayed or a slide target, a one-shot sample gives silence.
  const isSilent = channel.cell.period !== 0 && samples[sampleNumber].loopLength === 0;
  voice.nextSampleIndex = isSilent ? 0 : sampleNumber;
  if (!voice.isActive && channel.period !== 0) enterNextPass(voice, samples, 0);
}

export function restartSample(channel: Channel, { samples, dialect }: ChannelContext): void {
  const { voice } = channel;
  if (channel.period === 0) return;
  channel.isTriggered = true;
  startVoice(voice, samples, channel.sampleNumber, dialect.isProTracker);
  voice.position = channel.startOffset;
  if (voice.position >= getPassEnd(voice, samples)) enterNextPass(voice, samples, 0);
}

/** `9xx`. */
export function addSampleOffset(channel: Channel, parameter: number): void {
  if (parameter !== 0) channel.offsetParameter = parameter;
  channel.startOffset += channel.offsetParameter * SAMPLE_OFFSET_UNIT;
}

/** `EFx`. */
export function setInvertRate(channel: Channel, context: ChannelContext, rateIndex: number): void {
  channel.invertRate = INVERT_RATES[rateIndex];
  advanceLoopInversion(channel, context);
}

/** Inverts the next byte of the loop when it is due, in a copy: modules and snapshots share data. */
export function advanceLoopInversion(channel: Channel, context: ChannelContext): void {
  channel.invertAccumulator += channel.invertRate;
  if (channel.invertAccumulator < INVERT_THRESHOLD) return;
  channel.invertAccumulator = 0;

  const sample = context.samples[channel.sampleNumber];
  if (sample.loopLength === 0) return;
  channel.invertOffset = (channel.invertOffset + 1) % sample.loopLength;
  const data = sample.data.slice();
  const byteIndex = sample.loopStart + channel.invertOffset;
  data[byteIndex] = ~data[byteIndex];
  context.samples = replaceElement(context.samples, channel.sampleNumber, { ...sample, data });
}
