import fc from 'fast-check';

import { ENVELOPE_LENGTH, RecordingBuffer } from './RecordingBuffer';

/** One frame is a millisecond. */
const SAMPLE_RATE = 1000;

function createBlock(...channels) {
  return {
    sampleRate: SAMPLE_RATE,
    channelData: channels.map((frames) => Float32Array.from(frames)),
  };
}

function repeatLevel(level, frameCount) {
  return Array(frameCount).fill(level);
}

function recordBlocks(blocks, options = {}) {
  const buffer = new RecordingBuffer(blocks[0], {
    startsOnSound: true,
    startDelaySeconds: 0,
    ...options,
  });
  for (const block of blocks) buffer.appendBlock(block);
  return buffer;
}

function getFrames(buffer) {
  return [...buffer.getRecordedAudio().channelData[0]];
}

test('without start on sound, leading silence is kept', () => {
  const buffer = recordBlocks([createBlock(repeatLevel(0, 100))], { startsOnSound: false });
  expect(buffer.durationSeconds).toBe(0.1);
});

test('background noise does not start the recording, however long it lasts', () => {
  const buffer = recordBlocks(Array(100).fill(createBlock(repeatLevel(0.01, 100))));
  expect(buffer).toMatchObject({ hasStarted: false, isFull: false, durationSeconds: 0 });
});

test('10 ms before the first sound are kept, wherever the blocks divide', () => {
  const frames = [...repeatLevel(0, 50), -0.5, 0.25];
  fc.assert(
    fc.property(fc.nat(frames.length), (index) => {
      const blocks = [createBlock(frames.slice(0, index)), createBlock(frames.slice(index))];
      expect(getFrames(recordBlocks(blocks))).toEqual(frames.slice(40));
    }),
    { seed: 1 },
  );
});

test('a sound on the right channel alone starts the recording', () => {
  expect(recordBlocks([createBlock([0, 0], [0, 0.5])]).hasStarted).toBe(true);
});

test('a sound during the start delay is ignored', () => {
  const blocks = [createBlock([0.5, 0.5]), createBlock([0.5, 0])];
  expect(recordBlocks(blocks, { startDelaySeconds: 0.003 }).hasStarted).toBe(false);
});

test('the recording ends at the duration that a slot holds', () => {
  const buffer = recordBlocks([createBlock(repeatLevel(0.5, 9000))]);
  expect(buffer).toMatchObject({ isFull: true, durationSeconds: 7.908 });
});

test('the envelope covers the recorded fraction of the maximum duration', () => {
  const { envelope } = recordBlocks([createBlock(repeatLevel(-0.5, 7908 / 2))]);
  expect(envelope.lastIndexOf(0.5)).toBe(ENVELOPE_LENGTH / 2 - 1);
});
