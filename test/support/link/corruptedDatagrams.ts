import fc from 'fast-check';

import { CAPTURED_DATAGRAMS } from './capturedDatagrams';

/** Captured datagrams with up to four replaced bytes, half of them also truncated. */
export const corruptedDatagramArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.values(CAPTURED_DATAGRAMS)),
    fc.array(fc.tuple(fc.nat(127), fc.nat(255)), { maxLength: 4 }),
    fc.option(fc.nat(127), { nil: undefined, freq: 2 }),
  )
  .map(([original, replacements, length]) => {
    const bytes = original.slice();
    for (const [index, value] of replacements) bytes[index % bytes.length] = value;
    return bytes.subarray(0, length);
  });
