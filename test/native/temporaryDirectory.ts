import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Creates a directory that is removed after the calling file's tests. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'rowtone-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}
