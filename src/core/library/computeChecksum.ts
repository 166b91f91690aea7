import { buf as updateCrc32 } from 'crc-32';

import { BYTES_PER_MEGABYTE } from '../common/formatting';
import type { Job } from '../common/Job';

/**
 * About 30 ms on Hermes. Most modules fit one chunk and so never wait for a timer, which Android
 * stops in the background.
 */
const CHUNK_SIZE = BYTES_PER_MEGABYTE;

/** Computes the CRC-32 of `bytes` as a signed integer. */
export function* computeChecksum(bytes: Uint8Array): Job<number> {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
    if (offset > 0) yield offset / bytes.length;
    checksum = updateCrc32(bytes.subarray(offset, offset + CHUNK_SIZE), checksum);
  }
  return checksum;
}
