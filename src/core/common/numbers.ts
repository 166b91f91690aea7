export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns `value` modulo `length`, in 0 <= result < length also for a negative `value`. */
export function wrapNumber(value: number, length: number): number {
  'worklet';
  return ((value % length) + length) % length;
}

/** Returns the integers 0..count-1. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function assertIntegerInRange(
  name: string,
  value: number,
  minimum: number,
  maximum: number,
): void {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RangeError(`${name} must be in ${minimum}..${maximum}, got ${value}`);
  }
}
