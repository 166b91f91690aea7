import { BLOCK_FRAME_COUNT } from './stereoFrames';

/** A step reaches this many frames past the one in which it happens. */
const STEP_TAIL_FRAME_COUNT = 2;
const BUS_LENGTH = BLOCK_FRAME_COUNT + STEP_TAIL_FRAME_COUNT;

/** Nearly every voice is at one of these three positions, and so is synthesized once. */
export const BusOffset = { Left: 0, Center: BUS_LENGTH, Right: 2 * BUS_LENGTH } as const;

/**
 * Scratch space that every mixer uses between `beginBlock` and `finishBlock`. A JIT compiles the
 * inner loops to much faster code when their buffer is a constant.
 */
export const MIX_BUFFER = new Float64Array(3 * BUS_LENGTH);

export const LEFT_BUS = MIX_BUFFER.subarray(BusOffset.Left, BusOffset.Center);
export const CENTER_BUS = MIX_BUFFER.subarray(BusOffset.Center, BusOffset.Right);
export const RIGHT_BUS = MIX_BUFFER.subarray(BusOffset.Right);

const HEAD_INDICES = Object.values(BusOffset).flatMap((offset) => [offset, offset + 1]);

export const SILENT_TAILS: readonly number[] = HEAD_INDICES.map(() => 0);

/** Returns the values that reach into the next block. */
export function readBusTails(): number[] {
  return HEAD_INDICES.map((index) => MIX_BUFFER[index + BLOCK_FRAME_COUNT]);
}

/** Clears the buses, except for the `tails` of the previous block. */
export function resetBuses(tails: readonly number[]): void {
  MIX_BUFFER.fill(0);
  for (let index = 0; index < tails.length; index++) MIX_BUFFER[HEAD_INDICES[index]] = tails[index];
}
