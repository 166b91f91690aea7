import { CancellationError } from '../../services/jobs/runSlicedJob';
import { hasErrorCode } from '../../services/retro/RetroError';
import type { Services } from '../../services/Services';
import type { LibraryStore } from '../library/createLibraryStore';
import type { Toast } from '../toast/createToastStore';
import { describeRetroError } from './retroMessages';
import type { ConnectionFailure, RetroStore } from './RetroState';

/** What the store's groups of actions share. */
export type RetroContext = {
  store: RetroStore;
  services: Services;
  library: LibraryStore;
  showToast(toast: Toast): void;
};

export function createConnectionFailure(error: unknown): ConnectionFailure {
  const detail = describeRetroError(error);
  if (hasErrorCode(error, 'timeout', 'unreachable')) return { state: 'offline', detail };
  return { state: hasErrorCode(error, 'wrong-password') ? 'wrong-password' : 'refused', detail };
}

/** Records what the failure of an operation reveals about the device. */
export function updateDeviceState(store: RetroStore, error: unknown): void {
  // Otherwise `error` belongs to a connection that has been replaced.
  if (store.getState().connection.state !== 'online') return;
  const failure = createConnectionFailure(error);
  if (failure.state !== 'refused') store.setState({ connection: failure });
  if (hasErrorCode(error, 'remote-control-off')) store.setState({ mountedImages: null });
}

/** Shows `message` with the cause, unless the user cancelled the operation. */
export function reportFailure(context: RetroContext, message: string, error: unknown): void {
  if (error instanceof CancellationError) return;
  updateDeviceState(context.store, error);
  context.showToast({ kind: 'error', message, detail: describeRetroError(error) });
}

export function runOperation(
  context: RetroContext,
  failureMessage: string,
  operation: () => Promise<void>,
): Promise<void> {
  return operation().catch((error: unknown) => reportFailure(context, failureMessage, error));
}

/** Marks the file at `path` as busy until `operation` settles. */
export async function trackBusyFile(
  store: RetroStore,
  path: string,
  operation: Promise<void>,
): Promise<void> {
  store.setState({ busyPath: path });
  await operation.finally(() => store.setState({ busyPath: null }));
}
