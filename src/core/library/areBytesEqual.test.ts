import { areBytesEqual } from './areBytesEqual';

test('a difference after the last whole word is found', () => {
  expect(areBytesEqual(Uint8Array.of(1, 2, 3, 4, 5), Uint8Array.of(1, 2, 3, 4, 6))).toBe(false);
});

test('a trailing zero is a difference', () => {
  expect(areBytesEqual(Uint8Array.of(1), Uint8Array.of(1, 0))).toBe(false);
});

test('an unaligned view equals its copy', () => {
  expect(areBytesEqual(Uint8Array.of(9, 1, 2).subarray(1), Uint8Array.of(1, 2))).toBe(true);
});
