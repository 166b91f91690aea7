import { scaleJobProgress } from '../../core/common/Job';
import { encodeItems } from '../../core/volca/encodeItems';
import { getSignalTiming } from '../../core/volca/syroSignal';
import { WAV_MIME_TYPE } from '../../services/export/FileContent';
import { runSlicedJob, throwIfCancelled } from '../../services/jobs/runSlicedJob';
import type { Services } from '../../services/Services';
import { createSafeFileName } from '../../services/storage/fileNames';
import { StorageError } from '../../services/storage/StorageError';
import { createSignalWav } from '../../services/transfer/SignalTransferOut';
import type { AudioExportStore } from '../audio-export/createAudioExportStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import {
  type HardwareJob,
  type HardwareStore,
  isCableRoute,
  isJobActive,
  type JobFailure,
  type TransferActions,
} from './HardwareState';

export const MIN_VOLUME_PERCENT = 80;

export type TransferDependencies = {
  services: Pick<Services, 'audioEngine' | 'system' | 'transferOut'>;
  playback: PlaybackStore;
  audioExport: AudioExportStore;
};

export function createTransferActions(
  { getState, setState }: HardwareStore,
  { services: { audioEngine, system, transferOut }, playback, audioExport }: TransferDependencies,
): TransferActions {
  const cleanupCallbacks: (() => void)[] = [];

  function updateJob(changes: Partial<HardwareJob>): void {
    setState(({ job }) => ({ job: job && { ...job, ...changes } }));
  }

  /** Whole percents, so that the screen does not render once per slice. */
  function updateRenderProgress(exactProgress: number): void {
    const renderProgress = Math.floor(exactProgress * 100) / 100;
    if (renderProgress !== getState().job?.renderProgress) updateJob({ renderProgress });
  }

  function finishJob(changes: Partial<HardwareJob>): void {
    for (const cleanUp of cleanupCallbacks.splice(0)) cleanUp();
    updateJob(changes);
  }

  function stopTransfer(failure: JobFailure): void {
    if (!isJobActive(getState())) return;
    transferOut.cancel();
    finishJob({ status: 'failed', failure });
  }

  /** Reserves the output until the job finishes, and fails the job when the output is lost. */
  function guardOutput(): void {
    const initialRoute = audioEngine.getOutputRoute();
    // Reserving the output reports a route change too, and unplugging reports an interruption.
    const hasRouteChanged = (): boolean => audioEngine.getOutputRoute() !== initialRoute;
    cleanupCallbacks.push(
      playback.getState().reserveOutput(),
      system.keepScreenAwake('hardware-transfer'),
      system.addForegroundListener((isForeground) => {
        if (!isForeground) stopTransfer('screenLeft');
      }),
      audioEngine.addListener('routeChange', () => {
        if (hasRouteChanged()) stopTransfer('routeChanged');
      }),
      audioEngine.addListener('interruption', () => {
        stopTransfer(hasRouteChanged() ? 'routeChanged' : 'interrupted');
      }),
    );
  }

  async function runJob(signal: AbortSignal): Promise<void> {
    try {
      guardOutput();
      const items = await runSlicedJob(encodeItems(getState().plan.items), {
        signal,
        onProgress: (progress) => updateRenderProgress(progress / 2),
      });
      throwIfCancelled(signal);
      setState({ timing: getSignalTiming(items) });
      await transferOut.send({
        items,
        onRenderProgress: (progress) => updateRenderProgress((1 + progress) / 2),
        onSendProgress: (progress) => updateJob({ status: 'sending', progress }),
      });
      throwIfCancelled(signal);
      finishJob({ status: 'done', progress: 1 });
    } catch (error) {
      if (signal.aborted) return;
      stopTransfer(error instanceof StorageError ? 'storageFailed' : 'playbackFailed');
    }
  }

  function canStartTransfer(): boolean {
    const state = getState();
    return !isJobActive(state) && !state.plan.refusal && isCableRoute(audioEngine.getOutputRoute());
  }

  function dismissVolumeCheck(): void {
    setState({ lowVolume: null });
  }

  function startTransfer(): void {
    dismissVolumeCheck();
    if (!canStartTransfer()) return;
    const abortController = new AbortController();
    cleanupCallbacks.push(() => abortController.abort());
    setState({ job: { status: 'queued', renderProgress: 0, progress: 0 } });
    void runJob(abortController.signal);
  }

  return {
    startTransfer,
    stopTransfer,
    dismissVolumeCheck,
    requestTransfer() {
      const volume = audioEngine.getOutputVolume();
      if (Math.round(volume * 100) < MIN_VOLUME_PERCENT) setState({ lowVolume: volume });
      else startTransfer();
    },
    async shareSignal(moduleName) {
      const { plan } = getState();
      if (plan.refusal) return;
      const fileName = createSafeFileName(`${moduleName} volca transfer`, 'wav');
      await audioExport.getState().shareContent(fileName, WAV_MIME_TYPE, function* (appendBytes) {
        const items = yield* scaleJobProgress(encodeItems(plan.items), 0, 0.1);
        yield* scaleJobProgress(createSignalWav(items)(appendBytes), 0.1, 1);
      });
    },
  };
}
