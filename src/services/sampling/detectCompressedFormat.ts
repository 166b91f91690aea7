import { readId } from '../../core/sampling/audio-files/chunks';
import type { CompressedFormat } from '../audio/AudioShare';

const ID3_HEADER_SIZE = 10;

/** Recognizes a format of the platform's decoder by its content, since extensions can be wrong. */
export function detectCompressedFormat(bytes: Uint8Array): CompressedFormat | null {
  const tagSize = getId3TagSize(bytes);
  if (readId(bytes, tagSize) === 'fLaC') return 'flac';
  if (readId(bytes, 0) === 'caff') return 'caf';
  if (readId(bytes, 4) === 'ftyp') return 'm4a';
  return tagSize > 0 || hasLayer3FrameHeader(bytes) ? 'mp3' : null;
}

/** Returns 0 without a tag. The header ends with the body's size in four 7-bit digits. */
function getId3TagSize(bytes: Uint8Array): number {
  if (!readId(bytes, 0).startsWith('ID3')) return 0;
  const sizeDigits = bytes.subarray(ID3_HEADER_SIZE - 4, ID3_HEADER_SIZE);
  return ID3_HEADER_SIZE + sizeDigits.reduce((size, digit) => size * 128 + digit, 0);
}

/** An MPEG audio frame starts with 11 set bits, 2 version bits and the layer, 01 for Layer III. */
function hasLayer3FrameHeader(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && (bytes[1] & 0b1110_0110) === 0b1110_0010;
}
