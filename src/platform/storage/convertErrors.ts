import { StorageError, type StorageErrorCode } from '../../services/storage/StorageError';

/** Rejects with a `StorageError` whose `cause` is whatever `operation` throws or rejects with. */
export async function convertErrors<Result>(
  code: StorageErrorCode,
  subject: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new StorageError(code, `${code}: ${subject}`, { cause });
  }
}
