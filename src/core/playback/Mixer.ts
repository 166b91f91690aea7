import { MAX_VOLUME, type Sample } from '../mod-format/Module';
import {
  BusOffset,
  CENTER_BUS,
  LEFT_BUS,
  readBusTails,
  resetBuses,
  RIGHT_BUS,
  SILENT_TAILS,
} from './mixBuffer';
import {
  applyLedFilter,
  createModelCoefficients,
  flushToZero,
  type LedFilterState,
  type ModelCoefficients,
  type SoundModel,
} from './outputFilters';
import type { StereoFrames } from './stereoFrames';
import { advanceVoice, getBytesPerSecond, type Voice } from './Voice';
import { addLinearVoice, addStep, addSteppedVoice, type VoiceSpan } from './voiceSynthesis';

/** The magnitude of the lowest byte at full volume. */
export const VOICE_FULL_SCALE = 128 * MAX_VOLUME;

/** The high-pass filter can double a peak, and so can `8xx` by moving every voice to one side. */
const SIDE_PEAK_LEVEL = 0.5;

export type SoundSettings = Readonly<{
  soundModel: SoundModel;
  /** 0 is mono; 1 separates the sides completely. */
  stereoWidth: number;
}>;

/** Its state is replaced and never mutated, so a shallow copy between blocks is a snapshot. */
export type Mixer = {
  readonly sampleRate: number;
  readonly coefficients: Record<SoundModel, ModelCoefficients>;
  settings: SoundSettings;
  /** Stays false for most songs, which saves reading that bus on each frame. */
  isCenterBusUsed: boolean;
  /** The part of each bus that reaches into the next block. */
  busTails: readonly number[];
  /** Each side before and after the low-pass filter. */
  levels: Readonly<Record<'leftLevel' | 'rightLevel' | 'leftSmoothed' | 'rightSmoothed', number>>;
  ledStates: readonly LedFilterState[];
};

export function createMixer(sampleRate: number, settings: SoundSettings): Mixer {
  const ledState = { bandPass: 0, lowPass: 0 };
  return {
    sampleRate,
    coefficients: createModelCoefficients(sampleRate),
    settings,
    isCenterBusUsed: false,
    busTails: SILENT_TAILS,
    levels: { leftLevel: 0, rightLevel: 0, leftSmoothed: 0, rightSmoothed: 0 },
    ledStates: [ledState, ledState],
  };
}

/** Half of the channels play on each side, where together they reach `SIDE_PEAK_LEVEL`. */
export function getChannelGain(channelCount: number): number {
  return SIDE_PEAK_LEVEL / (channelCount / 2);
}

export function beginBlock(mixer: Mixer, settings: SoundSettings): void {
  mixer.settings = settings;
  resetBuses(mixer.busTails);
}

/** Adds `voice` at `gain` to the frames `startFrame <= frame < endFrame` and advances it. */
export function mixVoice(
  mixer: Mixer,
  voice: Voice,
  samples: readonly Sample[],
  gain: number,
  startFrame: number,
  endFrame: number,
): void {
  const { isActive, panning, leftLevel, centerLevel, rightLevel } = voice;
  if (!isActive && leftLevel === 0 && centerLevel === 0 && rightLevel === 0) return;
  const { sampleRate } = mixer;
  const bytesPerFrame = getBytesPerSecond(voice) / sampleRate;
  const span = { voice, samples, startFrame, endFrame, bytesPerFrame };
  const voiceGain = isActive ? (gain * voice.volume) / VOICE_FULL_SCALE : 0;
  const leftGain = panning < 0 ? voiceGain * -panning : 0;
  const rightGain = panning > 0 ? voiceGain * panning : 0;
  const centerGain = (voiceGain - leftGain - rightGain) / 2;
  if (centerGain !== 0) mixer.isCenterBusUsed = true;

  voice.leftLevel = addToBus(mixer, BusOffset.Left, span, leftGain, leftLevel);
  voice.centerLevel = addToBus(mixer, BusOffset.Center, span, centerGain, centerLevel);
  voice.rightLevel = addToBus(mixer, BusOffset.Right, span, rightGain, rightLevel);
  advanceVoice(voice, samples, (endFrame - startFrame) / sampleRate);
}

/** Returns the voice's level on the bus at the end of `span`. */
function addToBus(
  mixer: Mixer,
  busOffset: number,
  span: VoiceSpan,
  gain: number,
  previousLevel: number,
): number {
  if (gain === 0 && previousLevel === 0) return 0;
  if (mixer.settings.soundModel === 'linear')
    return gain === 0 ? 0 : addLinearVoice(busOffset, span, gain);

  const { voice, samples } = span;
  const level = gain === 0 ? 0 : samples[voice.sampleIndex].data[voice.position | 0] * gain;
  addStep(busOffset + span.startFrame, level - previousLevel);
  return gain === 0 || span.bytesPerFrame === 0 ? level : addSteppedVoice(busOffset, span, gain);
}

/** Filters the mixed voices into `output`. The `linear` model has no filters. */
export function finishBlock(mixer: Mixer, output: StereoFrames, isLedFilterOn: boolean): void {
  writeOutput(mixer, output);
  mixer.busTails = readBusTails();
  const isFiltered = isLedFilterOn && mixer.settings.soundModel !== 'linear';
  mixer.ledStates = [output.left, output.right].map((frames, side) => {
    if (isFiltered) return applyLedFilter(frames, mixer.ledStates[side], mixer.sampleRate);
    // The idle filter follows the signal, so that switching it on causes no step.
    return { bandPass: 0, lowPass: frames[frames.length - 1] };
  });
}

/** Sums, integrates, low-pass filters and narrows both sides in a single pass. */
function writeOutput(mixer: Mixer, { left, right }: StereoFrames): void {
  const leftBus = LEFT_BUS;
  const centerBus = CENTER_BUS;
  const rightBus = RIGHT_BUS;
  const { feedback, smoothing } = mixer.coefficients[mixer.settings.soundModel];
  const { isCenterBusUsed } = mixer;
  const crossfeed = (1 - mixer.settings.stereoWidth) / 2;
  const frameCount = left.length;
  let { leftLevel, rightLevel, leftSmoothed, rightSmoothed } = mixer.levels;

  // A block is never empty, and Hermes compiles a `for` loop to more instructions.
  let frame = 0;
  do {
    leftLevel = leftLevel * feedback + leftBus[frame];
    rightLevel = rightLevel * feedback + rightBus[frame];
    if (isCenterBusUsed) {
      const center = centerBus[frame];
      leftLevel += center;
      rightLevel += center;
    }
    leftSmoothed += (leftLevel - leftSmoothed) * smoothing;
    rightSmoothed += (rightLevel - rightSmoothed) * smoothing;
    const shift = (rightSmoothed - leftSmoothed) * crossfeed;
    left[frame] = leftSmoothed + shift;
    right[frame] = rightSmoothed - shift;
  } while (++frame < frameCount);
  mixer.levels = {
    leftLevel: flushToZero(leftLevel),
    rightLevel: flushToZero(rightLevel),
    leftSmoothed: flushToZero(leftSmoothed),
    rightSmoothed: flushToZero(rightSmoothed),
  };
}
