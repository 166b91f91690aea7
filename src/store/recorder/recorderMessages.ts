import { formatTwoDigits } from '../../core/common/formatting';
import { getSampleLabel } from '../../core/mod-format/getSampleLabel';
import type { Sample } from '../../core/mod-format/Module';
import type { Toast } from '../toast/createToastStore';
import type { ExternalSource, InputFailure, RecorderSource, Recording } from './RecorderState';

type Description = { title: string; message: string };

export const INTERRUPTED_TOAST: Toast = {
  kind: 'warning',
  message: 'Recording was interrupted',
  detail: 'Everything up to that point is still here.',
};

export const DISCARDED_TOAST: Toast = { kind: 'info', message: 'Recording discarded' };

export const INTERFACE_UNAVAILABLE_TOAST: Toast = {
  kind: 'info',
  message: 'This source has no controls to show',
};

export const SILENCE_MESSAGES: Record<RecorderSource['kind'], string> = {
  microphone: 'Move closer to the sound, and check that nothing covers the microphone.',
  audioUnit: 'Play the source while recording, and check its volume.',
  interAppAudio: 'Press Record, then open the other app and play something.',
  playbackCapture:
    'Press Record, then play something in the other app. Some apps block recording and stay silent.',
  link: 'Start playback in the other app while recording.',
};

export function getSampleName(source: RecorderSource | null): string {
  const hasOwnName = source && source.kind !== 'microphone' && source.kind !== 'playbackCapture';
  return hasOwnName ? source.name : 'Recording';
}

export function describeDestination(sampleNumber: number, slotSample: Sample): string {
  const destination = `Into slot ${formatTwoDigits(sampleNumber)}`;
  const isEmpty = slotSample.data.length === 0;
  return isEmpty ? destination : `${destination} · replaces ${getSampleLabel(slotSample)}`;
}

export function describeKeptRecording(sampleNumber: number): string {
  return `Recorded into slot ${formatTwoDigits(sampleNumber)}`;
}

export function describeSource(source: ExternalSource): string {
  switch (source.kind) {
    case 'audioUnit':
      return `${source.manufacturer} · Audio Unit`;
    case 'interAppAudio':
      return `${source.manufacturer} · Inter-App Audio`;
    case 'playbackCapture':
      return 'Everything that other apps play';
    case 'link':
      return `${source.peerName} · Link audio`;
  }
}

export function describeInputFailure(failure: InputFailure, source: RecorderSource): Description {
  const isMicrophone = source.kind === 'microphone';
  const name = isMicrophone ? 'Microphone' : source.name;
  switch (failure) {
    case 'permissionDenied':
      return {
        title: 'Microphone access is off',
        message: isMicrophone
          ? 'Allow Rowtone to use the microphone in system settings, then come back to record.'
          : 'Android needs this permission to record other apps too. Allow it in system settings, then come back.',
      };
    case 'captureDeclined':
      return {
        title: 'Recording was not allowed',
        message:
          'Allow screen sharing when Android asks. Rowtone takes only the sound, never the picture.',
      };
    case 'inputUnavailable':
      return {
        title: `${name} is not available`,
        message: isMicrophone
          ? 'A call or another app may be using it.'
          : 'It did not start. Open that app once, then try again.',
      };
    case 'inputLost':
      return {
        title: `${name} stopped`,
        message: isMicrophone
          ? 'A call, another app or an unplugged cable interrupted it.'
          : 'The source was closed or disconnected.',
      };
  }
}

export function describeInstrument({ instrument }: Recording): string {
  if (!instrument) return 'Trims, levels, tunes and loops';
  const tuning = instrument.isTuned ? 'tuned to C' : 'no clear pitch';
  return `Trimmed, ${tuning}, ${instrument.sample.loopLength > 0 ? 'looped' : 'plays once'}`;
}
