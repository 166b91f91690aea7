import fs from 'node:fs';
import path from 'node:path';

import { FakeCloudStorage } from '../../dev/fakes/FakeCloudStorage';

const DISK_STORAGE = {
  listFiles: async (directory) =>
    fs.readdirSync(directory).map((name) => {
      const { size, mtimeMs } = fs.statSync(path.join(directory, name));
      return { name, size, modifiedAtMs: mtimeMs };
    }),
  hasFile: async (filePath) => fs.existsSync(filePath),
  readBytes: async (filePath) => new Uint8Array(fs.readFileSync(filePath)),
  writeFile: async (filePath, bytes) => fs.writeFileSync(filePath, bytes),
  moveFile: async (sourcePath, targetPath) => fs.renameSync(sourcePath, targetPath),
  deleteFile: async (filePath) => fs.rmSync(filePath, { force: true }),
};

/** A cloud provider on a real directory. Set `isOffline` or `isReadOnly` to make it throw. */
export class DiskCloudStorage extends FakeCloudStorage {
  readonly directory = fs.mkdtempSync(path.join(__dirname, 'provider-'));
  directoryToPick = { uri: this.directory, name: 'Modules' };

  constructor() {
    super(DISK_STORAGE);
  }

  listFileNames() {
    return fs.readdirSync(this.directory).sort();
  }

  readFromOtherDevice(fileName) {
    return new Uint8Array(fs.readFileSync(path.join(this.directory, fileName)));
  }

  writeFromOtherDevice(fileName, bytes) {
    fs.writeFileSync(path.join(this.directory, fileName), bytes);
  }

  deleteFromOtherDevice(fileName) {
    fs.rmSync(path.join(this.directory, fileName));
  }

  deleteDirectory() {
    fs.rmSync(this.directory, { recursive: true });
  }
}
