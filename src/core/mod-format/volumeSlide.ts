/** `x0` slides up by x and `0y` down by y; x has priority when both are set. Returns -15..15. */
export function decodeVolumeSlide(parameter: number): number {
  return parameter >> 4 || 0 - (parameter & 0x0f);
}

export function encodeVolumeSlide(step: number): number {
  return step >= 0 ? step << 4 : -step;
}
