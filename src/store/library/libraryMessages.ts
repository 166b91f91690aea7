import { formatFileSize } from '../../core/common/formatting';
import { MAX_PATTERN_COUNT } from '../../core/mod-format/Module';
import {
  ModuleFormatError,
  type ModuleFormatErrorCode,
} from '../../core/mod-format/ModuleFormatError';
import { MAX_MODULE_FILE_SIZE } from '../../services/storage/moduleFileLimits';
import { StorageError, type StorageErrorCode } from '../../services/storage/StorageError';

export type ErrorDescription = { message: string; detail: string };

export const UNSUPPORTED_MODULE_MESSAGE = 'Not a supported module';
export const UNAVAILABLE_MESSAGE = 'Unavailable offline';

const FORMAT_ERROR_CAUSES: Record<ModuleFormatErrorCode, string> = {
  'truncated-header': 'The file is too short to be a module. Its download may have stopped early.',
  'truncated-patterns': 'The file ends in the middle of its patterns. Try getting a fresh copy.',
  'compressed-file':
    'This is an archive or a packed file. Unpack it, then import the module inside.',
  'apple-double': 'macOS made this file to hold metadata. Import the one without “._” in front.',
  'other-tracker-format': 'It is in another tracker’s format, such as XM, IT, S3M or MED.',
  'unsupported-channel-count': 'Rowtone opens modules with 4, 6 or 8 channels.',
  'unsupported-variant': 'It is a variant of the .mod format that is laid out differently.',
  'compressed-samples': 'Its samples are compressed with ADPCM. Save it again without compression.',
  'unknown-tag': 'It has no ProTracker tag: it is another kind of file, or a 15-sample module.',
  'invalid-song-length': 'Its song length is not between 1 and 128, so the file is damaged.',
  'too-many-patterns': `It has more than ${MAX_PATTERN_COUNT} patterns.`,
};

const STORAGE_ERROR_DESCRIPTIONS: Record<StorageErrorCode, ErrorDescription> = {
  'read-failed': {
    message: 'The file could not be read',
    detail: 'It may have been moved, or not downloaded yet.',
  },
  'write-failed': {
    message: 'The file could not be saved',
    detail: 'This device may be out of space. Free some and try again.',
  },
  'file-too-large': {
    message: 'This file is too large',
    detail: `A module can be up to ${formatFileSize(MAX_MODULE_FILE_SIZE)}.`,
  },
  'picker-failed': {
    message: 'That could not be opened',
    detail: 'The system did not give Rowtone access. Try again.',
  },
  'share-failed': { message: 'Could not share', detail: 'The share sheet did not open.' },
  'cloud-unavailable': {
    message: UNAVAILABLE_MESSAGE,
    detail: 'The cloud cannot be reached. Check your connection and try again.',
  },
  'cloud-refused': {
    message: 'The cloud refused the change',
    detail: 'The cloud folder may be offline, full or read-only.',
  },
  'cloud-changed': {
    message: 'The module has changed',
    detail: 'It was just changed on another device. Try again.',
  },
  'verification-failed': {
    message: 'The copy was incomplete',
    detail: 'The copy did not match the original, so the original was kept.',
  },
};

export function describeLibraryError(error: unknown): ErrorDescription {
  if (error instanceof ModuleFormatError) {
    return { message: UNSUPPORTED_MODULE_MESSAGE, detail: FORMAT_ERROR_CAUSES[error.code] };
  }
  if (error instanceof StorageError) return STORAGE_ERROR_DESCRIPTIONS[error.code];
  return { message: 'Something went wrong', detail: 'Please try again.' };
}
