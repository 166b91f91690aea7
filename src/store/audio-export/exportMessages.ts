import { CodedError } from '../../core/common/CodedError';
import type { AudioShareErrorCode } from '../../services/audio/AudioShare';
import type { StorageErrorCode } from '../../services/storage/StorageError';

const DETAIL_BY_CODE: Record<string, string | undefined> = {
  'write-failed': 'The file could not be written. Free some storage and try again.',
  'share-failed': 'The share sheet could not be opened. Try again.',
  clipboardUnavailable: 'The audio clipboard is not available. Export a WAV file instead.',
} satisfies Partial<Record<StorageErrorCode | AudioShareErrorCode, string>>;

export function describeExportError(error: unknown): { message: string; detail: string } {
  const detail = error instanceof CodedError ? DETAIL_BY_CODE[error.code] : undefined;
  return { message: 'Export failed', detail: detail ?? 'Your module is unchanged. Try again.' };
}
