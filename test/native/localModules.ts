import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules');

export const MODULE_NAMES = fs
  .readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const SOURCE_DIRECTORY_BY_EXTENSION = { '.swift': 'ios', '.kt': 'android/src' };

/** Returns the absolute paths of a module's `.swift` or `.kt` files. */
export function listSourceFiles(moduleName, extension) {
  const directory = path.join(
    MODULES_DIRECTORY,
    moduleName,
    SOURCE_DIRECTORY_BY_EXTENSION[extension],
  );
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

export function readModuleFile(moduleName, fileName) {
  return fs.readFileSync(path.resolve(MODULES_DIRECTORY, moduleName, fileName), 'utf8');
}
