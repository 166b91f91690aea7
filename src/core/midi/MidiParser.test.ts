import fc from 'fast-check';

import { MidiParser } from './MidiParser';

const MIDDLE_C_ON = { kind: 'noteOn', channel: 1, note: 60, velocity: 100 };
const FUZZ_PARAMETERS = { seed: 1, numRuns: 300 };

function parseChunks(...chunks) {
  const parser = new MidiParser();
  return chunks.flatMap((chunk) => parser.parseBytes(Uint8Array.from(chunk)));
}

test('the low nibble of the status is the channel', () => {
  expect(parseChunks([0x8f, 60, 64])).toEqual([{ kind: 'noteOff', channel: 16, note: 60 }]);
});

test('a note-on with velocity 0 is a note-off', () => {
  expect(parseChunks([0x90, 60, 0])).toEqual([{ kind: 'noteOff', channel: 1, note: 60 }]);
});

test('running status repeats the last status', () => {
  expect(parseChunks([0x90, 60, 100, 64, 100])).toEqual([
    MIDDLE_C_ON,
    { ...MIDDLE_C_ON, note: 64 },
  ]);
});

test('a message can be split over chunks', () => {
  expect(parseChunks([0x90], [60], [100])).toEqual([MIDDLE_C_ON]);
});

test('real-time bytes inside a message are ignored', () => {
  expect(parseChunks([0x90, 0xf8, 60, 0xfe, 100])).toEqual([MIDDLE_C_ON]);
});

test('SysEx data is skipped and cancels running status', () => {
  expect(parseChunks([0x90, 60, 100, 0xf0, 1, 2], [3, 4, 0xf7, 64, 100])).toEqual([MIDDLE_C_ON]);
});

test('a status byte discards an incomplete message', () => {
  expect(parseChunks([0x91, 64, 0x90, 60, 100])).toEqual([MIDDLE_C_ON]);
});

test.each([0xc0, 0xd0])('status %i has one data byte', (status) => {
  expect(parseChunks([status, 5, 6])).toHaveLength(2);
});

test.each([120, 123])('controller %i ends all notes', (controller) => {
  expect(parseChunks([0xb2, controller, 0])).toEqual([{ kind: 'allNotesOff', channel: 3 }]);
});

describe('on random bytes', () => {
  const chunks = fc.array(
    fc.array(fc.integer({ min: 0, max: 255 }), { maxLength: 40, size: 'max' }),
  );

  test('chunk boundaries and real-time bytes do not change the result', () => {
    const property = fc.property(chunks, (byteChunks) => {
      const interleavedBytes = byteChunks.flat().flatMap((byte) => [byte, 0xf8]);
      expect(parseChunks(interleavedBytes)).toEqual(parseChunks(...byteChunks));
    });
    fc.assert(property, FUZZ_PARAMETERS);
  });

  test('every field is in its range', () => {
    const isInRange = ({ channel, note = 0, velocity = 1 }) =>
      channel >= 1 && channel <= 16 && note <= 127 && velocity >= 1 && velocity <= 127;
    const property = fc.property(chunks, (byteChunks) =>
      parseChunks(...byteChunks).every(isInRange),
    );
    fc.assert(property, FUZZ_PARAMETERS);
  });

  test('the next complete message is parsed', () => {
    const property = fc.property(chunks, (byteChunks) => {
      expect(parseChunks(...byteChunks, [0x90, 60, 100]).at(-1)).toEqual(MIDDLE_C_ON);
    });
    fc.assert(property, FUZZ_PARAMETERS);
  });
});
