// The contract of RetroLink, which the fake and the production client both satisfy.

import {
  FAKE_RETRO_HOST,
  FAKE_RETRO_PASSWORD,
  FakeRetroLink,
} from '../../../dev/fakes/FakeRetroLink';
import { FirmwareServer } from '../../../test/support/ultimate/FirmwareServer';
import { LOOPBACK_HOST } from '../../../test/support/ultimate/loopback';
import { RetroError } from './RetroError';
import { DEFAULT_FTP_PORT, RETRO_TIMEOUT_MS } from './RetroLink';
import { MAX_DOWNLOAD_SIZE, MAX_UPLOAD_SIZE } from './retroRules';
import { UltimateLink } from './UltimateLink';

const ORIGINAL_BYTES = Uint8Array.of(1, 2, 3, 4);
const NEW_BYTES = Uint8Array.from({ length: 1000 }, (_, index) => index);
const DISK_PATH = '/USB0/side.d64';

function startFake(timeoutMs) {
  const link = new FakeRetroLink();
  link.timeoutMs = timeoutMs;
  return {
    link,
    computer: link.computer,
    connect: (password) => link.connect(FAKE_RETRO_HOST, DEFAULT_FTP_PORT, password),
    stopRemoteControl: () => (link.computer.isRemoteControlOn = false),
    stop: () => {},
  };
}

async function startFirmware(version, timeoutMs, wrapSocket = (socket) => socket) {
  const server = await FirmwareServer.start(version);
  const createSocket = (host, port) => wrapSocket(server.createSocket(host, port));
  const link = new UltimateLink({ createSocket, httpPort: server.httpPort, timeoutMs });
  return {
    link,
    computer: server.computer,
    connect: (password) => link.connect(LOOPBACK_HOST, server.ftpPort, password),
    stopRemoteControl: () => server.stopRemoteControl(),
    stop: () => server.stop(),
  };
}

/** Delivers each received byte as its own event, which splits every reply at every offset. */
function splitIncomingData(socket) {
  const addListener = socket.on.bind(socket);
  socket.on = (event, listener) =>
    event === 'data'
      ? addListener(event, (chunk) => chunk.forEach((byte) => listener(Uint8Array.of(byte))))
      : addListener(event, listener);
  return socket;
}

