import type { PreviewServices } from '../createPreviewServices';
import { HARDWARE_SCENARIOS } from './hardwareScenarios';
import { LIBRARY_SCENARIOS } from './libraryScenarios';
import { LINK_SCENARIOS } from './linkScenarios';
import { MIDI_SCENARIOS } from './midiScenarios';
import { RECORDER_SCENARIOS } from './recorderScenarios';
import { RETRO_SCENARIOS } from './retroScenarios';
import { SAMPLING_SCENARIOS } from './samplingScenarios';
import { type Scenarios, storeSettings } from './Scenario';

const SCENARIOS: Scenarios = {
  'follow-system-theme': (services) => storeSettings(services, { followsSystemTheme: true }),
  android: ({ system }) => {
    system.platform = 'android';
  },
  'sheets-crash': ({ system }) => {
    system.interceptBackButton = () => {
      throw new Error('scenario sheets-crash makes every sheet throw');
    };
  },
  ...LIBRARY_SCENARIOS,
  ...RECORDER_SCENARIOS,
  ...SAMPLING_SCENARIOS,
  ...LINK_SCENARIOS,
  ...MIDI_SCENARIOS,
  ...RETRO_SCENARIOS,
  ...HARDWARE_SCENARIOS,
};

/** Applies the scenarios that the preview's URL lists, as in `?scenario=first,second`. */
export async function applyScenarios(services: PreviewServices, names: string[]): Promise<void> {
  for (const name of names) {
    if (!(name in SCENARIOS)) {
      throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${name}`);
    }
    await SCENARIOS[name](services);
  }
}
