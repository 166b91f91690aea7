import { createFakeServices } from '../../../dev/createFakeServices';
import { FAKE_RETRO_HOST, FAKE_RETRO_PASSWORD } from '../../../dev/fakes/FakeRetroLink';
import { buildModule } from '../../../test/support/buildModule';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { ReplacementError, RetroError } from '../../services/retro/RetroError';
import { RETRO_TIMEOUT_MS } from '../../services/retro/RetroLink';
import { MAX_UPLOAD_SIZE } from '../../services/retro/retroRules';
import { createStores } from '../createStores';

const DEVICE = { host: FAKE_RETRO_HOST, ftpPort: 21 };
const WRONG_DEVICE = { host: 'wrong-host.local', ftpPort: 21 };
const DISK_PATH = '/USB0/side.d64';
const DISK_BYTES = Uint8Array.of(1, 2);
const NEW_BYTES = Uint8Array.of(3, 4);

let services, stores, computer;

const getState = () => stores.retro.getState();
const getToast = () => stores.toast.getState().currentToast;
const getListedPaths = () => getState().listings['/USB0'].map(({ path }) => path);

/** Starts the upload and returns when it has finished or waits. */
async function uploadFiles(bytesByName) {
  services.fileExchange.filesToPick = Object.entries(bytesByName).map(([name, bytes]) =>
    services.fileExchange.createExternalFile(name, bytes),
  );
  void getState().uploadPickedFiles();
  await jest.advanceTimersByTimeAsync(0);
}

async function downloadFile(name, bytes) {
  computer.writeFile(`/Temp/${name}`, bytes);
  void getState().downloadFile(computer.listFiles('/Temp')[0]);
  await jest.advanceTimersByTimeAsync(100);
}

