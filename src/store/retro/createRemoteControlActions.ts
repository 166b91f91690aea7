import { serializeModule } from '../../core/mod-format/serializeModule';
import { getBaseName } from '../../services/retro/remotePaths';
import { type RetroContext, runOperation, trackBusyFile } from './RetroContext';
import { FAILURE_TITLES } from './retroMessages';
import type { NamedModule, RemoteControlActions } from './RetroState';

const AMIGA_CHANNEL_COUNT = 4;

export function createRemoteControlActions(context: RetroContext): RemoteControlActions {
  const { store, showToast } = context;
  const { retroLink } = context.services;

  function resetMachine(): Promise<void> {
    return runOperation(context, 'Couldn’t reset the C64', async () => {
      await retroLink.reset();
      showToast({ kind: 'success', message: 'The C64 was reset' });
    });
  }

  function showPlayingToast(name: string, detail?: string): void {
    // The device has no stop command.
    const action = { label: 'Stop', onPress: () => void resetMachine() };
    showToast({ kind: 'success', message: `Playing ${name} on the C64`, detail, action });
  }

  async function updateMountedImages(): Promise<void> {
    store.setState({ mountedImages: await retroLink.getMountedImages() });
  }

  async function sendModule({ module, name }: NamedModule): Promise<void> {
    showToast({ kind: 'info', message: `Sending ${name} to the C64…` });
    if (store.getState().connection.state !== 'online') await store.getState().connectDevice();
    const { connection } = store.getState();
    if ('detail' in connection) {
      const action = { label: 'Retry', onPress: () => void sendModule({ module, name }) };
      const { state, detail } = connection;
      showToast({ kind: 'error', message: FAILURE_TITLES[state], detail, action });
    }
    if (connection.state !== 'online') return;
    await runOperation(context, `Couldn’t play ${name}`, async () => {
      await retroLink.playModule(serializeModule(module));
      // The device confirms any module, whether or not its player can read it.
      const caveat = `Its player may not support ${module.channelCount} channels.`;
      showPlayingToast(name, module.channelCount > AMIGA_CHANNEL_COUNT ? caveat : undefined);
    });
  }

  return {
    resetMachine,

    async playModule(namedModule) {
      const { device } = store.getState();
      store.setState({ pendingModule: device ? null : namedModule });
      if (device) await sendModule(namedModule);
    },

    discardPendingModule: () => store.setState({ pendingModule: null }),

    playFile: (path) =>
      runOperation(context, `Couldn’t play ${getBaseName(path)}`, async () => {
        await trackBusyFile(store, path, retroLink.play(path));
        showPlayingToast(getBaseName(path));
      }),

    runFile: (path) =>
      runOperation(context, `Couldn’t run ${getBaseName(path)}`, async () => {
        await trackBusyFile(store, path, retroLink.run(path));
        showToast({ kind: 'success', message: `Running ${getBaseName(path)}` });
      }),

    mountImage: (drive, path) =>
      runOperation(context, `Couldn’t mount ${getBaseName(path)}`, async () => {
        await trackBusyFile(store, path, retroLink.mount(drive, path));
        await updateMountedImages();
        showToast({ kind: 'success', message: `${getBaseName(path)} is in drive ${drive}` });
      }),

    ejectImage: (drive) =>
      runOperation(context, `Couldn’t eject drive ${drive}`, async () => {
        await retroLink.eject(drive);
        await updateMountedImages();
        showToast({ kind: 'success', message: `Drive ${drive} is empty` });
      }),
  };
}
