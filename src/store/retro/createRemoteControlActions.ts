import { serializeModule } from '../../core/mod-format/serializeModule';
import { getBaseName } from '../../services/retro/remotePaths';
import {
  isOnline,
  refreshDrives,
  type RetroContext,
  runFileOperation,
  runOperation,
} from './RetroContext';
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

  async function sendModule({ module, name }: NamedModule): Promise<void> {
    await retroLink.playModule(serializeModule(module));
    // The device confirms any module, whether or not its player can read it.
    const channelWarning = `Its player may not support ${module.channelCount} channels.`;
    showPlayingToast(name, module.channelCount > AMIGA_CHANNEL_COUNT ? channelWarning : undefined);
  }

  async function connectAndSendModule(namedModule: NamedModule): Promise<void> {
    const { name } = namedModule;
    showToast({ kind: 'info', message: `Sending ${name} to the C64…` });
    if (!isOnline(store)) await store.getState().connectDevice();
    if (isOnline(store)) {
      await runOperation(context, `Couldn’t play ${name}`, () => sendModule(namedModule));
    }
    const { connection } = store.getState();
    if (!('detail' in connection)) return;
    const { state, detail } = connection;
    const action = { label: 'Retry', onPress: () => void connectAndSendModule(namedModule) };
    showToast({ kind: 'error', message: FAILURE_TITLES[state], detail, action });
  }

  return {
    resetMachine,

    async playModule(namedModule) {
      const { device } = store.getState();
      store.setState({ pendingModule: device ? null : namedModule });
      if (device) await connectAndSendModule(namedModule);
    },

    discardPendingModule: () => store.setState({ pendingModule: null }),

    playFile: (path) =>
      runFileOperation(context, 'play', path, async () => {
        await retroLink.play(path);
        showPlayingToast(getBaseName(path));
      }),

    runFile: (path) =>
      runFileOperation(context, 'run', path, async () => {
        await retroLink.run(path);
        showToast({ kind: 'success', message: `Running ${getBaseName(path)}` });
      }),

    mountImage: (drive, path) =>
      runFileOperation(context, 'mount', path, async () => {
        await retroLink.mount(drive, path);
        await refreshDrives(context);
        showToast({ kind: 'success', message: `${getBaseName(path)} is in drive ${drive}` });
      }),

    ejectImage: (drive) =>
      runOperation(context, `Couldn’t eject drive ${drive}`, async () => {
        await retroLink.eject(drive);
        await refreshDrives(context);
        showToast({ kind: 'success', message: `Drive ${drive} is empty` });
      }),
  };
}
