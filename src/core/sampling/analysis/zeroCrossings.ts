import { roundToEven } from '../FrameRange';

/** Tells whether the data rises through zero within one byte of the even `offset`. */
export function isRisingCrossing(data: Int8Array, offset: number): boolean {
  return offset > 0 && offset < data.length && data[offset - 1] < 0 && data[offset + 1] >= 0;
}

/**
 * Returns the nearest even offset at a rising zero crossing or an end of `data`, so that two
 * snapped offsets have the same slope. Returns `offset` when none is within `maxDistance`.
 */
export function snapToZeroCrossing(data: Int8Array, offset: number, maxDistance: number): number {
  const origin = roundToEven(offset);
  const isTarget = (candidate: number): boolean =>
    candidate === 0 || candidate === data.length || isRisingCrossing(data, candidate);
  for (let distance = 0; distance <= maxDistance; distance += 2) {
    if (isTarget(origin - distance)) return origin - distance;
    if (isTarget(origin + distance)) return origin + distance;
  }
  return offset;
}
