import { subDays } from 'date-fns/subDays';

import { createRange } from '../../src/core/common/numbers';
import {
  type Cell,
  CHANNEL_COUNTS,
  type ChannelCount,
  type Module,
} from '../../src/core/mod-format/Module';
import { getNotePeriod, getPeriodNote, shiftNoteIntoRange } from '../../src/core/mod-format/notes';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { createCopperBars } from '../../src/core/presets/copperBars';
import { createNeonHarbour } from '../../src/core/presets/neonHarbour';
import { getModulePath } from '../../src/services/storage/storageLayout';
import type { FakeFileStorage, StoredFile } from '../fakes/FakeFileStorage';

const SEED_MARKER_PATH = 'scenarios/demo-library';
const LARGE_LIBRARY_MODULE_COUNT = 1000;
const SHORT_SAMPLE_LENGTH = 512;
const NAME_PREFIXES = ['Neon', 'Copper', 'Glass', 'Raster', 'Night', 'Pixel', 'Amber'];
const NAME_NOUNS = ['Rain', 'Garden', 'Drive', 'Loader', 'Waltz'];

/** Stores seven modules, once: a reload keeps what the user has edited or deleted. */
export async function seedDemoLibrary(fileStorage: FakeFileStorage): Promise<void> {
  if (await fileStorage.hasFile(SEED_MARKER_PATH)) return;
  const neonHarbour = createNeonHarbour();
  const copperBars = createCopperBars();
  const modulesWithAgeInDays: [Module, number][] = [
    [neonHarbour, 0],
    [copperBars, 1],
    [createVariation(neonHarbour, 'Kitchen Breaks', 6, 1), 3],
    [createVariation(neonHarbour, 'Night Bus', 8, 2), 6],
    [createVariation(copperBars, 'Loader Tune', 4, 3), 11],
    [createVariation(neonHarbour, 'Glass Garden', 6, 4), 20],
    [createVariation(copperBars, 'Raster Rain', 4, 5), 28],
  ];
  for (const [module, ageInDays] of modulesWithAgeInDays) {
    const path = getModulePath(getDemoModuleId(module.name));
    await fileStorage.setFile(path, createStoredFile(module, ageInDays));
  }
  await fileStorage.writeFile(SEED_MARKER_PATH, '');
}

/** The modules stay in memory, so the next page load without the scenario is small again. */
export function seedLargeLibrary(fileStorage: FakeFileStorage): void {
  const song = createNeonHarbour();
  const samples = song.samples.map((sample) =>
    sample.data.length > SHORT_SAMPLE_LENGTH
      ? { ...sample, data: sample.data.slice(0, SHORT_SAMPLE_LENGTH), loopStart: 0, loopLength: 0 }
      : sample,
  );
  for (const index of createRange(LARGE_LIBRARY_MODULE_COUNT)) {
    const path = getModulePath(`large${index}-`);
    if (fileStorage.files.has(path)) continue;
    const words = [NAME_PREFIXES, NAME_NOUNS].map((options) => options[index % options.length]);
    const patterns = [song.patterns[index % song.patterns.length]];
    const module = createVariation(
      { ...song, samples, patterns },
      `${words.join(' ')} ${index + 1}`,
      CHANNEL_COUNTS[index % CHANNEL_COUNTS.length],
      index,
    );
    fileStorage.files.set(path, createStoredFile(module, index));
  }
}

export function getDemoModuleId(moduleName: string): string {
  return `demo${moduleName.replace(/ /g, '')}-`;
}

function createStoredFile(module: Module, ageInDays: number): StoredFile {
  return {
    content: serializeModule(module),
    modifiedAtMs: subDays(Date.now(), ageInDays).getTime(),
  };
}

/** Gives `song` another key, channel count and order list, which `seed` selects. */
function createVariation(
  song: Module,
  name: string,
  channelCount: ChannelCount,
  seed: number,
): Module {
  function transposeCell(cell: Cell): Cell {
    if (cell.period === 0) return cell;
    const note = getPeriodNote(cell.period) + ((seed * 5) % 12) - 6;
    return { ...cell, period: getNotePeriod(shiftNoteIntoRange(note)) };
  }
  const positions = createRange(6 + ((seed * 7) % 20));
  return {
    ...song,
    name,
    channelCount,
    orders: positions.map((position) => (position + seed) % song.patterns.length),
    patterns: song.patterns.map((pattern) =>
      pattern.map((row) => row.slice(0, channelCount).map(transposeCell)),
    ),
  };
}
