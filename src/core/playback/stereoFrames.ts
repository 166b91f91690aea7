/** Live and offline rendering share this block size, which makes their output identical. */
export const BLOCK_FRAME_COUNT = 512;

/** Long enough to hide a step, short enough to keep the attack of a drum. */
const CROSSFADE_FRAME_COUNT = 128;

export type StereoFrames = Readonly<{ left: Float32Array; right: Float32Array }>;

export function createStereoFrames(frameCount: number): StereoFrames {
  return { left: new Float32Array(frameCount), right: new Float32Array(frameCount) };
}

/** Returns a view of the block that starts at `startFrame`; the last block can be shorter. */
export function getBlockFrames({ left, right }: StereoFrames, startFrame: number): StereoFrames {
  const endFrame = startFrame + BLOCK_FRAME_COUNT;
  return { left: left.subarray(startFrame, endFrame), right: right.subarray(startFrame, endFrame) };
}

/** Adds the part of `source` that falls inside `target` when it starts at frame `offset`. */
export function addFrames(target: StereoFrames, source: StereoFrames, offset: number): void {
  const endFrame = Math.min(target.left.length, offset + source.left.length);
  for (let frame = Math.max(offset, 0); frame < endFrame; frame++) {
    target.left[frame] += source.left[frame - offset];
    target.right[frame] += source.right[frame - offset];
  }
}

/** Makes the start of `next` emerge from `previous`. Frames that are equal stay unchanged. */
export function crossfadeFrames(previous: StereoFrames, next: StereoFrames): void {
  for (let frame = 0; frame < CROSSFADE_FRAME_COUNT; frame++) {
    const weight = 1 - frame / CROSSFADE_FRAME_COUNT;
    next.left[frame] += (previous.left[frame] - next.left[frame]) * weight;
    next.right[frame] += (previous.right[frame] - next.right[frame]) * weight;
  }
}

export function fadeOutFrames({ left, right }: StereoFrames): void {
  for (let frame = 0; frame < left.length; frame++) {
    const gain = 1 - frame / left.length;
    left[frame] *= gain;
    right[frame] *= gain;
  }
}
