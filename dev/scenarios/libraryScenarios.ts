import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { createCopperBars } from '../../src/core/presets/copperBars';
import { ModuleRepository } from '../../src/services/storage/ModuleRepository';
import type { PreviewServices } from '../createPreviewServices';
import { FAKE_CLOUD_DIRECTORY } from '../fakes/FakeCloudStorage';
import { getDemoModuleId, seedDemoLibrary, seedLargeLibrary } from './demoLibrary';
import { type Scenarios, storeSettings } from './Scenario';

const CLOUD_MODULE_NAMES = ['Glass Garden', 'Night Bus', 'Copper Bars'];
const SLOW_STORAGE_DELAY_MS = 4000;

export const LIBRARY_SCENARIOS: Scenarios = {
  'demo-library': ({ fileStorage }) => seedDemoLibrary(fileStorage),
  'large-library': ({ fileStorage }) => seedLargeLibrary(fileStorage),
  'save-fails': async ({ fileStorage }) => {
    await seedDemoLibrary(fileStorage);
    fileStorage.isDiskFull = true;
  },
  'storage-unreadable': ({ fileStorage }) => {
    fileStorage.isUnreadable = true;
  },
  'storage-slow': ({ fileStorage }) => {
    fileStorage.listingDelayMs = SLOW_STORAGE_DELAY_MS;
  },
  'incoming-module': ({ fileExchange }) => {
    const bytes = serializeModule({ ...createCopperBars(), name: 'From a friend' });
    fileExchange.receiveFiles([fileExchange.createExternalFile('attachment.mod', bytes)]);
  },
  'cloud-library': async (services) => {
    await seedCloudLibrary(services);
    services.cloudStorage.undownloadedFileNames.add('Night Bus.mod');
  },
  'cloud-offline': async (services) => {
    await seedCloudLibrary(services);
    services.cloudStorage.isOffline = true;
  },
  'cloud-unreachable': ({ cloudStorage }) => {
    cloudStorage.isOffline = true;
  },
  'cloud-read-only': async (services) => {
    await seedCloudLibrary(services);
    services.cloudStorage.isReadOnly = true;
  },
  'cloud-conflict': async (services) => {
    const repository = await seedCloudLibrary(services);
    const [deviceBytes, cloudBytes] = [[0], [0, 1]].map((orders) =>
      serializeModule({ ...createCopperBars(), orders }),
    );
    await repository.writeModule(getDemoModuleId('Copper Bars'), deviceBytes);
    await services.cloudStorage.writeFile(FAKE_CLOUD_DIRECTORY.uri, 'Copper Bars.mod', cloudBytes);
  },
};

/** The demo Library with cloud sync on and three of its modules in the cloud. */
async function seedCloudLibrary(services: PreviewServices): Promise<ModuleRepository> {
  const repository = new ModuleRepository(services, () => true);
  if (await repository.cloudLinks.getDirectory()) return repository;

  await seedDemoLibrary(services.fileStorage);
  await storeSettings(services, { cloudSync: true });
  await repository.cloudLinks.setDirectory(FAKE_CLOUD_DIRECTORY);
  await repository.scanner.scanDevice();
  for (const { id, displayName, modifiedAtMs } of repository.scanner.getEntries()) {
    if (!CLOUD_MODULE_NAMES.includes(displayName)) continue;
    await repository.cloudSync.moveToCloud(id, FAKE_CLOUD_DIRECTORY.uri, displayName);
    const file = { content: await repository.readModule(id), modifiedAtMs };
    await services.fileStorage.setFile(`${FAKE_CLOUD_DIRECTORY.uri}/${displayName}.mod`, file);
  }
  return repository;
}
