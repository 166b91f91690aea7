import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createRange } from '../../src/core/common/numbers';
import { MAX_UPLOAD_SIZE } from '../../src/services/retro/retroRules';
import { startPyftpdlib } from '../support/ultimate/startPyftpdlib';

const LARGEST_FILE = createHash('shake128', { outputLength: MAX_UPLOAD_SIZE }).digest();

let server, link;

function getLocalPath(remotePath) {
  return path.join(server.rootDirectory, remotePath);
}

beforeEach(async () => {
  server = await startPyftpdlib();
  link = server.link;
});

afterEach(() => server.stopServer());

test('lists 5,000 entries', async () => {
  const paths = createRange(5000).map((index) => `/SD/tune ${index}.sid`);
  for (const remotePath of paths) writeFileSync(getLocalPath(remotePath), 'PSID');
  const files = await link.list('/SD');
  expect(files.map((file) => file.path).sort()).toEqual(paths.sort());
  expect(files[0]).toMatchObject({ size: 4, type: 'sid' });
});

test('uploads 16 MB over an existing file', async () => {
  writeFileSync(getLocalPath('/USB0/memory.reu'), 'original');
  await link.upload('/USB0/memory.reu', LARGEST_FILE);
  expect(readdirSync(getLocalPath('/USB0'))).toEqual(['memory.reu']);
  expect(LARGEST_FILE.equals(readFileSync(getLocalPath('/USB0/memory.reu')))).toBe(true);
});

test('downloads 16 MB', async () => {
  writeFileSync(getLocalPath('/SD/memory.reu'), LARGEST_FILE);
  expect(LARGEST_FILE.equals(await link.download('/SD/memory.reu'))).toBe(true);
});

test('a cancelled upload leaves only the original', async () => {
  writeFileSync(getLocalPath('/SD/memory.reu'), 'original');
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(link.upload('/SD/memory.reu', LARGEST_FILE, options)).rejects.toThrow('aborted');
  expect(await link.list('/SD')).toEqual([{ path: '/SD/memory.reu', size: 8, type: 'other' }]);
});

test('deletes a file by the bytes of its listed non-ASCII name', async () => {
  writeFileSync(getLocalPath('/SD/Müller.prg'), 'program');
  const [file] = await link.list('/SD');
  await link.delete(file.path);
  expect(readdirSync(getLocalPath('/SD'))).toEqual([]);
});

test('deletes a new directory after listing it', async () => {
  await link.createDirectory('/SD/my demos');
  await link.list('/SD/my demos');
  await link.delete('/SD/my demos');
  expect(readdirSync(getLocalPath('/SD'))).toEqual([]);
});
