import { createStore, type StoreApi } from 'zustand/vanilla';

import { SILENT_READING } from '../../core/recording/LevelMeter';
import type { Services } from '../../services/Services';
import type { DocumentStore } from '../document/createDocumentStore';
import { replaceSample } from '../sample-editor/replaceSample';
import type { Toast, ToastStore } from '../toast/createToastStore';
import { createRecordingActions, NO_RECORDING } from './createRecordingActions';
import { InputSelector } from './InputSelector';
import type { InputDependencies } from './openSourceInput';
import {
  describeKeptRecording,
  DISCARDED_TOAST,
  INTERFACE_UNAVAILABLE_TOAST,
  INTERRUPTED_TOAST,
} from './recorderMessages';
import {
  getRecordingSample,
  type InputStatus,
  MICROPHONE_SOURCE,
  type RecorderState,
} from './RecorderState';

export type RecorderStore = StoreApi<RecorderState>;

type Dependencies = InputDependencies & {
  services: Pick<Services, 'system'>;
  document: DocumentStore;
  toast: ToastStore;
};

export function createRecorderStore(dependencies: Dependencies): RecorderStore {
  const { microphone, audioShare, system } = dependencies.services;
  const { toast } = dependencies;
  const { showToast, dismissToast } = toast.getState();

  return createStore<RecorderState>()((set, get, store) => {
    const { processBlock, resetMeter, discardRecording, ...recordingActions } =
      createRecordingActions(store);
    const input = new InputSelector(dependencies, {
      onAudio: processBlock,
      onStatusChange: handleInputStatus,
    });
    let isRecorderOpen = false;
    let isAppForeground = true;
    let retakeToast: Toast | undefined;

    function handleInputStatus(inputStatus: InputStatus): void {
      set({ inputStatus });
      resetMeter();
      const { phase } = get();
      if (phase === 'armed') discardRecording();
      if (phase === 'recording') {
        showToast(INTERRUPTED_TOAST);
        recordingActions.stopRecording();
      }
      if (inputStatus === 'open') updateMicrophone();
    }

    /** Opens the selected source, or lists the sources when none is selected. */
    function connectSource(): void {
      const { source } = get();
      if (source) return input.selectInput(source);
      input.closeInput();
      if (get().appSources === 'failed') set({ appSources: 'loading' });
      audioShare.listSources().then(
        (appSources) => set({ appSources }),
        () => set({ appSources: 'failed' }),
      );
    }

    /**
     * The microphone closes in the background, and during the review, which needs the output. Other
     * sources stay open: they would lose their sound settings or their capture consent.
     */
    function updateMicrophone(): void {
      const { source, phase, inputStatus } = get();
      if (!isRecorderOpen || source !== MICROPHONE_SOURCE) return;
      const isNeeded = isAppForeground && phase !== 'converting' && phase !== 'review';
      if (isNeeded && inputStatus === 'closed') connectSource();
      if (!isNeeded && (inputStatus === 'open' || inputStatus === 'inputLost')) input.closeInput();
    }

    /** The user may have installed an app or granted the permission in the meantime. */
    async function refreshAfterBackground(): Promise<void> {
      const isGranted =
        get().inputStatus === 'permissionDenied' && (await microphone.hasPermission());
      if (isRecorderOpen && (isGranted || !get().source)) connectSource();
    }

    function retakeRecording(): void {
      const { recording } = get();
      discardRecording();
      const onPress = (): void => set({ phase: 'review', recording });
      retakeToast = { ...DISCARDED_TOAST, action: { label: 'Undo', onPress } };
      showToast(retakeToast);
    }

    function dismissRetakeToast(): void {
      if (toast.getState().currentToast === retakeToast) dismissToast();
    }

    store.subscribe(({ phase, source }, previous) => {
      if (phase !== previous.phase || source !== previous.source) dismissRetakeToast();
      if (phase !== previous.phase) updateMicrophone();
    });
    system.addForegroundListener((isForeground) => {
      isAppForeground = isForeground;
      updateMicrophone();
      if (isForeground) void refreshAfterBackground();
    });

    return {
      ...NO_RECORDING,
      ...recordingActions,
      source: MICROPHONE_SOURCE,
      appSources: 'loading',
      inputStatus: 'closed',
      meterReading: SILENT_READING,
      startsOnSound: true,
      retakeRecording,
      openRecorder() {
        isRecorderOpen = true;
        connectSource();
      },
      closeRecorder() {
        isRecorderOpen = false;
        dismissRetakeToast();
        discardRecording();
        input.closeInput();
        if (get().source !== MICROPHONE_SOURCE) set({ source: null });
      },
      selectSource(source) {
        set({ source });
        discardRecording();
        connectSource();
      },
      showSourceInterface() {
        audioShare.showSourceInterface().catch(() => showToast(INTERFACE_UNAVAILABLE_TOAST));
      },
      setStartsOnSound(startsOnSound) {
        set({ startsOnSound });
        if (get().phase === 'armed') recordingActions.startRecording();
      },
      keepRecording(sampleNumber) {
        const { recording } = get();
        if (!recording) return;
        const sample = getRecordingSample(recording);
        replaceSample(dependencies, sampleNumber, { sample }, describeKeptRecording(sampleNumber));
        // The screen is about to close, so the microphone must not open again.
        isRecorderOpen = false;
        discardRecording();
      },
    };
  });
}
