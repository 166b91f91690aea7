import { FakeFileStorage, type StoredFile } from '../fakes/FakeFileStorage';

export const FILE_CACHE_NAME = 'rowtone-files';
const MODIFIED_AT_HEADER = 'modified-at-ms';

/** Mirrors the in-memory files to the browser's Cache Storage, so that they survive a reload. */
export class BrowserFileStorage extends FakeFileStorage {
  /** Must finish before the first use. */
  async loadFiles(): Promise<void> {
    const cache = await caches.open(FILE_CACHE_NAME);
    const loadFile = async (request: Request): Promise<void> => {
      const response = await cache.match(request);
      if (!response) return;
      this.files.set(new URL(request.url).pathname.slice(1), {
        content: new Uint8Array(await response.arrayBuffer()),
        modifiedAtMs: Number(response.headers.get(MODIFIED_AT_HEADER)),
      });
    };
    await Promise.all((await cache.keys()).map(loadFile));
  }

  override async setFile(path: string, file: StoredFile): Promise<void> {
    const body = typeof file.content === 'string' ? file.content : new Uint8Array(file.content);
    const headers = { [MODIFIED_AT_HEADER]: String(file.modifiedAtMs) };
    const cache = await caches.open(FILE_CACHE_NAME);
    await cache.put(`/${path}`, new Response(body, { headers }));
    await super.setFile(path, file);
  }

  override async deleteFile(path: string): Promise<void> {
    const cache = await caches.open(FILE_CACHE_NAME);
    await cache.delete(`/${path}`);
    await super.deleteFile(path);
  }
}
