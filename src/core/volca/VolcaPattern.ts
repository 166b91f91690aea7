import { encodeLatin1 } from '../common/latin1';

export const STEP_COUNT = 16;
export const PART_COUNT = 10;
export const PATTERN_SLOT_COUNT = 10;
/** A part addresses this many sample slots on both models. */
export const PART_SAMPLE_SLOT_COUNT = 100;

export const MAX_PARAMETER_VALUE = 127;
/** A speed of 40..88 is this value plus semitones. */
export const NEUTRAL_SPEED = 64;

export const PartFlag = { Motion: 0x01, Loop: 0x02, Audible: 0x10 } as const;

/** Where each parameter that the app sets is stored. Two lanes are a step's start and end. */
export const PARAMETER_LAYOUT = [
  { name: 'level', parameterIndex: 0, laneIndices: [0, 1], laneOffset: 128 },
  { name: 'speed', parameterIndex: 2, laneIndices: [4, 5], laneOffset: 0 },
  { name: 'startPoint', parameterIndex: 8, laneIndices: [11], laneOffset: 128 },
] as const;

export type VolcaPart = Readonly<{
  slot: number;
  /** Bit 0 is the first step. */
  triggerMask: number;
  /** The 11 knob values, from level to high cut. */
  parameters: readonly number[];
  flags: number;
  /** Lane index to its 16 stored bytes. */
  motionLanes: Readonly<Record<number, readonly number[]>>;
}>;

/** Parts that `parts` omits are `DEFAULT_PART`. */
export type VolcaPattern = Readonly<{ activeStepMask: number; parts: readonly VolcaPart[] }>;

export const DEFAULT_PART: VolcaPart = {
  slot: 0,
  triggerMask: 0,
  parameters: [127, 64, 64, 0, 127, 64, 0, 127, 0, 127, 127],
  flags: PartFlag.Audible,
  motionLanes: {},
};

const HEADER_LENGTH = 32;
const PART_LENGTH = 256;
const PATTERN_LENGTH = 2624;
const MOTION_OFFSET = 32;
const DEVICE_CODE = 0x33b8;

function serializePart(part: VolcaPart): Uint8Array {
  const bytes = new Uint8Array(PART_LENGTH);
  const view = new DataView(bytes.buffer);
  view.setUint16(0, part.slot, true);
  view.setUint16(2, part.triggerMask, true);
  bytes.set([MAX_PARAMETER_VALUE, ...part.parameters, part.flags], 8);
  for (const [laneIndex, lane] of Object.entries(part.motionLanes)) {
    bytes.set(lane, MOTION_OFFSET + Number(laneIndex) * STEP_COUNT);
  }
  return bytes;
}

export function serializeVolcaPattern({ activeStepMask, parts }: VolcaPattern): Uint8Array {
  const bytes = new Uint8Array(PATTERN_LENGTH);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeLatin1('PTST'));
  view.setUint16(4, DEVICE_CODE, true);
  view.setUint16(8, activeStepMask, true);
  for (let index = 0; index < PART_COUNT; index++) {
    bytes.set(serializePart(parts[index] ?? DEFAULT_PART), HEADER_LENGTH + index * PART_LENGTH);
  }
  bytes.set(encodeLatin1('PTED'), PATTERN_LENGTH - 4);
  return bytes;
}
