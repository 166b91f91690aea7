import { createRange } from '../../src/core/common/numbers';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { createCopperBars } from '../../src/core/presets/copperBars';
import { DEFAULT_FTP_PORT } from '../../src/services/retro/RetroLink';
import { DeviceStorage } from '../../src/store/retro/DeviceStorage';
import { FAKE_RETRO_HOST, FAKE_RETRO_PASSWORD, type FakeRetroLink } from '../fakes/FakeRetroLink';
import type { FakeUltimate } from '../fakes/FakeUltimate';
import type { Scenarios } from './Scenario';

const D64_SIZE = 174_848;
const SLOW_LATENCY_MS = 800;
const LARGE_DIRECTORY_FILE_COUNT = 5000;

const DIRECTORY_PATHS = ['/USB0/demos', '/USB0/games', '/USB0/party', '/USB0/party/entries'];
const FILE_SIZES = {
  '/Flash/kernal.rom': 8192,
  '/USB0/demos/Raster Weekend (final version, both sides, fixed for NTSC).D81': 819_200,
  '/USB0/demos/readme.txt': 640,
  '/USB0/games/caverns.g64': 333_744,
  '/USB0/party/intro.sid': 4200,
  '/USB0/party/scroller.prg': 12_400,
  '/USB0/party/toolkit.crt': 65_728,
  '/USB0/party/side-one.d64': D64_SIZE,
  '/USB0/party/side-two.d64': D64_SIZE,
};

function seedFiles(computer: FakeUltimate): void {
  for (const path of DIRECTORY_PATHS) computer.createDirectory(path);
  for (const [path, size] of Object.entries(FILE_SIZES)) {
    computer.writeFile(path, new Uint8Array(size));
  }
  computer.writeFile('/USB0/party/copper bars.mod', serializeModule(createCopperBars()));
}

/** Returns a scenario with a saved device that holds a few files. */
function createDeviceScenario(configureLink?: (link: FakeRetroLink) => unknown): Scenarios[string] {
  return async (services) => {
    seedFiles(services.retroLink.computer);
    configureLink?.(services.retroLink);
    const device = { host: FAKE_RETRO_HOST, ftpPort: DEFAULT_FTP_PORT };
    await new DeviceStorage(services).writeDevice(device, '');
  };
}

export const RETRO_SCENARIOS: Scenarios = {
  'c64-online': createDeviceScenario(),
  'c64-slow': createDeviceScenario((link) => (link.latencyMs = SLOW_LATENCY_MS)),
  'c64-offline': createDeviceScenario(({ computer }) => (computer.isOffline = true)),
  'c64-busy': createDeviceScenario(({ computer }) => (computer.hasFreeConnection = false)),
  'c64-refusing': createDeviceScenario(({ computer }) => (computer.isRefusing = true)),
  'c64-password': createDeviceScenario(({ computer }) => (computer.password = FAKE_RETRO_PASSWORD)),
  'c64-remote-off': createDeviceScenario(({ computer }) => (computer.isRemoteControlOn = false)),
  'c64-unreadable-directories': createDeviceScenario((link) => {
    link.stalledPath = '/USB0/demos';
    link.refusedPath = '/USB0/games';
  }),
  'c64-large-directory': createDeviceScenario(({ computer }) => {
    for (const index of createRange(LARGE_DIRECTORY_FILE_COUNT)) {
      computer.writeFile(`/USB0/tune ${index}.sid`, new Uint8Array(1024));
    }
  }),
};
