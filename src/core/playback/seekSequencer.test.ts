import { buildModule } from '../../../test/support/buildModule';
import { LOOPED_SQUARE } from '../../../test/support/sequencing';
import { seekSequencer } from './seekSequencer';

const SONG = buildModule({
  orders: [0, 1, 2, 1],
  patterns: [
    { 0: '--- -- F04', 8: 'C-2 01 C20 | --- -- F03 | --- -- F96 | --- -- E00' },
    { 4: '--- -- F05', 8: '--- -- D00' },
    { 0: '--- -- B00' },
    {},
  ],
  samples: [LOOPED_SQUARE],
});

test('a later position has the tempo that the song has there', () => {
  expect(seekSequencer(SONG, { position: 1 }).flow).toMatchObject({ speed: 3, bpm: 150 });
});

test('a later position has the notes that still sound there', () => {
  const [channel] = seekSequencer(SONG, { position: 1 }).channels;
  expect(channel).toMatchObject({ period: 428, volume: 32, voice: { isActive: true } });
});

test('a later position has the state of the LED filter', () => {
  expect(seekSequencer(SONG, { position: 1 }).isLedFilterOn).toBe(true);
});

test('a later row follows the rows above it', () => {
  expect(seekSequencer(SONG, { position: 1, rowIndex: 6 }).flow.speed).toBe(5);
});

test('a row that a break skips has the state at the start of its position', () => {
  const { flow } = seekSequencer(SONG, { position: 1, rowIndex: 20 });
  expect(flow).toMatchObject({ position: 1, rowIndex: 20, speed: 3 });
});

test('a position that is never reached has the initial tempo', () => {
  expect(seekSequencer(SONG, { position: 3 }).flow).toMatchObject({
    position: 3,
    speed: 4,
    bpm: 125,
  });
});

test('a pattern has the state of its first position', () => {
  expect(seekSequencer(SONG, { patternIndex: 2 }).flow.speed).toBe(5);
});

test('a pattern in no position has the initial tempo', () => {
  expect(seekSequencer(SONG, { patternIndex: 3 }).flow).toMatchObject({
    loopedPatternIndex: 3,
    speed: 4,
  });
});
