import { getDocumentAsync } from 'expo-document-picker';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { documentAccessModule } from '../../../modules/document-access';
import { contentsByUri, disk } from '../../../test/support/fakeExpoFileSystem';
import { shareBytes } from '../../services/storage/FileExchange';
import { createDeviceCloudStorage } from './createDeviceCloudStorage';
import { createDeviceFileExchange } from './createDeviceFileExchange';
import { createDeviceFileStorage } from './createDeviceFileStorage';

jest.mock('expo-file-system', () => require('../../../test/support/fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock('../../../modules/document-access', () => ({
  documentAccessModule: { flushLocalFile: jest.fn() },
}));

const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => {
  jest.clearAllMocks();
  contentsByUri.clear();
  disk.freeByteCount = Infinity;
});

describe('file storage', () => {
  const storage = createDeviceFileStorage();

  test('a move replaces its target', async () => {
    await storage.writeFile('source', BYTES);
    await storage.writeFile('target', Uint8Array.of(9));
    await storage.moveFile('source', 'target');
    expect([...contentsByUri]).toEqual([['file:///document/target', BYTES]]);
  });

  test('a write that stops short without an error fails', async () => {
    disk.freeByteCount = 2;
    await expect(storage.writeFile('a', BYTES)).rejects.toMatchObject({ code: 'write-failed' });
  });

  test('a write is flushed to the disk', async () => {
    await storage.writeFile('a', BYTES);
    expect(documentAccessModule.flushLocalFile).toHaveBeenCalledWith('file:///document/a');
  });

  test('a missing directory is empty', async () => {
    expect(await storage.listFiles('missing')).toEqual([]);
  });

  test('deleting a missing file succeeds', async () => {
    await expect(storage.deleteFile('missing')).resolves.toBeUndefined();
  });
});

describe('cloud storage', () => {
  test.each([
    ['pickDirectory', 'picker-failed', []],
    ['listFiles', 'cloud-unavailable', ['uri']],
    ['readFile', 'cloud-unavailable', ['uri', 'a.mod']],
    ['createFile', 'cloud-refused', ['uri', 'a.mod']],
    ['writeFile', 'cloud-refused', ['uri', 'a.mod', BYTES]],
    ['deleteFile', 'cloud-refused', ['uri', 'a.mod']],
  ])('a native failure of %s becomes %s', async (functionName, code, parameters) => {
    documentAccessModule[functionName] = jest.fn().mockRejectedValue(new Error('native'));
    const result = createDeviceCloudStorage()[functionName](...parameters);
    await expect(result).rejects.toMatchObject({ code });
    expect(documentAccessModule[functionName]).toHaveBeenCalledWith(...parameters);
  });
});

describe('picking and sharing', () => {
  const fileExchange = createDeviceFileExchange();

  test('a picked file has its name and size without being copied', async () => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'content://1', name: 'a.mod', size: 3 }],
    });
    const files = await fileExchange.pickFiles({ allowsMultiple: true });
    expect(files).toMatchObject([{ name: 'a.mod', size: 3 }]);
    expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
  });

  test('a cancelled picker gives no files', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await fileExchange.pickFiles({ allowsMultiple: false })).toEqual([]);
  });

  test('a shared file keeps its name, escaped in the URI', async () => {
    await shareBytes(fileExchange, 'a [mix].mod', BYTES, 'audio/x-mod');
    const expectedUri = expect.stringMatching(/\/a%20%5Bmix%5D\.mod$/);
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'audio/x-mod' });
  });

  test('appending on a full disk throws a storage error', () => {
    const file = fileExchange.createTemporaryFile('a.wav');
    disk.freeByteCount = 0;
    expect(() => file.appendBytes(BYTES)).toThrow(
      expect.objectContaining({ code: 'write-failed' }),
    );
  });

  test('a temporary file is kept for a day', () => {
    const uris = [0, 23, 2].map((hourCount) => {
      jest.advanceTimersByTime(hourCount * 3_600_000);
      return fileExchange.createTemporaryFile('a.wav').uri;
    });
    expect([...contentsByUri.keys()]).toEqual(uris.slice(1));
  });
});

describe('incoming files', () => {
  const INBOX_URI = 'file:///document/Inbox/My%20tune.mod';
  const CONTENT_URI = 'content://mail/attachment/7';

  beforeEach(() => {
    contentsByUri.set(INBOX_URI, BYTES).set(CONTENT_URI, BYTES);
    documentAccessModule.getDisplayName = async () => 'My tune.mod';
    getSharedPayloads.mockReturnValue([]);
  });

  async function receiveFiles(platform, { initialUrl = null, eventUrl }) {
    Platform.OS = platform;
    getInitialURL.mockResolvedValue(initialUrl);
    const receivedFiles = [];
    createDeviceFileExchange().addIncomingFilesListener((files) => receivedFiles.push(...files));
    if (eventUrl) addEventListener.mock.lastCall[1]({ url: eventUrl });
    await jest.advanceTimersByTimeAsync(0);
    return receivedFiles;
  }

  test.each([
    ['active', 1],
    ['background', 2],
  ])(
    'on Android, a second listener after the state %s makes %i launch URL reads',
    (state, readCount) => {
      Platform.OS = 'android';
      getInitialURL.mockResolvedValue(null);
      const fileExchange = createDeviceFileExchange();
      fileExchange.addIncomingFilesListener(() => {});
      AppState.addEventListener.mock.lastCall[1](state);
      fileExchange.addIncomingFilesListener(() => {});
      expect(getInitialURL).toHaveBeenCalledTimes(readCount);
    },
  );

  test.each([
    ['ios', { initialUrl: INBOX_URI }],
    ['ios', { eventUrl: INBOX_URI }],
    ['android', { initialUrl: CONTENT_URI }],
    ['android', { eventUrl: CONTENT_URI }],
    ['android', { initialUrl: null }],
    ['android', { initialUrl: 'rowtone://expo-sharing' }],
    ['android', { eventUrl: 'rowtone://expo-sharing' }],
  ])('%s delivers the file of %j', async (platform, urls) => {
    getSharedPayloads.mockReturnValue([{ value: CONTENT_URI }]);
    const [file] = await receiveFiles(platform, urls);
    expect([file.name, file.size, await file.readBytes()]).toEqual(['My tune.mod', 3, BYTES]);
  });

  test('a SEND intent is cleared once it is delivered', async () => {
    getSharedPayloads.mockReturnValue([{ value: CONTENT_URI }]);
    await receiveFiles('android', { initialUrl: 'rowtone://expo-sharing' });
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  test('the iOS Inbox is emptied', async () => {
    await receiveFiles('ios', { eventUrl: INBOX_URI });
    expect(contentsByUri.has(INBOX_URI)).toBe(false);
  });

  test.each([
    ['ios', 'rowtone://library'],
    ['android', 'file:///document/library-v1/index.json'],
  ])('%s ignores %s', async (platform, eventUrl) => {
    expect(await receiveFiles(platform, { eventUrl })).toEqual([]);
  });

  test('an inaccessible file is delivered, so that its import reports the failure', async () => {
    documentAccessModule.getDisplayName = () => Promise.reject(new Error('permission denied'));
    const [file] = await receiveFiles('android', { eventUrl: 'content://mail/expired' });
    await expect(file.readBytes()).rejects.toMatchObject({ code: 'read-failed' });
  });
});
