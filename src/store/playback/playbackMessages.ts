import type { AudioOutputError } from '../../services/audio/PlaybackScheduler';
import type { Toast } from '../toast/createToastStore';

export const PLAYBACK_MESSAGES: Record<AudioOutputError['code'], Toast> = {
  refused: {
    kind: 'error',
    message: 'Sound is not available',
    detail: 'A call or another app is using the audio output. Try again when it ends.',
  },
  reserved: { kind: 'info', message: 'Sound is off while recording or sending' },
};
