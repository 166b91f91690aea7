import type { ExternalFile } from '../../src/services/storage/FileExchange';
import { FakeFileExchange } from '../fakes/FakeFileExchange';

/** Picks files with the browser's file dialog, and shares a file by downloading it. */
export class BrowserFileExchange extends FakeFileExchange {
  override pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<ExternalFile[]> {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', multiple: allowsMultiple, hidden: true });
    document.body.append(input);
    return new Promise((resolve) => {
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], convertBrowserFile));
        input.remove();
      };
      input.click();
    });
  }

  override async shareFile(uri: string, mimeType: string): Promise<void> {
    const { name, bytes } = this.getFile(uri);
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  }
}

function convertBrowserFile(file: File): ExternalFile {
  return {
    name: file.name,
    size: file.size,
    uri: URL.createObjectURL(file),
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
