import type { AudioInputListener, CloseInput } from '../../services/audio/AudioInput';
import type { Services } from '../../services/Services';
import type { LinkStore } from '../link/createLinkStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import type { RecorderSource } from './RecorderState';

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
  return dependencies.services.audioShare.openSource(source, listener);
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
