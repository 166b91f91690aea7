/** Returns the first rule of the module format that `sample` breaks, or null. */
export function findSampleViolation({ data, volume, finetune, loopStart, loopLength }) {
  const resultsByRule = {
    'even length': data.length % 2 === 0,
    'length at most 131,070': data.length <= 131_070,
    'volume in 0..64': Number.isInteger(volume) && volume >= 0 && volume <= 64,
    'finetune in -8..7': Number.isInteger(finetune) && finetune >= -8 && finetune <= 7,
    'even loop points': loopStart % 2 === 0 && loopLength % 2 === 0,
    'loop inside the data': loopStart >= 0 && loopStart + loopLength <= data.length,
    'no loop or one of at least 4 bytes': loopLength >= 4 || loopStart + loopLength === 0,
  };
  return Object.keys(resultsByRule).find((rule) => !resultsByRule[rule]) ?? null;
}
