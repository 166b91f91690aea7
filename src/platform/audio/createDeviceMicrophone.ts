import { AudioModule, type AudioStream, type AudioStreamBuffer } from 'expo-audio';
import debounce from 'lodash.debounce';

import { audioEngineModule } from '../../../modules/audio-engine';
import type { PcmAudio } from '../../core/common/PcmAudio';
import {
  AudioInputError,
  type AudioInputListener,
  type CloseInput,
} from '../../services/audio/AudioInput';
import type { Microphone } from '../../services/audio/Microphone';
import { hasMicrophonePermission, requestMicrophonePermission } from './microphonePermission';

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };
const STALL_TIMEOUT_MS = 2000;

async function startStream(): Promise<AudioStream> {
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  try {
    await stream.start();
    return stream;
  } catch (cause) {
    stream.release();
    throw new AudioInputError('inputUnavailable', 'AudioStream did not start', { cause });
  }
}

/** When iOS falls back to the hardware's format, `data` holds one channel after another. */
function getFirstChannel({ data, sampleRate, channels }: AudioStreamBuffer): PcmAudio {
  const samples = new Float32Array(data);
  return { sampleRate, channelData: [samples.subarray(0, samples.length / channels)] };
}

async function openInput({ onAudio, onLost }: AudioInputListener): Promise<CloseInput> {
  await requestMicrophonePermission();
  const stream = await startStream();
  let isOpen = true;

  // On iOS a route change stops the stream without any event.
  const restartStallTimeout = debounce(reportLoss, STALL_TIMEOUT_MS);
  const subscriptions = [
    audioEngineModule.addListener('onOutputInterruption', reportLoss),
    stream.addListener('audioStreamBuffer', (buffer) => {
      restartStallTimeout();
      onAudio(getFirstChannel(buffer));
    }),
  ];

  function closeInput(): void {
    if (!isOpen) return;
    isOpen = false;
    restartStallTimeout.cancel();
    for (const subscription of subscriptions) subscription.remove();
    stream.stop();
    stream.release();
  }

  function reportLoss(): void {
    closeInput();
    onLost();
  }

  restartStallTimeout();
  return closeInput;
}

export function createDeviceMicrophone(): Microphone {
  return { openInput, hasPermission: hasMicrophonePermission };
}
