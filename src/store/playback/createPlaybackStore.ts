import { createStore, type StoreApi } from 'zustand/vanilla';

import { replaceElement } from '../../core/common/arrays';
import type { Module } from '../../core/mod-format/Module';
import type { SoundSettings } from '../../core/playback/Mixer';
import { getPlaybackPosition } from '../../core/playback/PlaybackPosition';
import { seekSequencer, type StartPoint } from '../../core/playback/seekSequencer';
import { getEditedSequencer, type Sequencer } from '../../core/playback/Sequencer';
import { MAX_CHANNEL_COUNT } from '../../core/playback/SongFlow';
import type { BeatTimeline } from '../../services/audio/playbackEvents';
import { AudioOutputError, PlaybackScheduler } from '../../services/audio/PlaybackScheduler';
import { PreviewPlayer } from '../../services/audio/PreviewPlayer';
import { SongPlayer } from '../../services/audio/SongPlayer';
import type { Services } from '../../services/Services';
import type { DocumentState, DocumentStore } from '../document/createDocumentStore';
import type { SettingsState, SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';
import { PLAYBACK_MESSAGES } from './playbackMessages';
import type { PlaybackState } from './PlaybackState';

export type PlaybackStore = StoreApi<PlaybackState>;

type Dependencies = {
  services: Pick<Services, 'audioEngine'>;
  toast: ToastStore;
  settings: SettingsStore;
  document: DocumentStore;
};

type TrackControls = Pick<PlaybackState, 'mutedChannels' | 'isMetronomeEnabled'>;

const DEFAULT_TRACK_CONTROLS: TrackControls = {
  mutedChannels: new Array<boolean>(MAX_CHANNEL_COUNT).fill(false),
  isMetronomeEnabled: false,
};

export function createPlaybackStore({
  services,
  toast,
  settings,
  document,
}: Dependencies): PlaybackStore {
  const scheduler = new PlaybackScheduler(services.audioEngine);
  const songPlayer = new SongPlayer(scheduler, markStopped);
  const previewPlayer = new PreviewPlayer(
    scheduler,
    { sound: getSound(), channelCount: document.getState().module.channelCount },
    (previewIds) => store.setState({ previewIds }),
  );
  /** The slot that each preview follows. */
  const previewSampleNumbers = new Map<string, number>();
  let pausedSequencer: Sequencer | null = null;
  let timeline: BeatTimeline | null = null;

  function getSound(): SoundSettings {
    const { soundModel, stereoWidth } = settings.getState();
    return { soundModel, stereoWidth };
  }

  function isDocumentId(moduleId: string | null): boolean {
    return moduleId === document.getState().moduleId;
  }

  /** Runs `action`, and shows a toast if it cannot get the audio output. */
  function runWithOutput(action: () => void): void {
    try {
      action();
    } catch (error) {
      if (!(error instanceof AudioOutputError)) throw error;
      toast.getState().showToast(PLAYBACK_MESSAGES[error.code]);
    }
  }

  function playSequencer(sequencer: Sequencer, moduleId: string | null): void {
    const isDocument = isDocumentId(moduleId);
    const { mutedChannels, isMetronomeEnabled } = isDocument
      ? store.getState()
      : DEFAULT_TRACK_CONTROLS;
    const { module } = isDocument ? document.getState() : sequencer;
    const mode = sequencer.flow.loopedPatternIndex === null ? 'song' : 'pattern';
    const controls = { module, sound: getSound(), mutedChannels, isMetronomeEnabled, timeline };
    runWithOutput(() => {
      songPlayer.playSong(sequencer, controls);
      pausedSequencer = null;
      store.setState({ status: 'playing', mode, moduleId });
    });
  }

  function playDocument(start: StartPoint = {}): void {
    const { module, moduleId } = document.getState();
    playSequencer(seekSequencer(module, start), moduleId);
  }

  function playModule(moduleId: string, module: Module): void {
    if (isDocumentId(moduleId)) playDocument();
    else playSequencer(seekSequencer(module, {}), moduleId);
  }

  function stopPlayback(): void {
    songPlayer.stopSong();
    previewPlayer.stopAllPreviews();
    markStopped();
  }

  function markStopped(): void {
    pausedSequencer = null;
    store.setState({ status: 'stopped', moduleId: null });
  }

  function updateTrackControls(changes: Partial<TrackControls>): void {
    if (isDocumentId(store.getState().moduleId)) songPlayer.updateControls(changes);
    store.setState(changes);
  }

  function followDocument({ module, openCount }: DocumentState, previous: DocumentState): void {
    if (openCount !== previous.openCount) {
      stopPlayback();
      store.getState().unmuteAllChannels();
    }
    if (isDocumentId(store.getState().moduleId)) songPlayer.updateModule(module);
    if (module.channelCount !== previous.module.channelCount) {
      previewPlayer.updateSettings({ channelCount: module.channelCount });
    }
    for (const [previewId, sampleNumber] of previewSampleNumbers) {
      previewPlayer.updateSample(previewId, module.samples[sampleNumber - 1]);
    }
  }

  function followSettings(state: SettingsState, previous: SettingsState): void {
    scheduler.setMixingWithOtherApps(state.linkEnabled || state.interAppEnabled);
    if (state.soundModel === previous.soundModel && state.stereoWidth === previous.stereoWidth)
      return;
    songPlayer.updateControls({ sound: getSound() });
    previewPlayer.updateSettings({ sound: getSound() });
  }

  const store = createStore<PlaybackState>()((set, get) => ({
    ...DEFAULT_TRACK_CONTROLS,
    status: 'stopped',
    mode: 'song',
    moduleId: null,
    previewIds: [],

    playSong: (start) => playDocument({ position: start?.position, rowIndex: start?.rowIndex }),
    playPattern: playDocument,
    playModule,
    stopPlayback,

    pausePlayback() {
      if (get().status !== 'playing') return;
      pausedSequencer = songPlayer.getAudibleSequencer();
      songPlayer.stopSong();
      set({ status: 'paused' });
    },

    resumePlayback() {
      if (pausedSequencer) playSequencer(pausedSequencer, get().moduleId);
    },

    toggleMute(channelIndex) {
      const { mutedChannels } = get();
      const isMuted = !mutedChannels[channelIndex];
      updateTrackControls({ mutedChannels: replaceElement(mutedChannels, channelIndex, isMuted) });
    },

    toggleSolo(channelIndex) {
      const { mutedChannels } = get();
      const isSolo = mutedChannels
        .slice(0, document.getState().module.channelCount)
        .every((isMuted, index) => isMuted === (index !== channelIndex));
      updateTrackControls({
        mutedChannels: mutedChannels.map((_, index) => !isSolo && index !== channelIndex),
      });
    },

    unmuteAllChannels: () =>
      updateTrackControls({ mutedChannels: DEFAULT_TRACK_CONTROLS.mutedChannels }),
    setMetronomeEnabled: (isMetronomeEnabled) => updateTrackControls({ isMetronomeEnabled }),

    startPreview(previewId, { sample: sampleOrNumber, ...note }) {
      const isSlot = typeof sampleOrNumber === 'number';
      if (isSlot) previewSampleNumbers.set(previewId, sampleOrNumber);
      else previewSampleNumbers.delete(previewId);
      const sample = isSlot
        ? document.getState().module.samples[sampleOrNumber - 1]
        : sampleOrNumber;
      runWithOutput(() => previewPlayer.startPreview(previewId, { ...note, sample }));
    },

    stopPreview(previewId) {
      previewSampleNumbers.delete(previewId);
      previewPlayer.stopPreview(previewId);
    },

    getAudiblePosition(timeMs) {
      const sequencer = pausedSequencer ?? songPlayer.getAudibleSequencer(timeMs);
      if (!sequencer) return null;
      // The audible block can predate an edit that removed its position or pattern.
      const { module } = isDocumentId(get().moduleId) ? document.getState() : sequencer;
      return getPlaybackPosition(getEditedSequencer(sequencer, module));
    },

    getScopePoints: (pointCount) => songPlayer.getScopePoints(pointCount),
    getPreviewPlayhead: () => previewPlayer.getPlayhead(),
    getEditAudibleTimeMs: () => songPlayer.getEditAudibleTimeMs(),
    getSongBeat: (timeMs) => songPlayer.getSongBeat(timeMs),
    addPlaybackListener: (eventName, listener) => scheduler.events.on(eventName, listener),

    setTimeline(newTimeline) {
      timeline = newTimeline;
      songPlayer.updateControls({ timeline });
    },

    reserveOutput() {
      stopPlayback();
      return scheduler.reserveOutput();
    },
  }));

  document.subscribe(followDocument);
  settings.subscribe(followSettings);
  return store;
}
