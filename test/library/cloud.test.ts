import { createFakeServices } from '../../dev/createFakeServices';
import { CLOUD_LINKS_PATH } from '../../src/services/storage/storageLayout';
import { DiskCloudStorage } from '../cloud-directory/DiskCloudStorage';
import { buildRevisionBytes, flushTasks, startLibrary } from './startLibrary';

jest.useFakeTimers();

let app;
let cloud;

beforeEach(async () => {
  cloud = new DiskCloudStorage();
  app = await startLibrary({ ...createFakeServices(), cloudStorage: cloud });
  await app.actions.pickCloudDirectory();
  await flushTasks();
});

afterEach(() => cloud.deleteDirectory());

const getStatuses = () => app.getEntries().map((entry) => entry.cloudStatus);

async function restartApp() {
  app = await startLibrary(app.services);
}

async function readRevisionsByLocation() {
  await restartApp();
  const revisions = { device: [], cloud: [] };
  for (const entry of app.getEntries()) {
    revisions[entry.cloudStatus ? 'cloud' : 'device'].push(await app.readRevision(entry));
  }
  return revisions;
}

describe('moving to the cloud', () => {
  test('the file is in the directory and no longer on the device', async () => {
    await app.actions.moveToCloud(await app.importRevision(1));
    expect(cloud.readFromOtherDevice('Song.mod')).toEqual(buildRevisionBytes(1));
    expect(getStatuses()).toEqual(['synced']);
  });

  test('an existing file of the same name is not overwritten', async () => {
    cloud.writeFromOtherDevice('SONG.MOD', buildRevisionBytes(5));
    await app.actions.moveToCloud(await app.importRevision(1));
    expect(cloud.listFileNames()).toEqual(['SONG.MOD', 'Song 2.mod']);
  });

  test('a name with path separators stays inside the directory', async () => {
    await app.actions.moveToCloud(await app.importRevision(1, '../AC/DC é'));
    expect(cloud.listFileNames()).toEqual(['AC DC é.mod']);
  });

  test('a refusal leaves the module on the device, with a message', async () => {
    cloud.isReadOnly = true;
    await app.actions.moveToCloud(await app.importRevision(1));
    expect(app.getToast().message).toBe('Could not move “Song” to the cloud');
    expect(await readRevisionsByLocation()).toEqual({ device: [1], cloud: [] });
  });

  test('a copy that does not read back equal leaves the module on the device', async () => {
    cloud.writeFile = async (_, name, bytes) => cloud.writeFromOtherDevice(name, bytes.slice(1));
    await app.actions.moveToCloud(await app.importRevision(1));
    expect(await readRevisionsByLocation()).toEqual({ device: [1], cloud: [] });
  });

  test('earlier versions follow the module', async () => {
    await app.actions.moveToCloud(await app.importRevision(1));
    expect(await app.actions.listBackups(app.getEntries()[0].id)).toHaveLength(1);
  });

  test('the module stays listed when the connection drops before the next listing', async () => {
    const { id } = await app.importRevision(1);
    await app.repository.cloudSync.moveToCloud(id, cloud.directory, 'Song');
    cloud.isOffline = true;
    await app.actions.refreshLibrary();
    expect(getStatuses()).toEqual(['unavailable']);
  });
});

