import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { documentAccessModule } from '../../../modules/document-access';
import type { ExternalFile } from '../../services/storage/FileExchange';
import { convertErrors } from './convertErrors';
import { allocateTemporaryFile } from './temporaryFiles';

const UNREADABLE_FILE_NAME = 'Shared file';

export function createExternalFile(uri: string, name: string, size?: number): ExternalFile {
  return {
    name,
    uri,
    size: size ?? new File(uri).size ?? 0,
    readBytes: () => convertErrors('read-failed', name, () => new File(uri).bytes()),
  };
}

/** Returns the files that a URL from expo-linking stands for; none for any other link. */
export function resolveIncomingUrl(url: string | null): Promise<ExternalFile[]> {
  return Promise.all(getFileUris(url).map(resolveFile));
}

function getFileUris(url: string | null): string[] {
  if (Platform.OS === 'ios') return url?.startsWith('file:') ? [url] : [];
  if (url?.startsWith('content:')) return [url];
  // A `SEND` intent has an `expo-sharing` URL, or none if it came before JavaScript had loaded.
  // A `file:` URI from another Android app could name one of this app's private files.
  return takeSharedUris().filter((uri) => uri.startsWith('content:'));
}

/** The resolved payloads are not used, since resolving copies a file before its size is known. */
function takeSharedUris(): string[] {
  const uris = getSharedPayloads().flatMap((payload) => payload.value ?? []);
  clearSharedPayloads();
  return uris;
}

async function resolveFile(uri: string): Promise<ExternalFile> {
  try {
    return uri.startsWith('file:') ? takeInboxFile(uri) : await describeContentUri(uri);
  } catch {
    // Reading fails for the same reason, and the import then reports it.
    return createExternalFile(uri, UNREADABLE_FILE_NAME, 0);
  }
}

/** iOS copies an incoming file to the app's Inbox directory and never deletes it there. */
function takeInboxFile(uri: string): ExternalFile {
  const inboxFile = new File(uri);
  const { name } = inboxFile;
  const temporaryFile = allocateTemporaryFile(name);
  inboxFile.moveSync(temporaryFile);
  return createExternalFile(temporaryFile.uri, name);
}

async function describeContentUri(uri: string): Promise<ExternalFile> {
  const displayName = await documentAccessModule.getDisplayName(uri);
  return createExternalFile(uri, displayName ?? new File(uri).name);
}
