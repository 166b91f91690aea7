import { MAX_VOLUME, type Sample } from '../mod-format/Module';
import {
  applyLedFilter,
  createModelCoefficients,
  flushToZero,
  type LedFilterState,
  type ModelCoefficients,
  type SoundModel,
} from './outputFilters';
import { BLOCK_FRAME_COUNT, type StereoFrames } from './stereoFrames';
import { advanceVoice, getBytesPerSecond, type Voice } from './Voice';
import { addLinearVoice, addStep, addSteppedVoice, STEP_TAIL_FRAME_COUNT } from './voiceSynthesis';

/** The magnitude of the lowest byte at full volume. */
export const VOICE_FULL_SCALE = 128 * MAX_VOLUME;

/** Leaves room for the overshoot of the high-pass filter, for `8xx` panning and for previews. */
const SIDE_PEAK_LEVEL = 0.5;

export type SoundSettings = Readonly<{
  soundModel: SoundModel;
  /** 0 is mono; 1 separates the sides completely. */
  stereoWidth: number;
}>;

/** What one side carries from block to block. */
type SideState = Readonly<{ level: number; smoothedLevel: number; tail: Float64Array }>;

/** Its states are replaced and never mutated, so a shallow copy between blocks is a snapshot. */
export type Mixer = {
  readonly sampleRate: number;
  readonly coefficients: Record<SoundModel, ModelCoefficients>;
  /** Scratch space for one block. */
  readonly left: Float64Array;
  readonly right: Float64Array;
  settings: SoundSettings;
  leftState: SideState;
  rightState: SideState;
  ledStates: readonly LedFilterState[];
};

export function createMixer(sampleRate: number, settings: SoundSettings): Mixer {
  const sideState = { level: 0, smoothedLevel: 0, tail: new Float64Array(STEP_TAIL_FRAME_COUNT) };
  const ledState = { bandPass: 0, lowPass: 0 };
  return {
    sampleRate,
    coefficients: createModelCoefficients(sampleRate),
    left: new Float64Array(BLOCK_FRAME_COUNT + STEP_TAIL_FRAME_COUNT),
    right: new Float64Array(BLOCK_FRAME_COUNT + STEP_TAIL_FRAME_COUNT),
    settings,
    leftState: sideState,
    rightState: sideState,
    ledStates: [ledState, ledState],
  };
}

/** Half of the channels play on each side, where together they reach `SIDE_PEAK_LEVEL`. */
export function getChannelGain(channelCount: number): number {
  return SIDE_PEAK_LEVEL / (channelCount / 2);
}

export function beginBlock(mixer: Mixer, settings: SoundSettings): void {
  mixer.settings = settings;
  mixer.left.fill(0).set(mixer.leftState.tail);
  mixer.right.fill(0).set(mixer.rightState.tail);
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
  if (!voice.isActive && voice.leftLevel === 0 && voice.rightLevel === 0) return;
  const { left, right, sampleRate } = mixer;
  const bytesPerFrame = getBytesPerSecond(voice) / sampleRate;
  const voiceGain = (gain * voice.volume) / VOICE_FULL_SCALE;
  const rightGain = voiceGain * voice.panning;
  const leftGain = voiceGain - rightGain;
  const isStepped = mixer.settings.soundModel !== 'linear';

  let value = voice.isActive ? samples[voice.sampleIndex].data[voice.position | 0] : 0;
  if (isStepped) {
    addStep(left, startFrame, value * leftGain - voice.leftLevel);
    addStep(right, startFrame, value * rightGain - voice.rightLevel);
  }
  if (voice.isActive && voiceGain > 0) {
    const span = { left, right, startFrame, endFrame, leftGain, rightGain, bytesPerFrame };
    value = isStepped
      ? addSteppedVoice(voice, samples, span)
      : addLinearVoice(voice, samples, span);
  }
  voice.leftLevel = value * leftGain;
  voice.rightLevel = value * rightGain;
  advanceVoice(voice, samples, (endFrame - startFrame) / sampleRate);
}

/** Filters the mixed voices into `output`. The `linear` model has no filters. */
export function finishBlock(mixer: Mixer, output: StereoFrames, isLedFilterOn: boolean): void {
  writeOutput(mixer, output);
  const isFiltered = isLedFilterOn && mixer.settings.soundModel !== 'linear';
  mixer.ledStates = [output.left, output.right].map((frames, side) =>
    isFiltered
      ? applyLedFilter(frames, mixer.ledStates[side], mixer.sampleRate)
      : // The idle filter follows the signal, so that switching it on causes no step.
        { bandPass: 0, lowPass: frames[frames.length - 1] },
  );
}

/** Integrates, low-pass filters and narrows both sides in a single pass. */
function writeOutput(mixer: Mixer, output: StereoFrames): void {
  const { left, right, settings } = mixer;
  const { left: leftOutput, right: rightOutput } = output;
  const { feedback, smoothing } = mixer.coefficients[settings.soundModel];
  const crossfeed = (1 - settings.stereoWidth) / 2;
  const frameCount = leftOutput.length;
  let { level: leftLevel, smoothedLevel: leftSmoothed } = mixer.leftState;
  let { level: rightLevel, smoothedLevel: rightSmoothed } = mixer.rightState;

  for (let frame = 0; frame < frameCount; frame++) {
    leftLevel = leftLevel * feedback + left[frame];
    rightLevel = rightLevel * feedback + right[frame];
    leftSmoothed += (leftLevel - leftSmoothed) * smoothing;
    rightSmoothed += (rightLevel - rightSmoothed) * smoothing;
    const shift = (rightSmoothed - leftSmoothed) * crossfeed;
    leftOutput[frame] = leftSmoothed + shift;
    rightOutput[frame] = rightSmoothed - shift;
  }
  mixer.leftState = createSideState(leftLevel, leftSmoothed, left);
  mixer.rightState = createSideState(rightLevel, rightSmoothed, right);
}

function createSideState(level: number, smoothedLevel: number, buffer: Float64Array): SideState {
  return {
    level: flushToZero(level),
    smoothedLevel: flushToZero(smoothedLevel),
    tail: buffer.slice(BLOCK_FRAME_COUNT),
  };
}
