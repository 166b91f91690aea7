import { FILE_CACHE_NAME } from '../../dev/browser/BrowserFileStorage';
import { MODULE_DIRECTORY } from '../../src/services/storage/storageLayout';
import { tapButton } from './preview';
import { readSavedBytes as readBytesFromServices } from './storedModules';

/** Taps Import and picks `files`: paths, or objects with `name`, `mimeType` and `buffer`. */
export async function importFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import');
  await (await fileChooser).setFiles(files);
}

/** Reads a module from the preview's persistent storage. */
export async function readSavedBytes(page, displayName) {
  const encodedFiles = await page.evaluate(readCachedModules, [FILE_CACHE_NAME, MODULE_DIRECTORY]);
  const files = new Map(
    encodedFiles.map(([path, base64]) => [
      path,
      { content: new Uint8Array(Buffer.from(base64, 'base64')), modifiedAtMs: 0 },
    ]),
  );
  return readBytesFromServices({ fileStorage: { files } }, displayName);
}

/** Runs in the page. */
async function readCachedModules([cacheName, directory]) {
  const cache = await caches.open(cacheName);
  const encodedFiles = [];
  for (const request of await cache.keys()) {
    const path = new URL(request.url).pathname.slice(1);
    if (!path.startsWith(directory) || !path.endsWith('.mod')) continue;
    const bytes = new Uint8Array(await (await cache.match(request)).arrayBuffer());
    encodedFiles.push([
      path,
      btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')),
    ]);
  }
  return encodedFiles;
}
