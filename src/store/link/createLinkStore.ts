import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  AudioInputError,
  type AudioInputListener,
  type CloseInput,
} from '../../services/audio/AudioInput';
import { NO_AUDIO_CHANNELS } from '../../services/link/LinkSession';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { connectPlayback, type LinkDependencies } from './connectPlayback';
import type { LinkState } from './LinkState';

export type LinkStore = StoreApi<LinkState>;

const DISCONNECTED_STATE = {
  connectivity: 'none',
  peerCount: 0,
  sessionBpm: null,
  audioChannels: NO_AUDIO_CHANNELS,
} as const;

export function createLinkStore(dependencies: LinkDependencies): LinkStore {
  const { settings } = dependencies;
  const { linkSession, localNetwork, system } = dependencies.services;
  let disconnectPlayback: Unsubscribe | null = null;

  const store = createStore<LinkState>()((_, get) => ({
    ...DISCONNECTED_STATE,
    status: linkSession.isSupported ? 'off' : 'unsupported',
    setSessionBpm(bpm) {
      if (get().sessionBpm !== null) linkSession.setBpm(bpm);
    },
    openChannel,
  }));

  function startSession(): void {
    if (disconnectPlayback) return;
    disconnectPlayback = connectPlayback(dependencies, (sessionBpm) =>
      store.setState({ sessionBpm }),
    );
    linkSession.setAudioEnabled(settings.getState().linkAudioEnabled);
    store.setState({ status: 'on' });
  }

  function stopSession(status: 'off' | 'denied'): void {
    disconnectPlayback?.();
    disconnectPlayback = null;
    store.setState({ ...DISCONNECTED_STATE, status });
  }

  async function applyPermission(): Promise<void> {
    const access = await localNetwork.requestAccess();
    if (!settings.getState().linkEnabled) return;
    if (access === 'granted') startSession();
    else stopSession('denied');
  }

  function enableLink(): void {
    store.setState({ status: 'starting' });
    void applyPermission();
  }

  function openChannel(channelId: string, listener: AudioInputListener): CloseInput {
    const isListed = (): boolean =>
      store.getState().audioChannels.some(({ id }) => id === channelId);
    if (!isListed()) throw new AudioInputError('inputUnavailable', 'no peer offers channelId');

    const stopReceiving = linkSession.receiveAudio(channelId, listener.onAudio);
    const stopWatching = store.subscribe(() => {
      if (isListed()) return;
      closeChannel();
      listener.onLost();
    });
    function closeChannel(): void {
      stopWatching();
      stopReceiving();
    }
    return closeChannel;
  }

  if (!linkSession.isSupported) return store;

  linkSession.addListener('state', ({ connectivity, peerCount, audioChannels }) =>
    store.setState({ connectivity, peerCount, audioChannels }),
  );
  settings.subscribe(({ linkEnabled, linkAudioEnabled }, previous) => {
    if (linkEnabled && !previous.linkEnabled) enableLink();
    if (!linkEnabled && previous.linkEnabled) stopSession('off');
    if (disconnectPlayback) linkSession.setAudioEnabled(linkAudioEnabled);
  });
  // The user can change the permission in the system settings at any time.
  system.addForegroundListener((isForeground) => {
    if (isForeground && settings.getState().linkEnabled) void applyPermission();
  });
  return store;
}
