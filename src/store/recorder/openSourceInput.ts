import {
  AudioInputError,
  type AudioInputListener,
  type CloseInput,
} from '../../services/audio/AudioInput';
import type { Services } from '../../services/Services';
import type { LinkStore } from '../link/createLinkStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import type { RecorderSource } from './RecorderState';

const LOAD_TIMEOUT_MS = 20_000;

export type InputDependencies = {
  services: Pick<Services, 'microphone' | 'audioShare'>;
  playback: PlaybackStore;
  link: LinkStore;
};

export async function openSourceInput(
  dependencies: InputDependencies,
  source: RecorderSource,
  listener: AudioInputListener,
): Promise<CloseInput> {
  if (source.kind === 'microphone') return openMicrophone(dependencies, listener);
  if (source.kind === 'link') return dependencies.link.getState().openChannel(source.id, listener);
  const pendingInput = dependencies.services.audioShare.openSource(source, listener);
  // Playback capture waits for the user's consent, which has no timeout.
  return source.kind === 'playbackCapture' ? pendingInput : applyLoadTimeout(pendingInput);
}

/** Another app's unit can hang while it loads. An input that opens after the timeout is closed. */
function applyLoadTimeout(pendingInput: Promise<CloseInput>): Promise<CloseInput> {
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timeout = setTimeout(() => {
      hasTimedOut = true;
      reject(
        new AudioInputError('inputUnavailable', `source took over ${LOAD_TIMEOUT_MS} ms to load`),
      );
    }, LOAD_TIMEOUT_MS);
    pendingInput
      .finally(() => clearTimeout(timeout))
      .then((closeInput) => (hasTimedOut ? closeInput() : resolve(closeInput)), reject);
  });
}

/** The microphone's iOS audio session has no output, and starting playback would end it. */
async function openMicrophone(
  { services, playback }: InputDependencies,
  { onAudio, onLost }: AudioInputListener,
): Promise<CloseInput> {
  const releaseOutput = playback.getState().reserveOutput();
  try {
    const closeMicrophone = await services.microphone.openInput({
      onAudio,
      onLost() {
        releaseOutput();
        onLost();
      },
    });
    return () => {
      closeMicrophone();
      releaseOutput();
    };
  } catch (error) {
    releaseOutput();
    throw error;
  }
}
