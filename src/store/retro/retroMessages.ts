import { formatFileSize } from '../../core/common/formatting';
import { getBaseName } from '../../services/retro/remotePaths';
import {
  RefusalError,
  ReplacementError,
  RetroError,
  type RetroErrorCode,
} from '../../services/retro/RetroError';
import { MAX_DOWNLOAD_SIZE, MAX_UPLOAD_SIZE } from '../../services/retro/retroRules';
import { describeLibraryError } from '../library/libraryMessages';
import type { ConnectionFailure } from './RetroState';

const MAX_SHOWN_REPLY_LENGTH = 160;

const UNREACHABLE_MESSAGE =
  'Check the address. The C64 must be switched on and on this network, with FTP File Service enabled.';

export const RETRO_MESSAGES: Record<RetroErrorCode, string> = {
  timeout: UNREACHABLE_MESSAGE,
  unreachable: UNREACHABLE_MESSAGE,
  'connection-lost': 'The connection dropped. Try again.',
  'wrong-password': 'Enter the Network Password from the C64’s network settings.',
  'remote-control-off':
    'To play, run and mount, enable Web Remote Control Service in the C64’s network settings.',
  refused: '',
  'invalid-reply': 'Something answered at this address, but not the way a C64 Ultimate does.',
  'corrupted-transfer': 'The copy did not match the original, so it was discarded. Try again.',
  'upload-too-large': `Files over ${formatFileSize(MAX_UPLOAD_SIZE)} can’t be uploaded.`,
  'download-too-large': `Files over ${formatFileSize(MAX_DOWNLOAD_SIZE)} can’t be downloaded.`,
  'listing-too-large': 'It holds too many files to show.',
  'empty-file': 'The file is empty.',
  'is-directory': 'A folder here already has this name.',
  'is-mounted': 'The disk image with this name is in a drive. Eject it first.',
  'wrong-file-type': 'The C64 can’t do that with this type of file.',
  'invalid-name': 'The name has characters that the C64 can’t use.',
  'invalid-password': 'The password has characters that the C64 can’t use.',
};

export const ACCESS_DENIED_MESSAGE =
  'Allow Rowtone to use the local network in system settings, then come back to reach your C64.';

export const INVALID_ADDRESS_MESSAGE = 'Enter an address such as 192.168.1.64 or c64u.local';

export const FAILURE_TITLES: Record<ConnectionFailure['state'], string> = {
  offline: 'Device unreachable',
  'wrong-password': 'Wrong password',
  refused: 'Connection refused',
  'access-denied': 'Local network access is off',
};

function describeBackup(error: ReplacementError): string {
  const [name, backupName] = [error.path, error.backupPath].map(getBaseName);
  return `If ${name} is missing, it is safe as ${backupName}, and is put back when you next open its folder here.`;
}

/** Returns the cause of a failure in the user's words, or in the device's for a refusal. */
export function describeRetroError(error: unknown): string {
  if (error instanceof ReplacementError) {
    return `${describeBackup(error)} ${describeRetroError(error.cause)}`;
  }
  if (error instanceof RefusalError) {
    const replyText = error.replyText.slice(0, MAX_SHOWN_REPLY_LENGTH);
    return `The C64 replied “${replyText}” ${RETRO_MESSAGES[error.code]}`.trim();
  }
  if (error instanceof RetroError) return RETRO_MESSAGES[error.code];
  const { message, detail } = describeLibraryError(error);
  return `${message}. ${detail}`;
}
