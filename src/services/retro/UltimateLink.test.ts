// Protocol behavior, beyond the contract in RetroLink.test.ts.

import { once } from 'node:events';

import { FirmwareServer } from '../../../test/support/ultimate/FirmwareServer';
import { LOOPBACK_HOST } from '../../../test/support/ultimate/loopback';
import { MAX_UPLOAD_SIZE } from './retroRules';
import { UltimateLink } from './UltimateLink';

const DISK_PATH = '/USB0/side.d64';
const ORIGINAL_BYTES = Uint8Array.of(1, 2, 3, 4);
const NEW_BYTES = new Uint8Array(1000).fill(7);

let server, link;

function connectLink(options = {}) {
  const { createSocket, httpPort, ftpPort } = server;
  link = new UltimateLink({ createSocket, httpPort, ...options });
  return link.connect(LOOPBACK_HOST, ftpPort, null);
}

function getFtpVerbs() {
  return server.ftpCommands.map((line) => line.split(' ')[0]).join(' ');
}

/** Runs `handler` in place of the first command that starts with `prefix`. */
function interceptOnce(prefix, handler) {
  server.interceptCommand = (line, socket) => {
    if (!line.startsWith(prefix)) return undefined;
    server.interceptCommand = () => undefined;
    return handler(socket);
  };
}

function replaceHttpResponse(statusCode, body) {
  server.serveHttpRequest = (_request, response) =>
    response.writeHead(statusCode, { 'Content-Length': body.length }).end(body);
}

beforeEach(async () => {
  server = await FirmwareServer.start('3.15');
  server.computer.writeFile(DISK_PATH, ORIGINAL_BYTES);
  await connectLink();
  server.ftpCommands = [];
  server.httpRequests = [];
});

afterEach(() => server.stop());

test('the greeting names the product', async () => {
  expect((await connectLink()).productName).toBe('Ultimate 64');
});

test('concurrent calls run in turn on one control connection', async () => {
  await Promise.all([link.list('/'), link.list('/USB0')]);
  expect(getFtpVerbs()).toBe('NOOP CWD PASV MLSD NOOP CWD PASV MLSD');
});

test('an idle disconnect is followed by one new login', async () => {
  server.dropConnections();
  await link.list('/');
  expect(getFtpVerbs()).toBe('USER PASS TYPE CWD PASV MLSD');
});

test('disconnect closes the socket that the firmware leaves open after QUIT', async () => {
  const [controlSocket] = server.openSockets;
  await Promise.allSettled([once(controlSocket, 'close'), link.disconnect()]);
  expect(getFtpVerbs()).toBe('QUIT');
});

test.each(['list', 'reset'])('%s reports a stopped device as unreachable', async (method) => {
  server.stop();
  await expect(link[method]('/')).rejects.toMatchObject({ code: 'unreachable' });
});

test('calls that wait behind a timeout fail without connecting', async () => {
  server.computer.isOffline = true;
  const createSocket = jest.fn(server.createSocket);
  await expect(connectLink({ createSocket, timeoutMs: 20 })).rejects.toThrow('inactive');
  createSocket.mockClear();
  await Promise.allSettled([link.list('/'), link.list('/USB0'), link.reset()]);
  expect(createSocket).toHaveBeenCalledTimes(1);
});

test('a refused upload or mount sends nothing', async () => {
  const oversizedBytes = new Uint8Array(MAX_UPLOAD_SIZE + 1);
  await Promise.allSettled([link.upload(DISK_PATH, oversizedBytes), link.mount('A', '/a.prg')]);
  expect([...server.ftpCommands, ...server.httpRequests]).toEqual([]);
});

test('a drive that is on is not reset by mounting', async () => {
  await link.mount('A', DISK_PATH);
  expect(server.httpRequests).toEqual([
    'GET /v1/drives',
    'PUT /v1/drives/a:mount?image=%2FUSB0%2Fside.d64&type=d64',
  ]);
});

