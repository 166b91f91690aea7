import { replaceElement } from '../../src/core/common/arrays';
import { createRange } from '../../src/core/common/numbers';
import {
  type Cell,
  type ChannelCount,
  createEmptyModule,
  createEmptyPattern,
  EMPTY_CELL,
  EMPTY_SAMPLE,
  MAX_PATTERN_COUNT,
  MAX_SAMPLE_LENGTH,
  MAX_SONG_LENGTH,
  type Module,
  type Pattern,
  ROW_COUNT,
  type Sample,
  SAMPLE_SLOT_COUNT,
} from '../../src/core/mod-format/Module';
import { getNotePeriod, MIN_NOTE } from '../../src/core/mod-format/notes';
import { parseCell } from '../../src/core/mod-format/parseCell';

/** Row index to cells in editor notation, such as `{ 0: 'C-3 01 C40 | --- -- F03' }`. */
type PatternText = Record<number, string>;

type ModuleOptions = {
  name?: string;
  channelCount?: ChannelCount;
  orders?: number[];
  patterns?: PatternText[];
  samples?: Sample[];
};

export function buildPattern(rows: PatternText, channelCount: ChannelCount = 4): Pattern {
  let pattern = createEmptyPattern(channelCount);
  for (const [rowIndex, text] of Object.entries(rows)) {
    const cells = text.split('|').map(parseCell);
    const row = createRange(channelCount).map((index) => cells[index] ?? EMPTY_CELL);
    pattern = replaceElement(pattern, Number(rowIndex), row);
  }
  return pattern;
}

/** Defaults to one cycle of a 32-byte square wave at full volume, without a loop. */
export function buildSample(properties: Partial<Sample> = {}): Sample {
  const data = Int8Array.from(createRange(32), (index) => (index < 16 ? 100 : -100));
  return { ...EMPTY_SAMPLE, name: 'Square', volume: 64, data, ...properties };
}

/** `orders` defaults to each pattern once. */
export function buildModule(options: ModuleOptions = {}): Module {
  const { name = 'Test song', channelCount = 4, patterns = [{}], samples = [] } = options;
  const emptyModule = createEmptyModule(channelCount, name);
  return {
    ...emptyModule,
    orders: options.orders ?? createRange(patterns.length),
    patterns: patterns.map((rows) => buildPattern(rows, channelCount)),
    samples: emptyModule.samples.map((emptySample, index) => samples[index] ?? emptySample),
  };
}

/** 8 channels, 128 positions, 100 patterns without an empty cell, 31 maximum-length samples. */
export function buildLargestModule(): Module {
  const createCell = (seed: number): Cell => ({
    period: getNotePeriod(MIN_NOTE + (seed % 36)),
    sampleNumber: 1 + (seed % SAMPLE_SLOT_COUNT),
    effect: 0xc,
    parameter: seed % 65,
  });
  const data = new Int8Array(MAX_SAMPLE_LENGTH).map((_, index) => index * 7);
  return {
    name: 'Largest module',
    channelCount: 8,
    orders: createRange(MAX_SONG_LENGTH).map((position) => position % MAX_PATTERN_COUNT),
    patterns: createRange(MAX_PATTERN_COUNT).map((patternIndex) =>
      createRange(ROW_COUNT).map((rowIndex) =>
        createRange(8).map((channelIndex) =>
          createCell(patternIndex + rowIndex * 5 + channelIndex),
        ),
      ),
    ),
    samples: createRange(SAMPLE_SLOT_COUNT).map(() => buildSample({ data: data.slice() })),
  };
}
