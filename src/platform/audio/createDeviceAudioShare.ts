import { audioShareModule, type NativePcm } from '../../../modules/audio-share';
import { createRange } from '../../core/common/numbers';
import type { PcmAudio } from '../../core/common/PcmAudio';
import {
  AudioInputError,
  type AudioInputListener,
  type CloseInput,
} from '../../services/audio/AudioInput';
import {
  type AppSource,
  type AudioShare,
  AudioShareError,
  type AudioShareErrorCode,
} from '../../services/audio/AudioShare';
import { requestMicrophonePermission } from './microphonePermission';

const INT16_FULL_SCALE = 32_768;

type NativeError = Error & { code?: string };

function convertNativePcm({ sampleRate, channelCount, bytes }: NativePcm): PcmAudio {
  const samples = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  const frameCount = Math.floor(samples.length / channelCount);
  const channelData = createRange(channelCount).map((channelIndex) => {
    const frames = new Float32Array(frameCount);
    for (let index = 0; index < frameCount; index++) {
      frames[index] = samples[index * channelCount + channelIndex] / INT16_FULL_SCALE;
    }
    return frames;
  });
  return { sampleRate, channelData };
}

function convertRejection<Result>(
  promise: Promise<Result>,
  defaultCode: AudioShareErrorCode,
  expectedCodes: AudioShareErrorCode[] = [],
): Promise<Result> {
  return promise.catch((cause: NativeError) => {
    const code = expectedCodes.find((expectedCode) => expectedCode === cause.code) ?? defaultCode;
    throw new AudioShareError(code, cause.message, { cause });
  });
}

export function createDeviceAudioShare(): AudioShare {
  let connection: { source: AppSource; closeInput: CloseInput } | null = null;

  async function openSource(source: AppSource, listener: AudioInputListener): Promise<CloseInput> {
    if (source.kind === 'playbackCapture') await requestMicrophonePermission();
    await audioShareModule.openSource(source.id).catch((cause: NativeError) => {
      const code = cause.code === 'captureDeclined' ? cause.code : 'inputUnavailable';
      throw new AudioInputError(code, cause.message, { cause });
    });

    const subscriptions = [
      audioShareModule.addListener('onSourceAudio', (pcm) =>
        listener.onAudio(convertNativePcm(pcm)),
      ),
      audioShareModule.addListener('onSourceLost', () => {
        closeInput();
        listener.onLost();
      }),
    ];

    function closeInput(): void {
      if (connection?.closeInput !== closeInput) return;
      connection = null;
      for (const subscription of subscriptions) subscription.remove();
      audioShareModule.closeSource();
    }

    connection = { source, closeInput };
    return closeInput;
  }

  return {
    openSource,
    async listSources() {
      const sources = await audioShareModule.listSources();
      return sources.sort((first, second) => first.name.localeCompare(second.name));
    },
    showSourceInterface: () =>
      convertRejection(audioShareModule.showSourceInterface(), 'interfaceUnavailable'),
    sendMidiToSource(...message) {
      if (connection?.source.isInstrument) audioShareModule.sendMidiToSource(...message);
    },
    copyAudioFile: (wavFileUri) =>
      convertRejection(audioShareModule.copyAudioFile(wavFileUri), 'clipboardUnavailable'),
    async pasteAudioFile(maxByteCount) {
      const { fileName, bytes } = await convertRejection(
        audioShareModule.pasteAudioFile(maxByteCount),
        'clipboardUnavailable',
        ['clipboardEmpty', 'clipboardTooLarge'],
      );
      return { fileName: fileName || null, bytes };
    },
    async decodeCompressedAudio(bytes, format, maxDurationSeconds) {
      const decoding = audioShareModule.decodeCompressedAudio(bytes, format, maxDurationSeconds);
      return convertNativePcm(await convertRejection(decoding, 'decodingFailed'));
    },
    setOutputEnabled: (isEnabled) => audioShareModule.setOutputEnabled(isEnabled),
  };
}
