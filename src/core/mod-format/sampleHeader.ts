import { SAMPLE_HEADER_SIZE } from './fileLayout';
import { MAX_SAMPLE_NAME_LENGTH, MAX_VOLUME, MIN_LOOP_LENGTH, type Sample } from './Module';
import { decodeName, encodeName } from './names';

const LENGTH_OFFSET = 22;
const FINETUNE_OFFSET = 24;
const VOLUME_OFFSET = 25;
const LOOP_START_OFFSET = 26;
const LOOP_LENGTH_OFFSET = 28;
const WORD_SIZE = 2;

/** A loop that overshoots the sample by no more than this many bytes is a rounding error. */
const LOOP_END_TOLERANCE = 4;

type Loop = Pick<Sample, 'loopStart' | 'loopLength'>;
export type SampleHeader = Omit<Sample, 'data' | 'source'> & { length: number };

/** Converts the low nibble of `byte` from two's complement to -8..7. */
export function decodeFinetune(byte: number): number {
  const nibble = byte & 0x0f;
  return nibble < 8 ? nibble : nibble - 16;
}

/** Decodes a 30-byte header and brings every value into range. */
export function decodeSampleHeader(header: Uint8Array): SampleHeader {
  const view = new DataView(header.buffer, header.byteOffset, SAMPLE_HEADER_SIZE);
  const length = view.getUint16(LENGTH_OFFSET) * WORD_SIZE;
  const storedLoop = {
    loopStart: view.getUint16(LOOP_START_OFFSET) * WORD_SIZE,
    loopLength: view.getUint16(LOOP_LENGTH_OFFSET) * WORD_SIZE,
  };
  return {
    name: decodeName(header.subarray(0, MAX_SAMPLE_NAME_LENGTH)),
    length,
    finetune: decodeFinetune(header[FINETUNE_OFFSET]),
    volume: Math.min(header[VOLUME_OFFSET], MAX_VOLUME),
    ...repairLoop(storedLoop, length),
  };
}

function repairLoop(storedLoop: Loop, sampleLength: number): Loop {
  let { loopStart } = storedLoop;
  const excess = loopStart + storedLoop.loopLength - sampleLength;
  // Soundtracker stored the loop start in bytes instead of words; halving it makes the loop fit.
  const isStartInBytes =
    excess === loopStart / 2 || (excess > LOOP_END_TOLERANCE && excess < loopStart / 2);
  if (isStartInBytes) loopStart = (loopStart / 2) & ~1;

  const loopLength = Math.min(storedLoop.loopLength, sampleLength - loopStart);
  return loopLength < MIN_LOOP_LENGTH ? { loopStart: 0, loopLength: 0 } : { loopStart, loopLength };
}

/** Writes each edited field; an unedited field keeps its original bytes, in range or not. */
export function encodeSampleHeader(sample: Sample): Uint8Array {
  const sourceHeader = sample.source?.header;
  const original = sourceHeader && decodeSampleHeader(sourceHeader);
  const header = sourceHeader?.slice() ?? new Uint8Array(SAMPLE_HEADER_SIZE);
  const view = new DataView(header.buffer);

  view.setUint16(LENGTH_OFFSET, sample.data.length / WORD_SIZE);
  if (sample.name !== original?.name) header.set(encodeName(sample.name, MAX_SAMPLE_NAME_LENGTH));
  if (sample.finetune !== original?.finetune) header[FINETUNE_OFFSET] = sample.finetune & 0x0f;
  if (sample.volume !== original?.volume) header[VOLUME_OFFSET] = sample.volume;
  if (
    sample.data.length !== original?.length ||
    sample.loopStart !== original.loopStart ||
    sample.loopLength !== original.loopLength
  ) {
    view.setUint16(LOOP_START_OFFSET, sample.loopStart / WORD_SIZE);
    // One word marks a one-shot sample; Paula reads 0 as 65,536 words.
    view.setUint16(LOOP_LENGTH_OFFSET, Math.max(sample.loopLength / WORD_SIZE, 1));
  }
  return header;
}
