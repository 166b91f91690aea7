import { formatCount } from '../../core/common/formatting';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { type JobOptions, throwIfCancelled } from '../../services/jobs/runSlicedJob';
import {
  arePathsEqual,
  createRemoteName,
  getBaseName,
  joinPath,
} from '../../services/retro/remotePaths';
import { RetroError } from '../../services/retro/RetroError';
import { getMountedDrives } from '../../services/retro/RetroLink';
import { assertUploadSize, isValidUploadSize } from '../../services/retro/retroRules';
import { type ExternalFile, shareBytes } from '../../services/storage/FileExchange';
import { describeLibraryError } from '../library/libraryMessages';
import { loadListing } from './createDirectoryActions';
import {
  isOnline,
  refreshDrives,
  reportFailure,
  type RetroContext,
  runOperation,
} from './RetroContext';
import type { FileTransfer, TransferActions } from './RetroState';

/** Limits a transfer of any size to about 100 renders. */
const MIN_PROGRESS_STEP = 0.01;

type UploadSource = Omit<ExternalFile, 'uri'>;

function createUploadTransfer({ name, size }: UploadSource): FileTransfer {
  return { direction: 'upload', name: createRemoteName(name), size, progress: 0 };
}

export function createTransferActions(context: RetroContext): TransferActions {
  const { store, library, showToast } = context;
  const { retroLink, fileExchange, system } = context.services;
  let abortController = new AbortController();
  let onConflictResolved: ((shouldReplace: boolean) => void) | undefined;

  /** Shows `transfer` and keeps the screen awake until `operation` settles. */
  async function runTransfer<Result>(
    transfer: FileTransfer,
    operation: (options: JobOptions) => Promise<Result>,
  ): Promise<Result> {
    abortController = new AbortController();
    const { signal } = abortController;
    function onProgress(progress: number): void {
      const shownTransfer = store.getState().transfer;
      if (signal.aborted || !shownTransfer) return;
      if (Math.abs(progress - shownTransfer.progress) < MIN_PROGRESS_STEP) return;
      store.setState({ transfer: { ...shownTransfer, progress } });
    }

    const releaseScreen = system.keepScreenAwake('retro-transfer');
    function endTransfer(): void {
      releaseScreen();
      store.setState({ transfer: null });
    }

    store.setState({ transfer });
    // A cancelled operation cleans up in the background, while the next transfer may start.
    signal.addEventListener('abort', endTransfer);
    try {
      return await operation({ signal, onProgress });
    } finally {
      signal.removeEventListener('abort', endTransfer);
      if (!signal.aborted) endTransfer();
    }
  }

  async function confirmReplacement(path: string): Promise<boolean> {
    // The drive writes its changes back to the file that it mounted.
    if (getMountedDrives(store.getState().mountedImages, path).length > 0) {
      throw new RetroError('is-mounted', `path must not be mounted, got ${path}`);
    }
    store.setState({ conflictingName: getBaseName(path) });
    return new Promise((resolve) => (onConflictResolved = resolve));
  }

  /** Checks every size before it sends anything, and stops at the first failure. */
  async function uploadFiles(sources: readonly UploadSource[]): Promise<void> {
    const directoryPath = store.getState().currentPath;
    const uploadedPaths: string[] = [];
    let source = sources.find(({ size }) => !isValidUploadSize(size)) ?? sources[0];
    try {
      assertUploadSize(source.size);
      await runTransfer(createUploadTransfer(source), async (options) => {
        const existingPaths = (await retroLink.list(directoryPath)).map((file) => file.path);
        await refreshDrives(context);
        for (source of sources) {
          throwIfCancelled(options.signal);
          const transfer = createUploadTransfer(source);
          const path = joinPath(directoryPath, transfer.name);
          const usedPaths = [...existingPaths, ...uploadedPaths];
          const hasConflict = usedPaths.some((usedPath) => arePathsEqual(usedPath, path));
          if (hasConflict && !(await confirmReplacement(path))) continue;
          store.setState({ transfer });
          await retroLink.upload(path, await source.readBytes(), options);
          uploadedPaths.push(path);
        }
      });
      showUploadedToast(uploadedPaths);
    } catch (error) {
      reportFailure(context, `Couldn’t upload ${source.name}`, error);
    }
    if (uploadedPaths.length > 0 && isOnline(store)) await loadListing(context, directoryPath);
  }

  function showUploadedToast(paths: readonly string[]): void {
    if (paths.length === 0) return;
    const subject = paths.length === 1 ? getBaseName(paths[0]) : formatCount(paths.length, 'file');
    showToast({ kind: 'success', message: `Uploaded ${subject}` });
  }

  function shareDownload(name: string, bytes: Uint8Array): Promise<void> {
    return runOperation(context, `Couldn’t share ${name}`, () =>
      shareBytes(fileExchange, createRemoteName(name), bytes, 'application/octet-stream'),
    );
  }

  async function importDownload(name: string, bytes: Uint8Array): Promise<void> {
    try {
      const { displayName } = await library.getState().importBytes(name, bytes);
      showToast({ kind: 'success', message: `${displayName} is in your Library` });
    } catch (error) {
      const action = { label: 'Share', onPress: () => void shareDownload(name, bytes) };
      showToast({ kind: 'error', ...describeLibraryError(error), action });
    }
  }

  return {
    uploadPickedFiles: () =>
      runOperation(context, 'Couldn’t open the files', async () => {
        const files = await fileExchange.pickFiles({ allowsMultiple: true });
        if (files.length > 0) await uploadFiles(files);
      }),

    uploadLibraryModule: ({ id, displayName }) =>
      runOperation(context, `Couldn’t upload ${displayName}`, async () => {
        const bytes = serializeModule(await library.getState().readModule(id));
        const name = `${displayName}.mod`;
        await uploadFiles([{ name, size: bytes.length, readBytes: async () => bytes }]);
      }),

    resolveConflict(shouldReplace) {
      store.setState({ conflictingName: null });
      onConflictResolved?.(shouldReplace);
    },

    downloadFile: ({ path, size, type }) =>
      runOperation(context, `Couldn’t download ${getBaseName(path)}`, async () => {
        const name = getBaseName(path);
        const transfer = { direction: 'download', name, size, progress: 0 } as const;
        const bytes = await runTransfer(transfer, (options) => retroLink.download(path, options));
        await (type === 'mod' ? importDownload(name, bytes) : shareDownload(name, bytes));
      }),

    cancelTransfer: () => abortController.abort(),
  };
}
