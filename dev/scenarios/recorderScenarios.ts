import { createToneSignal, SILENT_SIGNAL } from '../fakes/ScriptedInput';
import type { Scenarios } from './Scenario';

export const RECORDER_SCENARIOS: Scenarios = {
  'microphone-denied': ({ microphone }) => {
    microphone.openErrorCode = 'permissionDenied';
  },
  'microphone-busy': ({ microphone }) => {
    microphone.openErrorCode = 'inputUnavailable';
  },
  'microphone-silent': ({ microphone }) => {
    microphone.input.signal = SILENT_SIGNAL;
  },
  'microphone-clipping': ({ microphone }) => {
    microphone.input.signal = createToneSignal(330, 1);
  },
  'no-sources': ({ audioShare }) => {
    audioShare.sources = [];
  },
  /** The first request fails, and the retry never ends. */
  'source-list-fails': ({ audioShare }) => {
    audioShare.listSources = async () => {
      audioShare.listSources = () => new Promise(() => {});
      throw new Error('listSources failed');
    };
  },
  'source-lost': ({ audioShare }) => {
    audioShare.input.lossTimeSeconds = 3;
  },
  'playback-capture': ({ audioShare, system }) => {
    system.platform = 'android';
    audioShare.sources = [
      {
        id: 'playbackCapture',
        name: 'Device audio',
        manufacturer: 'Android',
        kind: 'playbackCapture',
        isInstrument: false,
      },
    ];
  },
  'capture-declined': ({ audioShare }) => {
    audioShare.openErrorCode = 'captureDeclined';
  },
};
