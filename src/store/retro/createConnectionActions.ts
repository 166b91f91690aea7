import { ROOT_PATH } from '../../services/retro/remotePaths';
import { DEFAULT_FTP_PORT } from '../../services/retro/RetroLink';
import { INITIAL_DIRECTORY_STATE, loadListing } from './createDirectoryActions';
import { DeviceStorage, type RetroDevice } from './DeviceStorage';
import { createConnectionFailure, type RetroContext } from './RetroContext';
import { ACCESS_DENIED_MESSAGE } from './retroMessages';
import type { ConnectionActions, ConnectionFailure, ConnectionResult } from './RetroState';

const ACCESS_DENIED: ConnectionFailure = { state: 'access-denied', detail: ACCESS_DENIED_MESSAGE };

/** Where users keep their files. The other volumes hold ROMs or are lost at power-off. */
const REMOVABLE_VOLUME = /^\/(usb|sd)/i;

export function createConnectionActions(context: RetroContext): ConnectionActions {
  const { store, services, showToast } = context;
  const { retroLink, localNetwork } = services;
  const storage = new DeviceStorage(services);
  const deviceLoading = storage.readDevice().then((device) => store.setState({ device }));
  let latestAttemptId = 0;

  /** Also makes a pending `connectDevice` discard its result. */
  function resetConnection(state: 'unknown' | 'connecting'): number {
    store.setState({ connection: { state } });
    return ++latestAttemptId;
  }

  async function isAccessDenied(): Promise<boolean> {
    return (await localNetwork.requestAccess()) === 'denied';
  }

  async function openConnection(device: RetroDevice, password: string): Promise<ConnectionResult> {
    if (await isAccessDenied()) return ACCESS_DENIED;
    try {
      const status = await retroLink.connect(device.host, device.ftpPort, password || null);
      return { state: 'online', status };
    } catch (error) {
      return createConnectionFailure(error);
    }
  }

  async function connectDevice(): Promise<void> {
    await deviceLoading;
    const { device } = store.getState();
    if (!device) {
      store.setState({
        connection: (await isAccessDenied()) ? ACCESS_DENIED : { state: 'unknown' },
      });
      return;
    }
    const attemptId = resetConnection('connecting');
    const result = await openConnection(device, await readPassword());
    if (attemptId !== latestAttemptId) return;
    if (result.state !== 'online') return store.setState({ connection: result });
    store.setState({ connection: { state: 'online' }, ...result.status });
    await openInitialDirectory();
  }

  async function openInitialDirectory(): Promise<void> {
    const isFirstConnection = !store.getState().listings[ROOT_PATH];
    await loadListing(context, ROOT_PATH);
    const { listings, currentPath, openDirectory } = store.getState();
    const volume = listings[ROOT_PATH]?.find(({ path }) => REMOVABLE_VOLUME.test(path));
    const path = isFirstConnection && volume ? volume.path : currentPath;
    if (path !== ROOT_PATH) await openDirectory(path);
  }

  async function readPassword(): Promise<string> {
    // The iOS keychain outlives the app, so a password without a device is left from before.
    return store.getState().device ? storage.readPassword() : '';
  }

  function selectDevice(device: RetroDevice | null): void {
    resetConnection('unknown');
    store.setState({ device, productName: null, mountedImages: null, ...INITIAL_DIRECTORY_STATE });
  }

  async function saveDevice(device: RetroDevice, password: string): Promise<boolean> {
    try {
      await storage.writeDevice(device, password);
    } catch {
      showToast({ kind: 'error', message: 'The device could not be saved' });
      return false;
    }
    selectDevice(device);
    const { pendingModule, playModule } = store.getState();
    void (pendingModule ? playModule(pendingModule) : connectDevice());
    return true;
  }

  return {
    connectDevice,
    saveDevice,
    readPassword,
    async connectToAddress({ host, ftpPort }) {
      await saveDevice({ host, ftpPort: ftpPort ?? DEFAULT_FTP_PORT }, await readPassword());
    },
    async testConnection(device, password) {
      // The link now points at `device`, so the saved device needs a new connection.
      resetConnection('unknown');
      const result = await openConnection(device, password);
      await retroLink.disconnect();
      return result;
    },
    async forgetDevice() {
      try {
        await storage.removeDevice();
      } catch {
        showToast({ kind: 'error', message: 'The device could not be forgotten' });
        return false;
      }
      selectDevice(null);
      void retroLink.disconnect();
      return true;
    },
  };
}
