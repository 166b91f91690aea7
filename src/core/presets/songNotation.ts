import { createRange } from '../common/numbers';
import {
  type Cell,
  type ChannelCount,
  createEmptyModule,
  EMPTY_CELL,
  hasEffect,
  type Module,
  ROW_COUNT,
  ROWS_PER_BAR,
} from '../mod-format/Module';
import { parseCell } from '../mod-format/parseCell';
import { addPresetSamples, PRESET_SAMPLES, type PresetSample } from './presetSamples';

/** A cell that names its preset, since slots are assigned when the song is assembled. */
type Step = Readonly<{ cell: Cell; preset?: PresetSample }>;

/** One channel of a pattern. A track of fewer than 64 steps repeats. */
export type Track = readonly Step[];

type Song = {
  name: string;
  channelCount: ChannelCount;
  orders: number[];
  /** One track per channel for each pattern. */
  patterns: Track[][];
};

const EMPTY_STEP: Step = { cell: EMPTY_CELL };

export const EMPTY_BAR: Track = new Array<Step>(ROWS_PER_BAR).fill(EMPTY_STEP);

function parseStep(text: string, preset?: PresetSample): Step {
  if (text === '.') return EMPTY_STEP;
  const [noteName, effect = ''] = text.split(':');
  const cell = parseCell(`${noteName || '---'} -- ${effect}`);
  return noteName ? { cell, preset } : { cell };
}

/**
 * Each bar lists up to 16 rows: `A-2` is a note, `A-2:C20` a note with an effect, `:A04` an effect
 * alone and `.` an empty row. Omitted rows at the end of a bar are empty.
 */
export function parseTrack(preset: PresetSample, ...bars: string[]): Track {
  return bars.flatMap((bar) => {
    const texts = bar.trim().split(/\s+/);
    if (texts.length > ROWS_PER_BAR) {
      throw new RangeError(`bar must have at most ${ROWS_PER_BAR} rows, got "${bar}"`);
    }
    return createRange(ROWS_PER_BAR).map((index) => parseStep(texts[index] ?? '.', preset));
  });
}

function getStep(track: Track, rowIndex: number): Step {
  return track[rowIndex % track.length];
}

/** Shares one channel: in each row, the first of `tracks` that is not empty wins. */
export function mergeTracks(...tracks: Track[]): Track {
  return createRange(ROW_COUNT).map(
    (rowIndex) =>
      tracks.map((track) => getStep(track, rowIndex)).find((step) => step !== EMPTY_STEP) ??
      EMPTY_STEP,
  );
}

/** Writes `effect`, such as the vibrato `453`, into every empty row. */
export function fillEmptyRows(track: Track, effect: string): Track {
  const effectStep = parseStep(`:${effect}`);
  return track.map((step) => (step === EMPTY_STEP ? effectStep : step));
}

/** Returns `track` three rows later, with `volumeEffect` on each note that has no effect. */
export function createEchoTrack(track: Track, volumeEffect: string): Track {
  const volumeCell = parseStep(`:${volumeEffect}`).cell;
  const echoSteps = track.map((step) =>
    step.preset && !hasEffect(step.cell)
      ? { ...step, cell: { ...volumeCell, period: step.cell.period } }
      : step,
  );
  return [EMPTY_STEP, EMPTY_STEP, EMPTY_STEP, ...echoSteps];
}

/** Builds the module, with the presets that `song` uses in its first slots. */
export function assembleSong({ name, channelCount, orders, patterns }: Song): Module {
  const usedPresets = new Set(patterns.flat(2).map((step) => step.preset));
  const presets = PRESET_SAMPLES.filter((preset) => usedPresets.has(preset));
  const resolveCell = ({ cell, preset }: Step): Cell =>
    preset ? { ...cell, sampleNumber: presets.indexOf(preset) + 1 } : cell;
  return {
    ...addPresetSamples(createEmptyModule(channelCount, name), presets),
    orders,
    patterns: patterns.map((tracks) =>
      createRange(ROW_COUNT).map((rowIndex) =>
        tracks.map((track) => resolveCell(getStep(track, rowIndex))),
      ),
    ),
  };
}
