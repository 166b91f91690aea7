import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Module } from '../../core/mod-format/Module';
import type { SoundSettings } from '../../core/playback/Mixer';
import { getPlaybackPosition } from '../../core/playback/PlaybackPosition';
import { seekSequencer, type StartPoint } from '../../core/playback/seekSequencer';
import { getEditedSequencer, type Sequencer } from '../../core/playback/Sequencer';
import type { BeatTimeline } from '../../services/audio/playbackEvents';
import { AudioOutputError, PlaybackScheduler } from '../../services/audio/PlaybackScheduler';
import { PreviewPlayer } from '../../services/audio/PreviewPlayer';
import { type SongEnd, SongPlayer } from '../../services/audio/SongPlayer';
import type { Services } from '../../services/Services';
import type { DocumentState, DocumentStore } from '../document/createDocumentStore';
import type { SettingsState, SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';
import { createMuteActions, NO_MUTES } from './createMuteActions';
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
  mutedChannels: NO_MUTES,
  isMetronomeEnabled: false,
};

export function createPlaybackStore({
  services,
  toast,
  settings,
  document,
}: Dependencies): PlaybackStore {
  const scheduler = new PlaybackScheduler(services.audioEngine);
  const songPlayer = new SongPlayer(scheduler, stopSong);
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
      store.setState({ status: 'playing', isInterrupted: false, mode, moduleId });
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

  function stopSong({ isInterrupted }: SongEnd): void {
    songPlayer.stopSong();
    pausedSequencer = null;
    store.setState({ status: 'stopped', isInterrupted, moduleId: null });
  }

  function stopPlayback(end: SongEnd): void {
    previewPlayer.stopAllPreviews();
    stopSong(end);
  }

  function updateTrackControls(changes: Partial<TrackControls>): void {
    if (isDocumentId(store.getState().moduleId)) songPlayer.updateControls(changes);
    store.setState(changes);
  }

  /** A module that plays from the Library continues when it is opened or the document closes. */
  function switchDocument(moduleId: string | null, previousModuleId: string | null): void {
    const { moduleId: playingId, isMetronomeEnabled } = store.getState();
    const isReplaced = moduleId !== null && moduleId !== playingId;
    if (isReplaced || playingId === previousModuleId) stopSong({ isInterrupted: true });
    previewPlayer.stopAllPreviews();
    updateTrackControls({ mutedChannels: NO_MUTES, isMetronomeEnabled });
  }

  function followDocument(
    { module, moduleId, openCount }: DocumentState,
    previous: DocumentState,
  ): void {
    if (openCount !== previous.openCount) switchDocument(moduleId, previous.moduleId);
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
    isInterrupted: false,
    mode: 'song',
    moduleId: null,
    previewIds: [],

    playSong: (start) => playDocument({ position: start?.position, rowIndex: start?.rowIndex }),
    playPattern: playDocument,
    playModule,
    stopPlayback: () => stopPlayback({ isInterrupted: false }),

    pausePlayback() {
      if (get().status !== 'playing') return;
      pausedSequencer = songPlayer.getAudibleSequencer();
      songPlayer.stopSong();
      set({ status: 'paused' });
    },

    resumePlayback() {
      if (pausedSequencer) playSequencer(pausedSequencer, get().moduleId);
    },

    ...createMuteActions({
      getChannelCount: () => document.getState().module.channelCount,
      getMutes: () => get().mutedChannels,
      setMutes: (mutedChannels) => updateTrackControls({ mutedChannels }),
    }),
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
      stopPlayback({ isInterrupted: true });
      return scheduler.reserveOutput();
    },
  }));

  document.subscribe(followDocument);
  settings.subscribe(followSettings);
  return store;
}
