import { getDocumentAsync } from 'expo-document-picker';
import { addEventListener, getInitialURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { FileExchange } from '../../services/storage/FileExchange';
import { convertErrors } from './convertErrors';
import { createExternalFile, resolveIncomingUrl } from './incomingFiles';
import { createTemporaryFile } from './temporaryFiles';

export function createDeviceFileExchange(): FileExchange {
  let hasReadInitialUrl = false;
  // After the background, Android can start a new activity with a new launch intent.
  AppState.addEventListener('change', (state) => {
    if (Platform.OS === 'android' && state === 'background') hasReadInitialUrl = false;
  });

  return {
    createTemporaryFile,

    pickFiles: ({ allowsMultiple }) =>
      convertErrors('picker-failed', 'files', async () => {
        // The copy would read each file before its size could be checked.
        const options = { multiple: allowsMultiple, copyToCacheDirectory: false };
        const { assets } = await getDocumentAsync(options);
        return (assets ?? []).map(({ uri, name, size }) => createExternalFile(uri, name, size));
      }),

    shareFile: (uri, mimeType) =>
      convertErrors('share-failed', uri, () => shareAsync(uri, { mimeType })),

    addIncomingFilesListener(listener) {
      async function handleUrl(url: string | null): Promise<void> {
        const files = await resolveIncomingUrl(url);
        if (files.length > 0) listener(files);
      }

      if (!hasReadInitialUrl) void getInitialURL().then(handleUrl);
      hasReadInitialUrl = true;
      const subscription = addEventListener('url', ({ url }) => void handleUrl(url));
      return () => subscription.remove();
    },
  };
}