beforeEach(async () => {
  jest.useFakeTimers();
  services = createFakeServices();
  computer = services.retroLink.computer;
  computer.password = FAKE_RETRO_PASSWORD;
  computer.writeFile(DISK_PATH, DISK_BYTES);
  stores = createStores(services);
  await jest.advanceTimersByTimeAsync(0);
  await getState().saveDevice(DEVICE, FAKE_RETRO_PASSWORD);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => jest.useRealTimers());

describe('device', () => {
  test('the first connection opens the USB volume', () => {
    expect(getState()).toMatchObject({ connection: { state: 'online' }, currentPath: '/USB0' });
  });

  test('the password is stored only in secret storage', () => {
    expect([...services.secretStorage.values.values()]).toEqual([FAKE_RETRO_PASSWORD]);
    const otherData = JSON.stringify([[...services.keyValueStorage.values], getState()]);
    expect(otherData).not.toContain(FAKE_RETRO_PASSWORD);
  });

  test('forgetting removes the address and the password', async () => {
    await getState().forgetDevice();
    expect(services.secretStorage.values.size).toBe(0);
    expect(JSON.stringify([...services.keyValueStorage.values])).not.toContain(FAKE_RETRO_HOST);
  });

  test('a connection test does not replace the saved device', async () => {
    void getState().testConnection(WRONG_DEVICE, '');
    await jest.advanceTimersByTimeAsync(RETRO_TIMEOUT_MS);
    await getState().playModule({ module: buildModule(), name: 'Test song' });
    expect(getToast().message).toBe('Playing Test song on the C64');
  });

  test('the timeout of a mistyped address does not affect the corrected one', async () => {
    await getState().connectToAddress(WRONG_DEVICE);
    await jest.advanceTimersByTimeAsync(1000);
    await getState().connectToAddress(DEVICE);
    await jest.advanceTimersByTimeAsync(RETRO_TIMEOUT_MS);
    expect(getState().connection.state).toBe('online');
  });

  test('a command without an answer for 5 s sets the state to offline', async () => {
    computer.isOffline = true;
    void getState().resetMachine();
    await jest.advanceTimersByTimeAsync(RETRO_TIMEOUT_MS);
    expect(getState().connection.state).toBe('offline');
  });

  test('Play on C64 offers Retry when the device has gone offline', async () => {
    computer.isOffline = true;
    void getState().playModule({ module: buildModule(), name: 'Test song' });
    await jest.advanceTimersByTimeAsync(RETRO_TIMEOUT_MS);
    expect(getToast()).toMatchObject({ message: 'Device unreachable', action: { label: 'Retry' } });
  });

  test('a listing that arrives after the device was forgotten is discarded', async () => {
    services.retroLink.latencyMs = 100;
    void getState().openDirectory('/Temp');
    await getState().forgetDevice();
    await jest.advanceTimersByTimeAsync(100);
    expect(getState().listings).toEqual({});
  });

  test('going to the background frees the connection', () => {
    services.system.setForeground(false);
    expect(services.retroLink.isConnected).toBe(false);
  });

  test('returning with local network access connects', async () => {
    services.localNetwork.access = 'denied';
    await getState().connectDevice();
    services.localNetwork.access = 'granted';
    services.system.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(getState().connection.state).toBe('online');
  });
});

describe('drives', () => {
  test('a refresh finds a disk that was mounted at the device', async () => {
    computer.drives.A.imagePath = DISK_PATH;
    await getState().refreshDevice();
    expect(getState().mountedImages).toEqual({ A: DISK_PATH, B: null });
  });

  test('ejecting empties the drive', async () => {
    await getState().mountImage('B', DISK_PATH);
    await getState().ejectImage('B');
    expect(getState().mountedImages).toEqual({ A: null, B: null });
  });

  test('a disk image that was mounted at the device is not replaced', async () => {
    computer.drives.A.imagePath = DISK_PATH;
    await uploadFiles({ 'side.d64': NEW_BYTES });
    expect(getToast().detail).toContain('Eject it first');
  });

  test('a command detects that remote control was switched off', async () => {
    computer.isRemoteControlOn = false;
    await getState().mountImage('A', DISK_PATH);
    expect(getState()).toMatchObject({ connection: { state: 'online' }, mountedImages: null });
  });
});

describe('files', () => {
  test('a new directory is listed before files', async () => {
    await getState().createDirectory('tunes');
    expect(getListedPaths()).toEqual(['/USB0/tunes', DISK_PATH]);
  });

  test('a refresh finds a volume that was plugged in', async () => {
    computer.createDirectory('/USB1');
    await getState().refreshDevice();
    expect(getState().listings['/'].at(-1).path).toBe('/USB1');
  });

  test('a double tap on Run resets the machine once', async () => {
    computer.writeFile('/USB0/a.prg', NEW_BYTES);
    await Promise.all([getState().runFile('/USB0/a.prg'), getState().runFile('/USB0/a.prg')]);
    expect(computer.resetCount).toBe(1);
  });

  test('a deleted file leaves the listing', async () => {
    await getState().deleteFile(DISK_PATH);
    expect(getListedPaths()).toEqual([]);
  });

  test("a missing directory shows the device's reply", async () => {
    await getState().openDirectory('/USB0/missing');
    expect(getState().listingError).toContain('Requested action not taken.');
  });

  test('a file name with accents is uploaded as ASCII', async () => {
    await uploadFiles({ 'Café?.sid': NEW_BYTES });
    expect(getToast().message).toBe('Uploaded Cafe_.sid');
  });

  test('one oversized file stops a batch before anything is sent', async () => {
    await uploadFiles({ 'a.prg': NEW_BYTES, 'b.reu': new Uint8Array(MAX_UPLOAD_SIZE + 1) });
    expect(getToast().message).toBe('Couldn’t upload b.reu');
    expect(computer.hasEntry('/USB0/a.prg')).toBe(false);
  });

  test('keeping an existing file, in any letter case, skips only that upload', async () => {
    await uploadFiles({ 'SIDE.D64': NEW_BYTES, 'a.prg': NEW_BYTES });
    getState().resolveConflict(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(getListedPaths()).toEqual(['/USB0/a.prg', DISK_PATH]);
    expect(computer.readFile(DISK_PATH)).toEqual(DISK_BYTES);
  });

  test('cancelling stops the batch without an error', async () => {
    services.retroLink.latencyMs = 100;
    await uploadFiles({ 'a.prg': NEW_BYTES, 'b.prg': NEW_BYTES });
    await jest.advanceTimersByTimeAsync(500);
    getState().cancelTransfer();
    await jest.advanceTimersByTimeAsync(5000);
    expect(computer.listFiles('/USB0')).toHaveLength(1);
    expect(getToast()).toBeNull();
  });

  test('an upload shows its progress while it waits for the first reply', async () => {
    computer.isOffline = true;
    await uploadFiles({ 'a.prg': NEW_BYTES });
    expect(getState().transfer).toMatchObject({ name: 'a.prg', progress: 0 });
  });

  test('the offline state names the backup of an interrupted replacement', async () => {
    const paths = { path: '/USB0/a.prg', backupPath: '/USB0/old-1-a.prg' };
    const error = new ReplacementError(new RetroError('timeout', ''), paths);
    jest.spyOn(services.retroLink, 'upload').mockRejectedValue(error);
    await uploadFiles({ 'a.prg': NEW_BYTES });
    const detail = expect.stringContaining('old-1-a.prg');
    expect(getState().connection).toEqual({ state: 'offline', detail });
  });

  test('a downloaded module lands in the Library', async () => {
    await downloadFile('TUNE.MOD', serializeModule(buildModule({ name: 'Night Bus' })));
    expect(stores.library.getState().entries).toMatchObject([{ displayName: 'Night Bus' }]);
  });

  test('a module that the Library cannot read can be shared instead', async () => {
    await downloadFile('tune.mod', NEW_BYTES);
    expect(getToast()).toMatchObject({
      message: 'Not a supported module',
      action: { label: 'Share' },
    });
  });

  test('any other download goes to the share sheet', async () => {
    await downloadFile('intro.sid', NEW_BYTES);
    const expectedFile = { name: 'intro.sid', bytes: NEW_BYTES };
    expect(services.fileExchange.sharedFiles).toMatchObject([expectedFile]);
  });
});
