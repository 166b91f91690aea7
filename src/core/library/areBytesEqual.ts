import { areArraysEqual } from '../common/arrays';

/** Compares whole files four bytes at a time, since Hermes interprets the loop. */
export function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && areArraysEqual(copyToWords(first), copyToWords(second));
}

function copyToWords(bytes: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(bytes.length / Int32Array.BYTES_PER_ELEMENT));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}
