import type { EditorContext } from './EditorContext';
import type { AuditionCommands } from './EditorState';

const PREVIEW_ID = 'audition';
const AUDITION_DURATION_MS = 600;

export function createAuditionCommands({
  get,
  services,
  playback,
}: EditorContext): AuditionCommands {
  const { audioEngine } = services;
  let endTimeMs = Infinity;

  // A timer would not fire while Android is in the background, and a looped sample never ends.
  audioEngine.addListener('progress', () => {
    if (audioEngine.getTimeMs() < endTimeMs) return;
    endTimeMs = Infinity;
    playback.getState().stopPreview(PREVIEW_ID);
  });

  return {
    auditionSample(sampleNumber) {
      get().selectSample(sampleNumber);
      playback.getState().startPreview(PREVIEW_ID, { sample: get().sampleNumber });
      endTimeMs = audioEngine.getTimeMs() + AUDITION_DURATION_MS;
    },
  };
}
