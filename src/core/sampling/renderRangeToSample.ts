import { type Job, scaleJobProgress } from '../common/Job';
import { clampNumber, createRange } from '../common/numbers';
import { type CellRange, getRangeChannelCount } from '../editing/cellRange';
import { MAX_VOLUME, type Module } from '../mod-format/Module';
import { BASE_SAMPLE_RATE } from '../mod-format/notes';
import { getChannelGain } from '../playback/Mixer';
import { type RenderOptions, renderSongBlocks } from '../playback/renderSong';
import {
  convertToBaseRate,
  createSample,
  MAX_SOURCE_DURATION_SECONDS,
  type SampleResult,
} from './convertPcmToSample';
import { getPeakLevel, normalizeFrames } from './quantization';

const RENDER_SAMPLE_RATE = 2 * BASE_SAMPLE_RATE;

export type RangeRenderRequest = {
  patternIndex: number;
  /** Supplies the tempo and the channels' state at the start of the pattern. */
  position: number;
  range: CellRange;
  soundModel: RenderOptions['soundModel'];
  name: string;
};

/**
 * Bounces cells into a sample that plays them at C-3. The data is normalized, and the volume
 * restores their loudness as far as one channel can. Returns null when they make no sound.
 */
export function* renderRangeToSample(
  module: Module,
  request: RangeRenderRequest,
): Job<SampleResult | null> {
  const mix = yield* scaleJobProgress(renderMonoMix(module, request), 0, 0.6);
  const audio = { sampleRate: RENDER_SAMPLE_RATE, channelData: [mix] };
  const frames = yield* scaleJobProgress(convertToBaseRate(audio), 0.6, 1);
  const peakLevel = getPeakLevel(frames);
  if (peakLevel === 0) return null;

  // In a mono mix, each side carries half of a channel.
  const channelPeakLevel = getChannelGain(module.channelCount) / 2;
  const volume = clampNumber(
    Math.round((MAX_VOLUME * peakLevel) / channelPeakLevel),
    1,
    MAX_VOLUME,
  );
  const { sample, isTruncated } = createSample(normalizeFrames(frames), request.name);
  return { sample: { ...sample, volume }, isTruncated };
}

function* renderMonoMix(module: Module, request: RangeRenderRequest): Job<Float32Array> {
  const { patternIndex, position, range, soundModel } = request;
  const { firstRowIndex, lastRowIndex, firstChannelIndex } = range;
  const { frameCount, blocks } = renderSongBlocks(module, {
    sampleRate: RENDER_SAMPLE_RATE,
    // Playing the new sample applies the Amiga 500's low-pass, so the bounce leaves it out.
    soundModel: soundModel === 'a500' ? 'a1200' : soundModel,
    stereoWidth: 0,
    maxDurationSeconds: MAX_SOURCE_DURATION_SECONDS,
    pattern: { patternIndex, position, firstRowIndex, lastRowIndex },
    channelIndices: createRange(getRangeChannelCount(range)).map(
      (index) => firstChannelIndex + index,
    ),
  });
  const mix = new Float32Array(frameCount);
  let offset = 0;
  for (const { channelData } of blocks) {
    mix.set(channelData[0], offset);
    offset += channelData[0].length;
    yield offset / frameCount;
  }
  return mix;
}
