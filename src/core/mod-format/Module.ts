export const ROW_COUNT = 64;
export const SAMPLE_SLOT_COUNT = 31;
export const MAX_PATTERN_COUNT = 100;
export const MAX_SONG_LENGTH = 128;
export const MAX_SAMPLE_LENGTH = 131_070;
export const MIN_LOOP_LENGTH = 4;
export const MAX_VOLUME = 64;
export const MIN_FINETUNE = -8;
export const MAX_FINETUNE = 7;
export const FINETUNE_STEPS_PER_OCTAVE = 96;
export const MAX_MODULE_NAME_LENGTH = 20;
export const MAX_SAMPLE_NAME_LENGTH = 22;

/** The format has no time signature; trackers assume this one. */
export const ROWS_PER_BEAT = 4;
export const ROWS_PER_BAR = 16;

export const CHANNEL_COUNTS = [4, 6, 8] as const;
export type ChannelCount = (typeof CHANNEL_COUNTS)[number];

export type Cell = Readonly<{
  /** Amiga period at finetune 0, 0..4095; 0 is no note. `getPeriodNote` derives the note. */
  period: number;
  /** 1-based slot; 0 is no sample change. Files can hold up to 255. */
  sampleNumber: number;
  /** 0..15. */
  effect: number;
  /** 0..255. */
  parameter: number;
}>;

/** One cell per channel. */
export type Row = readonly Cell[];

/** `ROW_COUNT` rows. */
export type Pattern = readonly Row[];

/** Every field is in range, also when the file's value was not. `data` is never mutated. */
export type Sample = Readonly<{
  name: string;
  /** Even length, at most `MAX_SAMPLE_LENGTH`; length 0 is an empty slot. */
  data: Int8Array;
  volume: number;
  finetune: number;
  /** In bytes, even; 0 without a loop. */
  loopStart: number;
  /** In bytes, even; 0 is no loop, otherwise at least `MIN_LOOP_LENGTH`. */
  loopLength: number;
  /** The sample as parsed, so that unedited fields are saved with their original bytes. */
  source?: Readonly<{ header: Uint8Array; data: Int8Array }>;
}>;

/** File content that the editor does not show and that saving must preserve. */
export type ModuleSource = Readonly<{
  title: Uint8Array;
  tag: string;
  songLength: number;
  restartByte: number;
  orderTable: Uint8Array;
  patternCount: number;
  trailingBytes: Uint8Array;
}>;

/** Immutable; an edited module shares unchanged patterns, rows and samples with its predecessor. */
export type Module = Readonly<{
  name: string;
  channelCount: ChannelCount;
  /** The pattern index of each position; 1..`MAX_SONG_LENGTH` entries. */
  orders: readonly number[];
  patterns: readonly Pattern[];
  /** `SAMPLE_SLOT_COUNT` entries; sample number n is `samples[n - 1]`. */
  samples: readonly Sample[];
  source?: ModuleSource;
}>;

export const EMPTY_CELL: Cell = { period: 0, sampleNumber: 0, effect: 0, parameter: 0 };

export const EMPTY_SAMPLE: Sample = {
  name: '',
  data: new Int8Array(0),
  volume: 0,
  finetune: 0,
  loopStart: 0,
  loopLength: 0,
};

/** Only `000` is an empty effect column; `037` is an arpeggio. */
export function hasEffect(cell: Cell): boolean {
  return cell.effect !== 0 || cell.parameter !== 0;
}

export function createEmptyPattern(channelCount: ChannelCount): Pattern {
  const row: Row = new Array<Cell>(channelCount).fill(EMPTY_CELL);
  return new Array<Row>(ROW_COUNT).fill(row);
}

export function createEmptyModule(channelCount: ChannelCount, name = ''): Module {
  return {
    name,
    channelCount,
    orders: [0],
    patterns: [createEmptyPattern(channelCount)],
    samples: new Array<Sample>(SAMPLE_SLOT_COUNT).fill(EMPTY_SAMPLE),
  };
}
