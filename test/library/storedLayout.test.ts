// These paths and records are what the first release stores. Later releases must still read them,
// so add a fixture for a new layout instead of changing this one.

import { buf as computeCrc32 } from 'crc-32';

import { createFakeServices } from '../../dev/createFakeServices';
import { buildRevisionBytes, startLibrary } from './startLibrary';

jest.useFakeTimers();

const DEVICE_MODULE_ID = 'mxo0a1b2c3d4e5f6g7-F=C3=AAte=20mix';
const CLOUD_MODULE_ID = 'mxo0h8i9j0k1l2m3n4-';

const VERSION_1_FILES = {
  [`library-v1/modules/${DEVICE_MODULE_ID}.mod`]: buildRevisionBytes(2, ''),
  [`library-v1/modules/${DEVICE_MODULE_ID}.mod.complete`]: buildRevisionBytes(3, ''),
  [`library-v1/backups/${DEVICE_MODULE_ID}/0.mod`]: buildRevisionBytes(1, ''),
  [`library-v1/modules/${CLOUD_MODULE_ID}.mod`]: buildRevisionBytes(5),
  'library-v1/cloud.json': JSON.stringify({
    version: 1,
    directory: { uri: 'cloud', name: 'Modules' },
    links: [
      {
        moduleId: CLOUD_MODULE_ID,
        directoryUri: 'cloud',
        fileName: 'Song.mod',
        baseChecksum: computeCrc32(buildRevisionBytes(4)),
      },
    ],
  }),
};

let app;

beforeEach(async () => {
  const services = createFakeServices();
  for (const [path, content] of Object.entries(VERSION_1_FILES)) {
    await services.fileStorage.writeFile(path, content);
  }
  await services.cloudStorage.writeFile('cloud', 'Song.mod', buildRevisionBytes(4));
  app = await startLibrary(services);
});

test('a module is listed under the file name in its id', () => {
  expect(app.getNames()).toContain('Fête mix');
});

test('a save that was interrupted after its write is completed', async () => {
  expect(await app.readRevision({ id: DEVICE_MODULE_ID })).toBe(3);
});

test('the original import can be restored', async () => {
  await app.actions.restoreBackup(DEVICE_MODULE_ID, 0);
  expect(await app.readRevision({ id: DEVICE_MODULE_ID })).toBe(1);
});

test('waiting edits reach their cloud file', async () => {
  await app.updateSettings({ cloudSync: true });
  const cloudBytes = await app.services.cloudStorage.readFile('cloud', 'Song.mod');
  expect(cloudBytes).toEqual(buildRevisionBytes(5));
});
