import { sortFiles } from '../../services/retro/RemoteFile';
import {
  getBaseName,
  getParentPath,
  getPathPrefixes,
  joinPath,
  ROOT_PATH,
} from '../../services/retro/remotePaths';
import { type RetroContext, runOperation, trackBusyFile, updateDeviceState } from './RetroContext';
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
  const files = sortFiles(await services.retroLink.list(path));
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
      await loadListing(context, store.getState().currentPath);
      const { connection, mountedImages } = store.getState();
      if (connection.state !== 'online' || !mountedImages) return;
      await runOperation(context, 'Couldn’t read the drives', async () => {
        store.setState({ mountedImages: await retroLink.getMountedImages() });
      });
    },

    createDirectory: (name) =>
      runOperation(context, `Couldn’t create ${name}`, async () => {
        const { currentPath } = store.getState();
        await retroLink.createDirectory(joinPath(currentPath, name));
        showToast({ kind: 'success', message: `Created ${name}` });
        await loadListing(context, currentPath);
      }),

    deleteFile: (path) =>
      runOperation(context, `Couldn’t delete ${getBaseName(path)}`, async () => {
        await trackBusyFile(store, path, retroLink.delete(path));
        showToast({ kind: 'success', message: `Deleted ${getBaseName(path)}` });
        await loadListing(context, getParentPath(path));
      }),
  };
}
