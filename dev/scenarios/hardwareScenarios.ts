import {
  createEmptyModule,
  MAX_SAMPLE_LENGTH,
  type Module,
} from '../../src/core/mod-format/Module';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { PRESETS } from '../../src/core/presets/presetSamples';
import { getModulePath } from '../../src/services/storage/storageLayout';
import { getDemoModuleId } from './demoLibrary';
import type { Scenarios } from './Scenario';

const LONG_SAMPLE_COUNT = 16;
const UNPLUG_DELAY_MS = 3000;

/** More than a volca sample holds, and each sample longer than an oscillator. */
function createLongSampleModule(): Module {
  const module = createEmptyModule(4, 'Harbour field sounds');
  const bell = PRESETS.glassBell.getSample();
  const data = new Int8Array(MAX_SAMPLE_LENGTH).map(
    (_, index) => bell.data[index % bell.data.length],
  );
  const samples = module.samples.map((sample, index) =>
    index < LONG_SAMPLE_COUNT
      ? { ...bell, name: `Bell buoy at night, ${index + 1}`, data }
      : sample,
  );
  return { ...module, samples };
}

export const HARDWARE_SCENARIOS: Scenarios = {
  'low-volume': ({ audioEngine }) => {
    audioEngine.outputVolume = 0.45;
  },
  'speaker-output': ({ audioEngine }) => audioEngine.setOutputRoute('speaker'),
  'cable-unplugs': ({ audioEngine, transferOut }) => {
    transferOut.onPlaybackStart = () => {
      setTimeout(() => audioEngine.setOutputRoute('speaker'), UNPLUG_DELAY_MS);
    };
  },
  'hardware-limits': ({ fileStorage }) => {
    for (const module of [createLongSampleModule(), createEmptyModule(4, 'Blank')]) {
      const file = { content: serializeModule(module), modifiedAtMs: Date.now() };
      fileStorage.files.set(getModulePath(getDemoModuleId(module.name)), file);
    }
  },
};
