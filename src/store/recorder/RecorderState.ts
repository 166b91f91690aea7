import type { PcmAudio } from '../../core/common/PcmAudio';
import type { Sample } from '../../core/mod-format/Module';
import type { MeterReading } from '../../core/recording/LevelMeter';
import type { InstrumentResult } from '../../core/sampling/makeInstrument';
import type { AudioInputErrorCode } from '../../services/audio/AudioInput';
import type { AppSource } from '../../services/audio/AudioShare';
import type { LinkAudioChannel } from '../../services/link/LinkSession';

export const MICROPHONE_SOURCE = { kind: 'microphone' } as const;

export type ExternalSource = AppSource | (LinkAudioChannel & { kind: 'link' });
export type RecorderSource = typeof MICROPHONE_SOURCE | ExternalSource;

export type InputFailure = AudioInputErrorCode | 'inputLost';
export type InputStatus = 'closed' | 'opening' | 'open' | InputFailure;

/** `silent` is `idle` after a recording without sound; `armed` waits for the first sound. */
export type RecorderPhase = 'idle' | 'silent' | 'armed' | 'recording' | 'converting' | 'review';

export type Recording = Readonly<{
  /** The input at its own sample rate. */
  audio: PcmAudio;
  plainSample: Sample;
  /** Replaces `plainSample` while "Make instrument" is on. */
  instrument: InstrumentResult | null;
  isClipped: boolean;
}>;

export type RecorderState = {
  /** Null while the user chooses among the other apps. */
  source: RecorderSource | null;
  appSources: readonly AppSource[] | 'loading' | 'failed';
  inputStatus: InputStatus;
  meterReading: MeterReading;
  startsOnSound: boolean;
  phase: RecorderPhase;
  recordedSeconds: number;
  /** The peak levels of the recording in progress over the maximum duration, as sample data. */
  liveWaveform: Int8Array;
  /** The finished recording, until it is kept or discarded. */
  recording: Recording | null;

  /** Starts on the microphone or on the source list, whichever the previous visit used. */
  openRecorder(): void;
  closeRecorder(): void;
  /** Discards the recording, then opens `source` or, for null, lists the sources. */
  selectSource(source: RecorderSource | null): void;
  showSourceInterface(): void;
  setStartsOnSound(startsOnSound: boolean): void;
  startRecording(): void;
  stopRecording(): void;
  /** Discards the recording under review, and offers Undo until the next one starts. */
  retakeRecording(): void;
  setInstrumentEnabled(isEnabled: boolean): void;
  /** Commits the recording to slot `sampleNumber`, 1..31, as one undoable edit. */
  keepRecording(sampleNumber: number): void;
};

export function getRecordingSample({ instrument, plainSample }: Recording): Sample {
  return instrument?.sample ?? plainSample;
}

export function hasUnkeptRecording({ phase }: RecorderState): boolean {
  return phase === 'recording' || phase === 'converting' || phase === 'review';
}

/** Returns the input's failure, unless a recording is waiting to be kept. */
export function getBlockingFailure(state: RecorderState): InputFailure | null {
  const { inputStatus } = state;
  if (inputStatus === 'closed' || inputStatus === 'opening' || inputStatus === 'open') return null;
  return hasUnkeptRecording(state) ? null : inputStatus;
}

/** True from pressing Record until the recording stops. */
export function isRecorderRunning({ phase }: RecorderState): boolean {
  return phase === 'armed' || phase === 'recording';
}
