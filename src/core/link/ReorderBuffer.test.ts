import { ReorderBuffer } from './ReorderBuffer';

let reorderBuffer;

/** Two mono frames, whose values are the sequence number, of 200 microbeats each. */
function createBuffer(sequenceNumber, changes = {}) {
  const microbeats = sequenceNumber * 400;
  return {
    chunks: [{ sequenceNumber, frameCount: 2, microbeats, beatDurationUs: 500_000 }],
    sampleRate: 10_000,
    channelCount: 1,
    sampleBytes: Uint8Array.of(0, sequenceNumber, 0, sequenceNumber),
    ...changes,
  };
}

function addBuffers(...sequenceNumbers) {
  for (const sequenceNumber of sequenceNumbers)
    reorderBuffer.addBuffer(createBuffer(sequenceNumber));
}

function takeSamples() {
  return Array.from(reorderBuffer.takeAudio().channelData[0], (sample) => sample * 32_768);
}

beforeEach(() => {
  reorderBuffer = new ReorderBuffer();
});

test('there is no audio before the first buffer', () => {
  expect(reorderBuffer.takeAudio()).toBeNull();
});

test('buffers come out in sequence', () => {
  addBuffers(2, 1, 3);
  expect(takeSamples()).toEqual([1, 1, 2, 2, 3, 3]);
});

test('a duplicate is dropped', () => {
  addBuffers(1, 1, 2);
  expect(takeSamples()).toEqual([1, 1, 2, 2]);
});

test('a buffer waits one call for its late predecessor', () => {
  addBuffers(1, 3);
  takeSamples();
  addBuffers(2);
  expect(takeSamples()).toEqual([2, 2, 3, 3]);
});

test('lost buffers become silence of the same length', () => {
  addBuffers(1, 4);
  takeSamples();
  expect(takeSamples()).toEqual([0, 0, 0, 0, 4, 4]);
});

test('the silence for a huge gap is bounded', () => {
  addBuffers(1, 2 ** 40);
  takeSamples();
  expect(reorderBuffer.takeAudio().channelData[0].length).toBe(500_002);
});

test('a change of sample rate starts a new block', () => {
  addBuffers(1);
  reorderBuffer.addBuffer(createBuffer(2, { sampleRate: 44_100 }));
  const blocks = [reorderBuffer.takeAudio(), reorderBuffer.takeAudio()];
  expect(blocks.map((block) => block.sampleRate)).toEqual([10_000, 44_100]);
});
