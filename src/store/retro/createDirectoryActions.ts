import { runSlicedJob } from '../../services/jobs/runSlicedJob';
import {
  getBaseName,
  getParentPath,
  getPathPrefixes,
  joinPath,
  ROOT_PATH,
} from '../../services/retro/remotePaths';
import { sortFiles } from '../../services/retro/sortFiles';
import {
  isOnline,
  refreshDrives,
  type RetroContext,
  runFileOperation,
  runOperation,
  updateDeviceState,
} from './RetroContext';
import { describeRetroError } from './retroMessages';
import type { DirectoryActions, RetroData } from './RetroState';

export const INITIAL_DIRECTORY_STATE = {
  currentPath: ROOT_PATH,
  listings: {},
  listingError: null,
  expandedPaths: [],
} satisfies Partial<RetroData>;

/** Reads a directory into `listings`. Rejects as `RetroLink.list` does. */
async function updateListing({ store, services }: RetroContext, path: string): Promise<void> {
  const { device } = store.getState();
  const files = await runSlicedJob(sortFiles(await services.retroLink.list(path)));
  if (device !== store.getState().device) return;
  store.setState(({ listings }) => ({ listings: { ...listings, [path]: files } }));
}

/** Like `updateListing`, but shows a failure in place of the current directory's content. */
export async function loadListing(context: RetroContext, path: string): Promise<void> {
  const { store } = context;
  function setListingError(listingError: string | null): void {
    if (store.getState().currentPath === path) store.setState({ listingError });
  }

  setListingError(null);
  try {
    await updateListing(context, path);
  } catch (error) {
    updateDeviceState(store, error);
    setListingError(describeRetroError(error));
  }
}

export function createDirectoryActions(context: RetroContext): DirectoryActions {
  const { store, showToast } = context;
  const { retroLink } = context.services;

  return {
    async openDirectory(path) {
      const expandedPaths = new Set([...store.getState().expandedPaths, ...getPathPrefixes(path)]);
      store.setState({ currentPath: path, expandedPaths: [...expandedPaths] });
      await loadListing(context, path);
    },

    async toggleDirectory(path) {
      const { expandedPaths } = store.getState();
      if (expandedPaths.includes(path)) {
        store.setState({ expandedPaths: expandedPaths.filter((otherPath) => otherPath !== path) });
        return;
      }
      store.setState({ expandedPaths: [...expandedPaths, path] });
      const failureMessage = `Couldn’t open ${getBaseName(path)}`;
      await runOperation(context, failureMessage, () => updateListing(context, path));
    },

    async refreshDevice() {
      const { currentPath } = store.getState();
      await loadListing(context, currentPath);
      if (isOnline(store) && currentPath !== ROOT_PATH) await loadListing(context, ROOT_PATH);
      if (!isOnline(store)) return;
      await runOperation(context, 'Couldn’t read the drives', () => refreshDrives(context));
    },

    createDirectory: (name) =>
      runOperation(context, `Couldn’t create ${name}`, async () => {
        const { currentPath } = store.getState();
        await retroLink.createDirectory(joinPath(currentPath, name));
        showToast({ kind: 'success', message: `Created ${name}` });
        await loadListing(context, currentPath);
      }),

    deleteFile: (path) =>
      runFileOperation(context, 'delete', path, async () => {
        await retroLink.delete(path);
        showToast({ kind: 'success', message: `Deleted ${getBaseName(path)}` });
        await loadListing(context, getParentPath(path));
      }),
  };
}
