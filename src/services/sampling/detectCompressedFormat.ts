import { readId } from '../../core/sampling/audio-files/chunks';
import { isCompressedCaf } from '../../core/sampling/audio-files/parseCaf';
import { skipId3Tag } from '../../core/sampling/audio-files/skipId3Tag';
import type { CompressedFormat } from '../audio/AudioShare';

/** Recognizes a format of the platform's decoder by its content, since extensions can be wrong. */
export function detectCompressedFormat(bytes: Uint8Array): CompressedFormat | null {
  const file = skipId3Tag(bytes);
  const id = readId(file, 0);
  if (id === 'fLaC') return 'flac';
  if (isCompressedCaf(file)) return 'caf';
  if (readId(file, 4) === 'ftyp') return 'm4a';
  // Padding can follow the tag, so a tagged MP3 need not continue with a frame header.
  const isTaggedMp3 = file.length < bytes.length && id !== 'RIFF' && id !== 'FORM';
  return isTaggedMp3 || hasLayer3FrameHeader(file) ? 'mp3' : null;
}

/** An MPEG audio frame starts with 11 set bits, 2 version bits and the layer, 01 for Layer III. */
function hasLayer3FrameHeader(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && (bytes[1] & 0b1110_0110) === 0b1110_0010;
}
