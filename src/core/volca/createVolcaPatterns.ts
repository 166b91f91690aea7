import { createRange } from '../common/numbers';
import type { Sample } from '../mod-format/Module';
import { isLoopedWhole, type StepEvent, type Voice } from './collectVoices';
import type { PatternMapping } from './mapPattern';
import {
  DEFAULT_PART,
  PARAMETER_LAYOUT,
  PartFlag,
  STEP_COUNT,
  type VolcaPart,
  type VolcaPattern,
} from './VolcaPattern';

/** Holds each event until the next. The pattern repeats, so its start holds the last event. */
function holdEvents({ events }: Voice, stepCount: number): StepEvent[] {
  const definedEvents = events.filter((event) => event !== undefined);
  let heldEvent = definedEvents[definedEvents.length - 1];
  return createRange(stepCount).map((stepIndex) => {
    heldEvent = events[stepIndex] ?? { ...heldEvent, isTriggered: false };
    return heldEvent;
  });
}

/** A constant parameter is a knob value; one that varies is a motion sequence. */
function createPart(steps: StepEvent[], sample: Sample, slot: number): VolcaPart {
  const parameters = [...DEFAULT_PART.parameters];
  const motionLanes: Record<number, number[]> = {};
  let flags = PartFlag.Audible | (isLoopedWhole(sample) ? PartFlag.Loop : 0);
  for (const { name, parameterIndex, laneIndices, laneOffset } of PARAMETER_LAYOUT) {
    const values = steps.map((step) => step[name]);
    parameters[parameterIndex] = values[0];
    if (values.every((value) => value === values[0])) continue;
    flags |= PartFlag.Motion;
    for (const laneIndex of laneIndices) {
      motionLanes[laneIndex] = values.map((value) => value + laneOffset);
    }
  }
  const triggerMask = steps.reduce(
    (mask, step, stepIndex) => (step.isTriggered ? mask | (1 << stepIndex) : mask),
    0,
  );
  return { slot, triggerMask, parameters, flags, motionLanes };
}

/** Returns one pattern per 16 rows, each with the same parts. */
export function createVolcaPatterns(
  { voices, rowCount, pageCount }: PatternMapping,
  samples: readonly Sample[],
  getSlot: (sampleNumber: number) => number,
): VolcaPattern[] {
  const stepsByVoice = voices.map((voice) => holdEvents(voice, pageCount * STEP_COUNT));
  return createRange(pageCount).map((pageIndex) => {
    const start = pageIndex * STEP_COUNT;
    const parts = voices.map(({ sampleNumber }, voiceIndex) => {
      const steps = stepsByVoice[voiceIndex].slice(start, start + STEP_COUNT);
      return createPart(steps, samples[sampleNumber - 1], getSlot(sampleNumber));
    });
    return { activeStepMask: (1 << Math.min(rowCount - start, STEP_COUNT)) - 1, parts };
  });
}
