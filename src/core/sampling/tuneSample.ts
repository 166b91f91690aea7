import { type Job, scaleJobProgress } from '../common/Job';
import { createRange } from '../common/numbers';
import { MAX_SAMPLE_LENGTH, MIN_FINETUNE, type Sample } from '../mod-format/Module';
import { BASE_NOTE, MIN_NOTE } from '../mod-format/notes';
import { PERIOD_TABLE } from '../mod-format/periodTable';
import { CENTS_PER_OCTAVE, detectPitch, getPitchClassOffset } from './analysis/detectPitch';
import { createSample } from './convertPcmToSample';
import { dequantizeFrames, quantizeFrames } from './quantization';
import { resampleAudio } from './resampleAudio';
import { getLoop, roundLoopLength, scaleLoop, setLoop } from './sampleLoop';

/** With A at 440 Hz. */
const MIDDLE_C_HZ = 261.6256;

/** A smaller error is inaudible and not worth another quantization. */
const TOLERANCE_CENTS = 2;
const MIN_ANALYSIS_FRAME_COUNT = 4096;

export type TuningResult = {
  /** The input itself when it is already in tune. */
  sample: Sample;
  /** Positive when the pitch was raised. */
  correctionCents: number;
};

/**
 * Returns the factor by which `frameCount` frames at `frequencyHz` must be lengthened to sound the
 * nearest C, or the C above when they would no longer fit a slot.
 */
export function getTuningRatio(frequencyHz: number, frameCount: number): number {
  const ratio = 2 ** (getPitchClassOffset(frequencyHz, MIDDLE_C_HZ) / CENTS_PER_OCTAVE);
  return frameCount * ratio > MAX_SAMPLE_LENGTH ? ratio / 2 : ratio;
}

/** Resamples `sample` so that the note C plays a C. Returns null when it has no steady pitch. */
export function* tuneSample(sample: Sample): Job<TuningResult | null> {
  const frequencyHz = yield* scaleJobProgress(detectPitch(getAnalysisFrames(sample)), 0, 0.5);
  if (frequencyHz === null) return null;
  const playedHz = frequencyHz * getFinetuneFactor(sample.finetune);
  if (Math.abs(getPitchClassOffset(playedHz, MIDDLE_C_HZ)) <= TOLERANCE_CENTS) {
    return { sample, correctionCents: 0 };
  }

  // A loop must keep an even length, so the finetune corrects what its rounding leaves.
  const { loopLength } = sample;
  const exactRatio = getTuningRatio(frequencyHz, sample.data.length);
  const ratio = loopLength > 0 ? roundLoopLength(loopLength * exactRatio) / loopLength : exactRatio;
  const finetune = findNearestFinetune(ratio / exactRatio);
  if (ratio === 1 && finetune === sample.finetune) return { sample, correctionCents: 0 };

  const stretchedSample = yield* scaleJobProgress(stretchSample(sample, ratio), 0.5, 1);
  const tunedHz = (frequencyHz / ratio) * getFinetuneFactor(finetune);
  return {
    sample: { ...stretchedSample, finetune },
    correctionCents: Math.round(CENTS_PER_OCTAVE * Math.log2(tunedHz / playedHz)),
  };
}

/** A short looped sample, such as a single cycle, has a pitch only once its loop repeats. */
function getAnalysisFrames({ data, loopStart, loopLength }: Sample): Float32Array {
  if (loopLength === 0 || data.length >= MIN_ANALYSIS_FRAME_COUNT) return dequantizeFrames(data);
  const repeatedLoop = new Int8Array(MIN_ANALYSIS_FRAME_COUNT).map(
    (_, index) => data[loopStart + (index % loopLength)],
  );
  return dequantizeFrames(repeatedLoop);
}

function* stretchSample(sample: Sample, ratio: number): Job<Sample> {
  const loop = getLoop(sample);
  const options = { inputRate: 1, outputRate: ratio, loop };
  const frames = yield* resampleAudio(dequantizeFrames(sample.data), options);
  const { data } = createSample(quantizeFrames(frames), sample.name).sample;
  return setLoop({ ...sample, data }, loop && scaleLoop(loop, ratio));
}

/** Returns the factor by which `finetune` raises the pitch of `BASE_NOTE`. */
function getFinetuneFactor(finetune: number): number {
  const noteIndex = BASE_NOTE - MIN_NOTE;
  return PERIOD_TABLE[0][noteIndex] / PERIOD_TABLE[finetune & 0x0f][noteIndex];
}

function findNearestFinetune(factor: number): number {
  const errors = createRange(PERIOD_TABLE.length).map((index) =>
    Math.abs(getFinetuneFactor(MIN_FINETUNE + index) - factor),
  );
  return MIN_FINETUNE + errors.indexOf(Math.min(...errors));
}
