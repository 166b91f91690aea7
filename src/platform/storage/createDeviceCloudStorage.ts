import { documentAccessModule } from '../../../modules/document-access';
import type { CloudStorage } from '../../services/storage/CloudStorage';
import { convertErrors } from './convertErrors';

export function createDeviceCloudStorage(): CloudStorage {
  return {
    pickDirectory: () =>
      convertErrors('picker-failed', 'directory', () => documentAccessModule.pickDirectory()),
    listFiles: (uri) =>
      convertErrors('cloud-unavailable', uri, () => documentAccessModule.listFiles(uri)),
    readFile: (uri, name) =>
      convertErrors('cloud-unavailable', name, () => documentAccessModule.readFile(uri, name)),
    createFile: (uri, name) =>
      convertErrors('cloud-refused', name, () => documentAccessModule.createFile(uri, name)),
    writeFile: (uri, name, bytes) =>
      convertErrors('cloud-refused', name, () => documentAccessModule.writeFile(uri, name, bytes)),
    renameFile: (uri, name, newName) =>
      convertErrors('cloud-refused', name, () =>
        documentAccessModule.renameFile(uri, name, newName),
      ),
    deleteFile: (uri, name) =>
      convertErrors('cloud-refused', name, () => documentAccessModule.deleteFile(uri, name)),
  };
}
