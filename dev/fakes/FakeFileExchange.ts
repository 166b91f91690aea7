import type {
  ExternalFile,
  FileExchange,
  TemporaryFile,
} from '../../src/services/storage/FileExchange';
import { StorageError } from '../../src/services/storage/StorageError';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export class FakeFileExchange implements FileExchange {
  /** What the user selects in the next file picker. */
  filesToPick: ExternalFile[] = [];
  isDiskFull = false;
  readonly sharedFiles: SharedFile[] = [];
  /** The external and temporary files, by URI. */
  readonly files = new Map<string, { name: string; chunks: Uint8Array[] }>();
  private fileCount = 0;
  private launchFiles: ExternalFile[] = [];
  private incomingFilesListener: ((files: ExternalFile[]) => void) | null = null;

  async pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<ExternalFile[]> {
    const files = this.filesToPick.splice(0);
    return allowsMultiple ? files : files.slice(0, 1);
  }

  createTemporaryFile(fileName: string): TemporaryFile {
    const chunks: Uint8Array[] = [];
    const uri = this.addFile(fileName, chunks);
    return {
      uri,
      appendBytes: (bytes) => {
        if (this.isDiskFull) throw new StorageError('write-failed', `no space left for ${uri}`);
        chunks.push(new Uint8Array(bytes));
      },
      deleteFile: () => this.files.delete(uri),
    };
  }

  async shareFile(uri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ ...this.getFile(uri), mimeType });
  }

  addIncomingFilesListener(listener: (files: ExternalFile[]) => void): Unsubscribe {
    this.incomingFilesListener = listener;
    if (this.launchFiles.length > 0) listener(this.launchFiles.splice(0));
    return () => {
      this.incomingFilesListener = null;
    };
  }

  /** Returns a file for `filesToPick` or `receiveFiles`. */
  createExternalFile(name: string, bytes: Uint8Array): ExternalFile {
    const uri = this.addFile(name, [bytes]);
    return { name, size: bytes.length, uri, readBytes: async () => this.getFile(uri).bytes };
  }

  /** Opens `files` from another app. Before the app has started, they become its launch files. */
  receiveFiles(files: ExternalFile[]): void {
    if (this.incomingFilesListener) this.incomingFilesListener(files);
    else this.launchFiles.push(...files);
  }

  getFile(uri: string): { name: string; bytes: Uint8Array<ArrayBuffer> } {
    const file = this.files.get(uri);
    if (!file) throw new StorageError('read-failed', `uri ${uri} does not exist`);
    const bytes = new Uint8Array(file.chunks.reduce((size, chunk) => size + chunk.length, 0));
    let offset = 0;
    for (const chunk of file.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return { name: file.name, bytes };
  }

  private addFile(name: string, chunks: Uint8Array[]): string {
    const uri = `file:///cache/${this.fileCount++}/${encodeURIComponent(name)}`;
    this.files.set(uri, { name, chunks });
    return uri;
  }
}
