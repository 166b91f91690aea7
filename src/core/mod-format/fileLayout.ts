import { ROW_COUNT } from './Module';

export const SAMPLE_HEADERS_OFFSET = 20;
export const SAMPLE_HEADER_SIZE = 30;
export const SONG_LENGTH_OFFSET = 950;
export const RESTART_BYTE_OFFSET = 951;
export const ORDER_TABLE_OFFSET = 952;
export const TAG_OFFSET = 1080;
export const PATTERNS_OFFSET = 1084;
export const CELL_SIZE = 4;

/** With `patternIndex` equal to the pattern count, this is the offset of the sample data. */
export function getPatternOffset(patternIndex: number, channelCount: number): number {
  return PATTERNS_OFFSET + patternIndex * ROW_COUNT * channelCount * CELL_SIZE;
}