test('a corrupted upload to USB succeeds on its second attempt', async () => {
  server.computer.corruptsUploads = true;
  interceptOnce('RETR', () => void (server.computer.corruptsUploads = false));
  await link.upload(DISK_PATH, NEW_BYTES);
  expect(server.computer.readFile(DISK_PATH)).toEqual(NEW_BYTES);
});

test('a short file after a 226 reply fails an upload that is not read back', async () => {
  interceptOnce('SIZE', () => '213 500');
  const upload = link.upload('/Temp/a.prg', NEW_BYTES);
  await expect(upload).rejects.toMatchObject({ code: 'corrupted-transfer' });
});

test("a full volume is reported in the device's words", async () => {
  server.isVolumeFull = true;
  const upload = link.upload(DISK_PATH, new Uint8Array(1_000_000));
  await expect(upload).rejects.toMatchObject({ replyText: 'Requested action not taken.' });
});

test.each([
  ['refused', () => '450 Requested file action not taken.'],
  ['interrupted', (socket) => socket.destroy() && ''],
])('the original is restored when the final rename is %s', async (_name, handler) => {
  interceptOnce(`RNTO ${DISK_PATH}`, handler);
  await expect(link.upload(DISK_PATH, NEW_BYTES)).rejects.toThrow();
  expect(await link.list('/USB0')).toEqual([{ path: DISK_PATH, size: 4, type: 'disk' }]);
});

describe('a device that goes offline between the two renames of a replacement', () => {
  let uploadError;

  beforeEach(async () => {
    interceptOnce(`RNTO ${DISK_PATH}`, () => {
      server.stop();
      return '';
    });
    uploadError = await link.upload(DISK_PATH, NEW_BYTES).catch((error) => error);
  });

  async function restartServer() {
    const { computer } = server;
    server = Object.assign(await FirmwareServer.start('3.15'), { computer });
    await connectLink();
  }

  test('gives an error that locates the original', () => {
    expect(server.computer.readFile(uploadError.backupPath)).toEqual(ORIGINAL_BYTES);
  });

  test('has the original back in the next listing, also for a new client', async () => {
    await restartServer();
    expect(await link.list('/USB0')).toEqual([{ path: DISK_PATH, size: 4, type: 'disk' }]);
  });

  test('keeps a file that has taken the name since', async () => {
    server.computer.writeFile(DISK_PATH, NEW_BYTES);
    await restartServer();
    expect(await link.list('/USB0')).toHaveLength(3);
  });
});

test("a user's file with a name like a backup is not renamed", async () => {
  server.computer.writeFile('/Temp/old-school-demo.prg', NEW_BYTES);
  expect(await link.list('/Temp')).toMatchObject([{ path: '/Temp/old-school-demo.prg' }]);
});

test('a download longer than its announced size is rejected', async () => {
  interceptOnce('SIZE', () => '213 2');
  await expect(link.download(DISK_PATH)).rejects.toMatchObject({ code: 'corrupted-transfer' });
});

test('an oversized FTP reply is rejected', async () => {
  interceptOnce('CWD', () => `250-${'x'.repeat(100_000)}`);
  await expect(link.list('/')).rejects.toMatchObject({ code: 'invalid-reply' });
});

test('an oversized listing is rejected', async () => {
  server.listingOverride = Buffer.alloc(5_000_000, 'x');
  await expect(link.list('/')).rejects.toMatchObject({ code: 'listing-too-large' });
});

test('an oversized HTTP response is rejected', async () => {
  replaceHttpResponse(200, 'x'.repeat(1_000_000));
  await expect(link.reset()).rejects.toMatchObject({ code: 'invalid-reply' });
});

test.each([
  [403, '{"errors":["Forbidden."]}', { code: 'wrong-password' }],
  [403, '{"errors":["Disk has been modified, save first"]}', { code: 'refused' }],
  [404, '', { code: 'refused', replyText: 'HTTP 404' }],
])('HTTP status %i with body %j gives %j', async (statusCode, body, expectedError) => {
  replaceHttpResponse(statusCode, body);
  await expect(link.eject('A')).rejects.toMatchObject(expectedError);
});
