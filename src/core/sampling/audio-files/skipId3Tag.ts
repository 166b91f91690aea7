import { readId } from './chunks';

const HEADER_SIZE = 10;

/** Returns the bytes after a leading ID3v2 tag, which taggers put before files of any format. */
export function skipId3Tag(bytes: Uint8Array): Uint8Array {
  if (!readId(bytes, 0).startsWith('ID3')) return bytes;
  // The header ends with the body's size in four 7-bit digits.
  const sizeDigits = bytes.subarray(HEADER_SIZE - 4, HEADER_SIZE);
  return bytes.subarray(HEADER_SIZE + sizeDigits.reduce((size, digit) => size * 128 + digit, 0));
}
