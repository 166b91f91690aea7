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
import { mixToMono } from './mixToMono';
import { getPeakLevel, normalizeFrames, quantizeFrames, SILENCE_LEVEL } from './quantization';
import { resampleAudio } from './resampleAudio';
import { roundLoopLength, scaleLoop, setLoop } from './sampleLoop';

/** What a slot holds at `BASE_SAMPLE_RATE`: 7.9 s. */
export const MAX_SAMPLE_DURATION_SECONDS = MAX_SAMPLE_LENGTH / BASE_SAMPLE_RATE;

/** A source need not supply more audio than this, which fills a slot and reveals an excess. */
export const MAX_SOURCE_DURATION_SECONDS = Math.ceil(MAX_SAMPLE_DURATION_SECONDS);

const MAX_SINGLE_CYCLE_FRAME_COUNT = 2048;
/** -18 dB, which uses 5 of the 8 bits. */
const QUIET_LEVEL = 0.125;

export type SampleResult = {
  sample: Sample;
  /** The data exceeded `MAX_SAMPLE_LENGTH` and lost its end. */
  isTruncated: boolean;
};

/**
 * Mixes `audio` to mono and converts it to 8 bits at `BASE_SAMPLE_RATE`, keeping its loop. Audio
 * below `QUIET_LEVEL` is normalized first, and its volume plays it at that level.
 */
export function* convertPcmToSample(audio: LoopedPcmAudio, name: string): Job<SampleResult> {
  const frames = yield* convertToBaseRate(audio);
  const peakLevel = getPeakLevel(frames);
  const isQuiet = peakLevel >= SILENCE_LEVEL && peakLevel < QUIET_LEVEL;
  yield 1;
  const data = isQuiet ? normalizeFrames(frames) : quantizeFrames(frames);
  const volume = isQuiet ? MAX_VOLUME * QUIET_LEVEL : MAX_VOLUME;
  const { sample, isTruncated } = createSample(data, name);
  const loop = audio.loop && scaleLoop(audio.loop, getOutputRate(audio) / audio.sampleRate);
  return { sample: setLoop({ ...sample, volume }, loop), isTruncated };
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
