import { FakeCloudStorage } from '../../dev/fakes/FakeCloudStorage';
import { FakeFileStorage } from '../../dev/fakes/FakeFileStorage';
import { serializeModule } from '../../src/core/mod-format/serializeModule';
import { ModuleRepository } from '../../src/services/storage/ModuleRepository';

/** Adds `module` to the Library before the app starts. Resolves to its id. */
export function storeModule(services, module) {
  return new ModuleRepository(services, () => false).addModule(serializeModule(module));
}

/** Reads a module on the device from a snapshot of the files, as a restart would find it. */
export async function readSavedBytes(services, displayName) {
  const fileStorage = new FakeFileStorage();
  services.fileStorage.files.forEach((file, path) => fileStorage.files.set(path, file));
  const cloudStorage = new FakeCloudStorage();
  const repository = new ModuleRepository({ fileStorage, cloudStorage }, () => false);

  await repository.scanner.scanDevice();
  const entries = repository.scanner.getEntries();
  const entry = entries.find((candidate) => candidate.displayName === displayName);
  if (!entry) {
    const names = entries.map((candidate) => candidate.displayName).join(', ');
    throw new Error(`displayName must be one of [${names}], got ${displayName}`);
  }
  return repository.readModule(entry.id);
}