describe('renaming a cloud module', () => {
  beforeEach(async () => app.actions.moveToCloud(await app.importRevision(1)));

  async function renameModule(oldName, newName) {
    await app.actions.refreshLibrary();
    const { id } = app.getEntries().find((entry) => entry.displayName === oldName);
    await app.actions.renameModule(id, newName);
    await flushTasks();
  }

  test('renames a file that is named after it', async () => {
    await renameModule('Song', 'AC/DC');
    expect(cloud.listFileNames()).toEqual(['AC DC.mod']);
  });

  test('keeps a file name that the user chose', async () => {
    cloud.writeFromOtherDevice('mod.intro', buildRevisionBytes(2, 'Other'));
    await renameModule('Other', 'Anthem');
    expect(cloud.listFileNames()).toEqual(['Song.mod', 'mod.intro']);
  });

  test('does not overwrite a file with the new name', async () => {
    cloud.writeFromOtherDevice('ANTHEM.MOD', buildRevisionBytes(2, 'Other'));
    await renameModule('Song', 'Anthem');
    expect(cloud.listFileNames()).toEqual(['ANTHEM.MOD', 'Anthem 2.mod']);
  });

  test('keeps its earlier versions', async () => {
    await renameModule('Song', 'Anthem');
    expect(await app.actions.listBackups(app.getEntries()[0].id)).toHaveLength(1);
  });

  test('offline renames the file once the connection returns', async () => {
    await app.actions.openModule(app.getEntries()[0].id);
    cloud.isOffline = true;
    await renameModule('Song', 'Anthem');
    cloud.isOffline = false;
    await app.actions.refreshLibrary();
    expect(cloud.listFileNames()).toEqual(['Anthem.mod']);
  });

  test('succeeds with a provider that cannot rename files', async () => {
    cloud.renameFile = () => Promise.reject(new Error('renaming is not supported'));
    await renameModule('Song', 'Anthem');
    expect([app.getNames(), getStatuses()]).toEqual([['Anthem'], ['synced']]);
  });
});

test('a provider that does not respond does not delay deleting a device module', async () => {
  const entry = await app.importRevision(1);
  cloud.listFiles = () => new Promise(() => {});
  void app.actions.refreshLibrary();
  await flushTasks();
  void app.actions.deleteModule(entry);
  await flushTasks();
  expect(app.getNames()).toEqual([]);
});

