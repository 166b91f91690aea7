import { buf as computeCrc32 } from 'crc-32';

import { completeJob } from '../common/Job';
import { computeChecksum } from './computeChecksum';

test.each([0, 1000, 2_500_000])('the checksum of %i bytes is their CRC-32', (byteCount) => {
  const bytes = new Uint8Array(byteCount).fill(7);
  expect(completeJob(computeChecksum(bytes))).toBe(computeCrc32(bytes));
});
