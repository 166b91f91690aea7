import { type Job, scaleJobProgress } from '../common/Job';
import {
  EMPTY_SAMPLE,
  MAX_SAMPLE_LENGTH,
  MAX_SAMPLE_NAME_LENGTH,
  MAX_VOLUME,
  type Sample,
} from '../mod-format/Module';
import { normalizeName } from '../mod-format/names';
import { BASE_SAMPLE_RATE } from '../mod-format/notes';
import { getRangeLength, type LoopedPcmAudio, roundToEven } from './FrameRange';
import { quantizeFrames } from './quantization';
import { resampleAudio } from './resampleAudio';
import { roundLoopLength, scaleLoop, setLoop } from './sampleLoop';

/** What a slot holds at `BASE_SAMPLE_RATE`: 7.9 s. */
export const MAX_SAMPLE_DURATION_SECONDS = MAX_SAMPLE_LENGTH / BASE_SAMPLE_RATE;

/** A source need not supply more audio than this, which fills a slot and reveals an excess. */
export const MAX_SOURCE_DURATION_SECONDS = Math.ceil(MAX_SAMPLE_DURATION_SECONDS);

const MAX_SINGLE_CYCLE_FRAME_COUNT = 2048;
const MIX_BLOCK_LENGTH = 16_384;

export type SampleResult = {
  sample: Sample;
  /** The data exceeded `MAX_SAMPLE_LENGTH` and lost its end. */
  isTruncated: boolean;
};

/** Mixes `audio` to mono and converts it to 8 bits at `BASE_SAMPLE_RATE`, keeping its loop. */
export function* convertPcmToSample(audio: LoopedPcmAudio, name: string): Job<SampleResult> {
  const frames = yield* convertToBaseRate(audio);
  const { sample, isTruncated } = createSample(quantizeFrames(frames), name);
  const loop = audio.loop && scaleLoop(audio.loop, getOutputRate(audio) / audio.sampleRate);
  return { sample: setLoop(sample, loop), isTruncated };
}

/** Returns a one-shot at full volume. `data` is padded to an even length and cut at the limit. */
export function createSample(data: Int8Array, name: string): SampleResult {
  const fittedData = new Int8Array(Math.min(roundToEven(data.length), MAX_SAMPLE_LENGTH));
  fittedData.set(data.subarray(0, MAX_SAMPLE_LENGTH));
  const sample = {
    ...EMPTY_SAMPLE,
    name: normalizeName(name, MAX_SAMPLE_NAME_LENGTH),
    data: fittedData,
    volume: MAX_VOLUME,
  };
  return { sample, isTruncated: data.length > MAX_SAMPLE_LENGTH };
}

/** Returns the first `MAX_SOURCE_DURATION_SECONDS` of `audio` in mono at `BASE_SAMPLE_RATE`. */
export function* convertToBaseRate(audio: LoopedPcmAudio): Job<Float32Array> {
  const { sampleRate, channelData } = audio;
  const maxFrameCount = Math.ceil(MAX_SOURCE_DURATION_SECONDS * sampleRate);
  const channels = channelData.map((frames) => frames.subarray(0, maxFrameCount));
  const monoFrames = yield* scaleJobProgress(mixToMono(channels), 0, 0.1);
  const loop = audio.loop && audio.loop.end <= monoFrames.length ? audio.loop : undefined;
  const options = { inputRate: sampleRate, outputRate: getOutputRate(audio), loop };
  return yield* scaleJobProgress(resampleAudio(monoFrames, options), 0.1, 1);
}

/** A single-cycle waveform is stretched to an even byte count, or its seam would buzz. */
function getOutputRate({ sampleRate, channelData, loop }: LoopedPcmAudio): number {
  const frameCount = channelData[0].length;
  const isSingleCycle =
    loop && getRangeLength(loop) === frameCount && frameCount <= MAX_SINGLE_CYCLE_FRAME_COUNT;
  if (!isSingleCycle) return BASE_SAMPLE_RATE;
  return (sampleRate * roundLoopLength((frameCount * BASE_SAMPLE_RATE) / sampleRate)) / frameCount;
}

function* mixToMono(channels: Float32Array[]): Job<Float32Array> {
  if (channels.length === 1) return channels[0];
  const gain = 1 / channels.length;
  const monoFrames = new Float32Array(channels[0].length);
  for (let start = 0; start < monoFrames.length; start += MIX_BLOCK_LENGTH) {
    yield start / monoFrames.length;
    const block = monoFrames.subarray(start, start + MIX_BLOCK_LENGTH);
    for (const frames of channels) addFrames(block, frames.subarray(start), gain);
  }
  return monoFrames;
}

function addFrames(output: Float32Array, input: Float32Array, gain: number): void {
  const length = output.length;
  for (let index = 0; index < length; index++) output[index] += input[index] * gain;
}
