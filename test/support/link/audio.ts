import { createHash } from 'node:crypto';

import { createNoise } from '../signals';

const SAMPLE_RATE = 48_000;
const CHUNK_DURATION_MS = 20;
const CHUNK_FRAME_COUNT = 960;

/** Two different sides of full-scale noise that 16 bits hold exactly. */
export function createPcm16Noise(durationSeconds) {
  const frameCount = durationSeconds * SAMPLE_RATE;
  const integers = new Int16Array(createNoise(2 * frameCount, 32_767));
  const samples = new Float32Array(integers).map((value) => value / 32_768);
  return [samples.subarray(0, frameCount), samples.subarray(frameCount)];
}

/** Sends from a `SimulatedNetwork` peer in simulated real time, and waits for the delivery. */
export function streamAudio({ session, host }, [left, right]) {
  for (let start = 0; start < left.length; start += CHUNK_FRAME_COUNT) {
    session.sendAudio({
      timeMs: host.getTimeMs(),
      sampleRate: SAMPLE_RATE,
      left: left.subarray(start, start + CHUNK_FRAME_COUNT),
      right: right.subarray(start, start + CHUNK_FRAME_COUNT),
    });
    jest.advanceTimersByTime(CHUNK_DURATION_MS);
  }
  jest.advanceTimersByTime(200);
}

/** Joins the stereo blocks that `onAudio` receives. */
export function collectAudio() {
  const blocks = [];
  const joinSide = (side) => {
    const bytes = Buffer.concat(blocks.map((block) => Buffer.from(block.channelData[side].buffer)));
    return new Float32Array(new Uint8Array(bytes).buffer);
  };
  return { onAudio: (block) => blocks.push(block), getChannelData: () => [0, 1].map(joinSide) };
}

/** Jest compares long arrays slowly. */
export function hashSamples(samples) {
  return createHash('sha256').update(samples).digest('hex');
}
