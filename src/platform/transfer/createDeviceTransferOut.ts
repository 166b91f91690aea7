import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import debounce from 'lodash.debounce';
import { Platform } from 'react-native';

import {
  CancellationError,
  type JobOptions,
  throwIfCancelled,
} from '../../services/jobs/runSlicedJob';
import type { FileExchange } from '../../services/storage/FileExchange';
import { SignalTransferOut } from '../../services/transfer/SignalTransferOut';
import { TransferError, type TransferOut } from '../../services/transfer/TransferOut';

const STATUS_INTERVAL_MS = 100;
const STALL_TIMEOUT_MS = 5000;

function playToEnd(
  player: AudioPlayer,
  { signal, onProgress }: Required<JobOptions>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let playedSeconds = 0;
    // expo-audio pauses a player on some system events without reporting an error.
    const restartStallTimeout = debounce(
      () => stopWithError(new TransferError(`currentTime stalled at ${playedSeconds} s`)),
      STALL_TIMEOUT_MS,
    );
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        stopWithError(new TransferError(`player reported: ${status.error}`));
      } else if (status.didJustFinish) {
        removeListeners();
        resolve();
      } else if (status.currentTime > playedSeconds && status.duration > 0) {
        playedSeconds = status.currentTime;
        restartStallTimeout();
        onProgress(Math.min(playedSeconds / status.duration, 1));
      }
    });

    function removeListeners(): void {
      restartStallTimeout.cancel();
      subscription.remove();
      signal.removeEventListener('abort', handleAbort);
    }

    function stopWithError(error: Error): void {
      removeListeners();
      player.pause();
      reject(error);
    }

    function handleAbort(): void {
      stopWithError(new CancellationError());
    }

    player.play();
    signal.addEventListener('abort', handleAbort);
    restartStallTimeout();
  });
}

async function playFile(uri: string, options: Required<JobOptions>): Promise<void> {
  // The audio engine holds Android's audio focus, and a second request from expo-audio would reach
  // it as an interruption. On iOS this call would overwrite the engine's exclusive session.
  if (Platform.OS === 'android') {
    await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
    throwIfCancelled(options.signal);
  }
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  try {
    // Setting the rate applies the flag. Pitch correction would alter the signal's phase.
    player.shouldCorrectPitch = false;
    player.setPlaybackRate(1);
    await playToEnd(player, options);
  } finally {
    player.remove();
    player.release();
  }
}

export function createDeviceTransferOut(fileExchange: FileExchange): TransferOut {
  return new SignalTransferOut(fileExchange, playFile);
}