describe.each([
  ['the fake', startFake],
  ['firmware 3.14', (timeoutMs) => startFirmware('3.14', timeoutMs)],
  ['firmware 3.15', (timeoutMs) => startFirmware('3.15', timeoutMs)],
  ['single-byte segments', (timeoutMs) => startFirmware('3.15', timeoutMs, splitIncomingData)],
])('%s', (_name, startFixture) => {
  let fixture, link, computer;

  beforeEach(async () => {
    fixture = await startFixture(RETRO_TIMEOUT_MS);
    ({ link, computer } = fixture);
    computer.password = FAKE_RETRO_PASSWORD;
    computer.writeFile(DISK_PATH, ORIGINAL_BYTES);
    await fixture.connect(FAKE_RETRO_PASSWORD);
  });

  afterEach(() => fixture.stop());

  function expectErrorCode(promise, code) {
    return expect(promise).rejects.toMatchObject({ code });
  }

  function expectOnlyFile(expectedBytes) {
    expect(computer.listFiles('/USB0').map(({ path }) => path)).toEqual([DISK_PATH]);
    expect(computer.readFile(DISK_PATH)).toEqual(expectedBytes);
  }

  describe('connecting', () => {
    test('reports the mounted images', async () => {
      computer.drives.A.imagePath = DISK_PATH;
      const { mountedImages } = await fixture.connect(FAKE_RETRO_PASSWORD);
      expect(mountedImages).toEqual({ A: DISK_PATH, B: null });
    });

    test('a missing password is refused', () =>
      expectErrorCode(fixture.connect(null), 'wrong-password'));

    test('a password with a line break is not sent', () =>
      expectErrorCode(fixture.connect(`\r\nDELE ${DISK_PATH}`), 'invalid-password'));

    test('a device without a free connection refuses in its own words', async () => {
      computer.hasFreeConnection = false;
      const replyText = 'Too many FTP connections, try again later.';
      await expect(fixture.connect(FAKE_RETRO_PASSWORD)).rejects.toMatchObject({ replyText });
    });

    test('a silent device times out', async () => {
      fixture.stop();
      fixture = await startFixture(30);
      fixture.computer.isOffline = true;
      await expectErrorCode(fixture.connect(null), 'timeout');
    });

    test('a call after disconnect connects again', async () => {
      await link.disconnect();
      expect(await link.download(DISK_PATH)).toEqual(ORIGINAL_BYTES);
    });

    test('files work while remote control is off', async () => {
      fixture.stopRemoteControl();
      expect((await fixture.connect(FAKE_RETRO_PASSWORD)).mountedImages).toBeNull();
      expect(await link.list('/USB0')).toHaveLength(1);
    });
  });

  describe('directories', () => {
    test('a listing gives each path, size and type', async () => {
      await link.createDirectory('/USB0/my demos');
      expect(await link.list('/USB0')).toEqual([
        { path: DISK_PATH, size: 4, type: 'disk' },
        { path: '/USB0/my demos', size: 0, type: 'directory' },
      ]);
    });

    test("a missing directory is refused in the device's words", () =>
      expect(link.list('/USB0/missing')).rejects.toMatchObject({
        replyText: 'Requested action not taken.',
      }));

    test('a file can be deleted', async () => {
      await link.delete(DISK_PATH);
      expect(computer.hasEntry(DISK_PATH)).toBe(false);
    });

    test('an empty directory can be deleted', async () => {
      computer.createDirectory('/USB0/demos');
      await link.delete('/USB0/demos');
      expect(computer.hasEntry('/USB0/demos')).toBe(false);
    });

    test('a directory with content is not deleted', async () => {
      computer.createDirectory('/USB0/demos');
      computer.writeFile('/USB0/demos/intro.prg', NEW_BYTES);
      await expectErrorCode(link.delete('/USB0/demos'), 'refused');
    });

    test.each(['list', 'download', 'delete', 'createDirectory', 'upload', 'run'])(
      '%s does not send a path with a line break',
      (method) => expectErrorCode(link[method]('/Temp\r\nDELE /a.prg', NEW_BYTES), 'invalid-name'),
    );
  });

  describe('transfers', () => {
    test('an uploaded file downloads unchanged', async () => {
      await link.upload('/Temp/a b.prg', NEW_BYTES);
      expect(await link.download('/Temp/a b.prg')).toEqual(NEW_BYTES);
    });

    test('an upload replaces a file and leaves no other', async () => {
      await link.upload(DISK_PATH, NEW_BYTES);
      expectOnlyFile(NEW_BYTES);
    });

    test('upload progress ends at 1', async () => {
      const onProgress = jest.fn();
      await link.upload(DISK_PATH, NEW_BYTES, { onProgress });
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('a cancelled upload keeps the original', async () => {
      const controller = new AbortController();
      const options = { signal: controller.signal, onProgress: () => controller.abort() };
      await expectErrorCode(link.upload(DISK_PATH, new Uint8Array(100_000), options), 'cancelled');
      expectOnlyFile(ORIGINAL_BYTES);
    });

    test('a connection dropped during an upload keeps the original', async () => {
      computer.dropsTransfers = true;
      await expect(link.upload(DISK_PATH, NEW_BYTES)).rejects.toBeInstanceOf(RetroError);
      expectOnlyFile(ORIGINAL_BYTES);
    });

    test('a corrupted upload that the device confirms keeps the original', async () => {
      computer.corruptsUploads = true;
      await expectErrorCode(link.upload(DISK_PATH, NEW_BYTES), 'corrupted-transfer');
      expectOnlyFile(ORIGINAL_BYTES);
    });

    test('an upload into a missing directory is refused', () =>
      expectErrorCode(link.upload('/USB0/missing/a.prg', NEW_BYTES), 'refused'));

    test('an upload does not replace a directory', async () => {
      computer.createDirectory('/USB0/demos');
      await expectErrorCode(link.upload('/USB0/demos', NEW_BYTES), 'is-directory');
    });

    test.each([
      [0, 'empty-file'],
      [MAX_UPLOAD_SIZE + 1, 'upload-too-large'],
    ])('an upload of %i bytes is refused', (size, code) =>
      expectErrorCode(link.upload(DISK_PATH, new Uint8Array(size)), code),
    );

    test('a download over the limit is refused', async () => {
      computer.writeFile(DISK_PATH, new Uint8Array(MAX_DOWNLOAD_SIZE + 1));
      await expectErrorCode(link.download(DISK_PATH), 'download-too-large');
    });

    test('a connection dropped during a download gives no partial file', async () => {
      computer.dropsTransfers = true;
      await expect(link.download(DISK_PATH)).rejects.toBeInstanceOf(RetroError);
    });
  });

  describe('remote control', () => {
    test.each(['a.MOD', 'a.sid', 'mod.title', 'R&B+50%#1=x.sid', 'Müller ½.sid'])(
      'plays %s',
      async (name) => {
        computer.writeFile(`/Temp/${name}`, NEW_BYTES);
        const [{ path }] = await link.list('/Temp');
        await link.play(path);
        expect(computer.runningFile).toBe(`/Temp/${name}`);
      },
    );

    test('plays a module that is not stored', async () => {
      await link.playModule(NEW_BYTES);
      expect(computer.runningFile).toEqual(NEW_BYTES);
    });

    test.each(['/Temp/a.PRG', '/Temp/a.crt'])('resets the machine to run %s', async (path) => {
      computer.writeFile(path, NEW_BYTES);
      await link.run(path);
      expect(computer).toMatchObject({ resetCount: 1, runningFile: path });
    });

    test('reset stops what is running', async () => {
      await link.playModule(NEW_BYTES);
      await link.reset();
      expect(computer.runningFile).toBeNull();
    });

    test('mounting switches drive B on', async () => {
      await link.mount('B', DISK_PATH);
      expect(computer.drives.B).toEqual({ isOn: true, imagePath: DISK_PATH });
    });

    test('ejecting empties one drive', async () => {
      await Promise.all([link.mount('A', DISK_PATH), link.mount('B', DISK_PATH), link.eject('A')]);
      expect(await link.getMountedImages()).toEqual({ A: null, B: DISK_PATH });
    });

    test('mounting needs a disk image extension', () =>
      expectErrorCode(link.mount('A', '/USB0/a.prg'), 'wrong-file-type'));

    test("a refusal carries the device's words", async () => {
      computer.isRefusing = true;
      const replyText = 'Could not obtain lock of subsystem';
      await expect(link.mount('A', DISK_PATH)).rejects.toMatchObject({ replyText });
    });

    test('a command reports that remote control is off', async () => {
      fixture.stopRemoteControl();
      await expectErrorCode(link.reset(), 'remote-control-off');
    });
  });
});
