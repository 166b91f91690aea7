import type { StoreApi } from 'zustand/vanilla';

import type { Job } from '../../core/common/Job';
import type { PcmAudio } from '../../core/common/PcmAudio';
import { convertRecording, quantizeRecording } from '../../core/recording/convertRecording';
import { isClippedLevel, LevelMeter, SILENT_READING } from '../../core/recording/LevelMeter';
import { RecordingBuffer } from '../../core/recording/RecordingBuffer';
import { makeInstrument } from '../../core/sampling/makeInstrument';
import { getPeakLevel } from '../../core/sampling/quantization';
import { CancellationError, runSlicedJob } from '../../services/jobs/runSlicedJob';
import { getSampleName } from './recorderMessages';
import { isRecorderRunning, MICROPHONE_SOURCE, type RecorderState } from './RecorderState';

/** Skips the sound of the tap on Record and of its haptic. */
const MICROPHONE_START_DELAY_SECONDS = 0.2;

export const NO_RECORDING = {
  phase: 'idle',
  recordedSeconds: 0,
  liveWaveform: new Int8Array(0),
  recording: null,
} as const;

type RecordingActions = Pick<
  RecorderState,
  'startRecording' | 'stopRecording' | 'setInstrumentEnabled'
> & {
  /** Meters a block of the open input, and records it while the Recorder is running. */
  processBlock(block: PcmAudio): void;
  resetMeter(): void;
  discardRecording(): void;
};

function getLiveDisplay({
  durationSeconds,
  envelope,
}: RecordingBuffer): Pick<RecorderState, 'recordedSeconds' | 'liveWaveform'> {
  const liveWaveform = quantizeRecording(envelope, getPeakLevel(envelope));
  return { recordedSeconds: durationSeconds, liveWaveform };
}

/** Moves `phase` from `idle` to `review` and back. */
export function createRecordingActions({
  getState,
  setState,
}: StoreApi<RecorderState>): RecordingActions {
  let meter = new LevelMeter();
  let buffer: RecordingBuffer | null = null;
  let conversion = new AbortController();

  function recordBlock(block: PcmAudio): void {
    const { source, phase } = getState();
    buffer ??= new RecordingBuffer(block, {
      startsOnSound: phase === 'armed',
      startDelaySeconds: source === MICROPHONE_SOURCE ? MICROPHONE_START_DELAY_SECONDS : 0,
    });
    if (!buffer.hasFormatOf(block)) return stopRecording();
    buffer.appendBlock(block);
    if (phase === 'armed' && buffer.hasStarted) setState({ phase: 'recording' });
    if (buffer.isFull) stopRecording();
  }

  function stopRecording(): void {
    if (!isRecorderRunning(getState())) return;
    if (!buffer?.durationSeconds) return clearRecording('silent');
    const audio = buffer.getRecordedAudio();
    const peakLevel = getPeakLevel(buffer.envelope);
    setState({ phase: 'converting', ...getLiveDisplay(buffer) });
    buffer = null;

    const job = convertRecording(audio, peakLevel, getSampleName(getState().source));
    void runConversion(job, (plainSample) => {
      if (!plainSample) return clearRecording('silent');
      const isClipped = isClippedLevel(peakLevel);
      setState({ phase: 'review', recording: { audio, plainSample, instrument: null, isClipped } });
    });
  }

  async function runConversion<Result>(
    job: Job<Result>,
    onResult: (result: Result) => void,
  ): Promise<void> {
    conversion = new AbortController();
    const { signal } = conversion;
    try {
      const result = await runSlicedJob(job, { signal });
      if (!signal.aborted) onResult(result);
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error;
    }
  }

  function clearRecording(phase: RecorderState['phase']): void {
    conversion.abort();
    buffer = null;
    setState({ ...NO_RECORDING, phase });
  }

  return {
    startRecording: () => clearRecording(getState().startsOnSound ? 'armed' : 'recording'),
    stopRecording,
    discardRecording: () => clearRecording('idle'),
    setInstrumentEnabled(isEnabled) {
      const { recording, phase } = getState();
      if (!recording || phase !== 'review') return;
      if (!isEnabled) return setState({ recording: { ...recording, instrument: null } });
      setState({ phase: 'converting' });
      const job = makeInstrument(recording.audio, recording.plainSample.name);
      void runConversion(job, (instrument) =>
        setState({ phase: 'review', recording: { ...recording, instrument } }),
      );
    },
    processBlock(block) {
      const meterReading = meter.measureBlock(block);
      if (meterReading) setState({ meterReading });
      if (isRecorderRunning(getState())) recordBlock(block);
      if (meterReading && buffer) setState(getLiveDisplay(buffer));
    },
    resetMeter() {
      meter = new LevelMeter();
      setState({ meterReading: SILENT_READING });
    },
  };
}
