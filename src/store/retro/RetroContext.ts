import { CancellationError } from '../../services/jobs/runSlicedJob';
import { getBaseName } from '../../services/retro/remotePaths';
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

export function isOnline(store: RetroStore): boolean {
  return store.getState().connection.state === 'online';
}

export function createConnectionFailure(error: unknown): ConnectionFailure {
  const detail = describeRetroError(error);
  if (hasErrorCode(error, 'timeout', 'unreachable')) return { state: 'offline', detail };
  return { state: hasErrorCode(error, 'wrong-password') ? 'wrong-password' : 'refused', detail };
}

/** Records what the failure of an operation reveals about the device. */
export function updateDeviceState(store: RetroStore, error: unknown): void {
  // Otherwise `error` belongs to a connection that has been replaced.
  if (!isOnline(store)) return;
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

/** Marks the file at `path` as busy during `operation`. Does nothing if it is busy already. */
export async function runFileOperation(
  context: RetroContext,
  verb: 'play' | 'run' | 'mount' | 'delete',
  path: string,
  operation: () => Promise<void>,
): Promise<void> {
  const { getState, setState } = context.store;
  if (getState().busyPaths.includes(path)) return;
  setState({ busyPaths: [...getState().busyPaths, path] });
  await runOperation(context, `Couldn’t ${verb} ${getBaseName(path)}`, operation);
  setState({ busyPaths: getState().busyPaths.filter((busyPath) => busyPath !== path) });
}

/** Reads `mountedImages` again, unless remote control is off. */
export async function refreshDrives({ store, services }: RetroContext): Promise<void> {
  if (!store.getState().mountedImages) return;
  store.setState({ mountedImages: await services.retroLink.getMountedImages() });
}