describe('a module in the cloud', () => {
  let entry;

  beforeEach(async () => {
    cloud.writeFromOtherDevice('mod.song', buildRevisionBytes(1));
    await app.actions.refreshLibrary();
    [entry] = app.getEntries();
  });

  test('other files in the directory are not listed', async () => {
    cloud.writeFromOtherDevice('notes.txt', new Uint8Array(2000));
    cloud.writeFromOtherDevice('._song.mod', new Uint8Array(4096));
    await app.actions.refreshLibrary();
    expect(app.getNames()).toEqual(['Song']);
  });

  test('it stays listed as unavailable after an offline restart', async () => {
    cloud.isOffline = true;
    await restartApp();
    expect([app.getNames(), getStatuses()]).toEqual([['Song'], ['unavailable']]);
  });

  test('once deleted elsewhere, it does not return after an offline restart', async () => {
    cloud.deleteFromOtherDevice('mod.song');
    await app.actions.refreshLibrary();
    cloud.isOffline = true;
    await restartApp();
    expect(app.getNames()).toEqual([]);
  });

  test('its file, sent by a file manager, is not copied to the device', async () => {
    const file = app.services.fileExchange.createExternalFile('mod.song', buildRevisionBytes(1));
    expect(await app.actions.importIncomingFiles([file])).toBe(entry.id);
  });

  test('it is unavailable while it is not downloaded', async () => {
    cloud.undownloadedFileNames.add('mod.song');
    await app.actions.refreshLibrary();
    expect(getStatuses()).toEqual(['unavailable']);
  });

  test('it is unavailable when the provider lists it but cannot read it', async () => {
    jest.spyOn(cloud, 'readFile').mockRejectedValue(new Error('offline'));
    await app.actions.openModule(entry.id);
    await flushTasks();
    expect(getStatuses()).toEqual(['unavailable']);
  });

  test('moving it to the device deletes the cloud file', async () => {
    await app.actions.moveToDevice(entry);
    expect(await readRevisionsByLocation()).toEqual({ device: [1], cloud: [] });
  });

  test('a refused move to the device leaves it in the cloud', async () => {
    cloud.isReadOnly = true;
    await app.actions.moveToDevice(entry);
    await flushTasks();
    expect(getStatuses()).toEqual(['synced']);
  });

  test('deleting it removes the cloud file', async () => {
    await app.actions.deleteModule(entry);
    expect([cloud.listFileNames(), app.getNames()]).toEqual([[], []]);
  });

  test('a refused deletion keeps it', async () => {
    cloud.isOffline = true;
    await app.actions.deleteModule(entry);
    await flushTasks();
    expect([app.getToast().message, app.getNames()]).toEqual(['Could not delete', ['Song']]);
  });

  test('turning cloud sync off hides it and deletes nothing', async () => {
    await app.updateSettings({ cloudSync: false });
    expect([cloud.listFileNames(), app.getNames()]).toEqual([['mod.song'], []]);
  });

  describe('while it is open', () => {
    beforeEach(() => app.actions.openModule(entry.id));

    test('each save is uploaded', async () => {
      await app.saveRevision(2);
      await app.saveRevision(3);
      expect(cloud.readFromOtherDevice('mod.song')).toEqual(buildRevisionBytes(3));
    });

    test('offline edits wait on the device across a restart', async () => {
      cloud.isOffline = true;
      await app.saveRevision(2);
      await restartApp();
      expect([getStatuses(), await app.readRevision(entry)]).toEqual([['pending'], 2]);
    });

    test('offline edits are uploaded when the connection returns', async () => {
      cloud.isOffline = true;
      await app.saveRevision(2);
      cloud.isOffline = false;
      await jest.advanceTimersByTimeAsync(30_000);
      expect(cloud.readFromOtherDevice('mod.song')).toEqual(buildRevisionBytes(2));
    });

    test('nothing is uploaded while cloud sync is off', async () => {
      await app.updateSettings({ cloudSync: false });
      await app.saveRevision(2);
      expect(await readRevisionsByLocation()).toEqual({ device: [2], cloud: [] });
      expect(cloud.readFromOtherDevice('mod.song')).toEqual(buildRevisionBytes(1));
    });

    test('a conflict keeps both versions', async () => {
      cloud.writeFromOtherDevice('mod.song', buildRevisionBytes(7));
      await app.actions.refreshLibrary();
      await app.saveRevision(2);
      expect(app.getToast().message).toBe('“Song” was also changed elsewhere');
      expect(await readRevisionsByLocation()).toEqual({ device: [2], cloud: [7] });
    });

    test('moving it to the device during a conflict keeps both versions', async () => {
      cloud.writeFromOtherDevice('mod.song', buildRevisionBytes(7));
      app.editOpenModule(2);
      await app.actions.moveToDevice(entry);
      await jest.advanceTimersByTimeAsync(1000);
      expect(await readRevisionsByLocation()).toEqual({ device: [2], cloud: [7] });
    });

    test('an edit during a reload does not replace the change from elsewhere', async () => {
      cloud.writeFromOtherDevice('mod.song', buildRevisionBytes(7));
      void app.actions.openModule(entry.id);
      app.editOpenModule(2);
      await jest.advanceTimersByTimeAsync(1000);
      expect(await readRevisionsByLocation()).toEqual({ device: [2], cloud: [7] });
    });

    test('edits to a file that was deleted elsewhere are kept on the device', async () => {
      cloud.deleteFromOtherDevice('mod.song');
      await app.saveRevision(2);
      expect(await readRevisionsByLocation()).toEqual({ device: [2], cloud: [] });
    });

    test('opening it again takes over a change from elsewhere', async () => {
      cloud.writeFromOtherDevice('mod.song', buildRevisionBytes(7));
      await app.actions.openModule(entry.id);
      expect(app.getOpenRevision()).toBe(7);
    });

    test('offline edits survive damaged cloud links as a device module', async () => {
      cloud.isOffline = true;
      await app.saveRevision(2);
      await app.services.fileStorage.writeFile(CLOUD_LINKS_PATH, '{"version":');
      expect(await readRevisionsByLocation()).toEqual({ device: [2], cloud: [] });
    });
  });
});
