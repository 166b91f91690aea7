// Each edit takes a range with even offsets inside the data, and leaves a valid loop.

import { areArraysEqual } from '../common/arrays';
import { MAX_SAMPLE_LENGTH, MAX_VOLUME, type Sample } from '../mod-format/Module';
import type { SampleResult } from './convertPcmToSample';
import { type FrameRange, getRangeLength } from './FrameRange';
import { normalizeFrames, quantizeFrames } from './quantization';
import { getLoop, setLoop } from './sampleLoop';

export type RangeEdit = (sample: Sample, range: FrameRange) => Sample;

/** Puts `insertedData`, of even length, in place of `range`. Loop points move with their data. */
export function replaceRange(
  sample: Sample,
  range: FrameRange,
  insertedData: Int8Array,
): SampleResult {
  const insertedEnd = range.start + insertedData.length;
  const shift = insertedEnd - range.end;
  const joinedData = new Int8Array(sample.data.length + shift);
  joinedData.set(sample.data.subarray(0, range.start));
  joinedData.set(insertedData, range.start);
  joinedData.set(sample.data.subarray(range.end), insertedEnd);
  const isTruncated = joinedData.length > MAX_SAMPLE_LENGTH;
  const data = isTruncated ? joinedData.slice(0, MAX_SAMPLE_LENGTH) : joinedData;

  // A loop point inside `range` moves outward, so that the loop takes in the inserted data.
  const loop = getLoop(sample);
  const movedLoop = loop && {
    start: loop.start >= range.end ? loop.start + shift : Math.min(loop.start, range.start),
    end: loop.end <= range.start ? loop.end : Math.max(loop.end + shift, insertedEnd),
  };
  // An empty slot has volume 0, at which the pasted sound could not be heard.
  const volume = sample.data.length === 0 && sample.volume === 0 ? MAX_VOLUME : sample.volume;
  return { sample: setLoop({ ...sample, data, volume }, movedLoop), isTruncated };
}

export function deleteRange(sample: Sample, range: FrameRange): Sample {
  return replaceRange(sample, range, new Int8Array(0)).sample;
}

/** Keeps only `range`. */
export function trimToRange(sample: Sample, range: FrameRange): Sample {
  if (getRangeLength(range) === sample.data.length) return sample;
  const loop = getLoop(sample);
  const movedLoop = loop && { start: loop.start - range.start, end: loop.end - range.start };
  return setLoop({ ...sample, data: sample.data.slice(range.start, range.end) }, movedLoop);
}

/** A loop that lies inside `range` is mirrored with it. */
export function reverseRange(sample: Sample, range: FrameRange): Sample {
  const reversedSample = processRange(sample, range, (data) => data.slice().reverse());
  const loop = getLoop(sample);
  if (!loop || loop.start < range.start || loop.end > range.end) return reversedSample;
  const offsetSum = range.start + range.end;
  return setLoop(reversedSample, { start: offsetSum - loop.end, end: offsetSum - loop.start });
}

export function normalizeRange(sample: Sample, range: FrameRange): Sample {
  return processRange(sample, range, normalizeFrames);
}

/** Levels beyond 8 bits clip. */
export function amplifyRange(sample: Sample, range: FrameRange, decibels: number): Sample {
  return processRange(sample, range, (data) => quantizeFrames(data, convertToGain(decibels)));
}

export function convertToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function fadeInRange(sample: Sample, range: FrameRange): Sample {
  return processRange(sample, range, (data) => applyRamp(data, 0, 1));
}

export function fadeOutRange(sample: Sample, range: FrameRange): Sample {
  return processRange(sample, range, (data) => applyRamp(data, 1, 0));
}

function applyRamp(data: Int8Array, firstGain: number, lastGain: number): Int8Array {
  const gainStep = (lastGain - firstGain) / (data.length - 1);
  return data.map((level, index) => Math.round(level * (firstGain + index * gainStep)));
}

/** Returns `sample` itself when `transform` changes no byte, so that no undo step is recorded. */
function processRange(
  sample: Sample,
  range: FrameRange,
  transform: (data: Int8Array) => Int8Array,
): Sample {
  const input = sample.data.subarray(range.start, range.end);
  const output = transform(input);
  if (areArraysEqual(input, output)) return sample;
  const data = sample.data.slice();
  data.set(output, range.start);
  return { ...sample, data };
}
