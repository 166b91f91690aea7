import { createRange } from '../../core/common/numbers';
import { decodeCp437, encodeCp437 } from './cp437';

test('every byte survives decoding and encoding', () => {
  const bytes = Uint8Array.from(createRange(256));
  expect(encodeCp437(decodeCp437(bytes))).toEqual(bytes);
});

test('bytes above 127 are code page 437, not Latin-1', () => {
  expect(decodeCp437(Uint8Array.of(0x81, 0xab, 0xe1, 0xfe))).toBe('ü½ß■');
});
