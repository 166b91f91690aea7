import type { PcmAudio } from '../../src/core/common/PcmAudio';
import { MessageType } from '../../src/core/midi/midiMessages';
import {
  AudioInputError,
  type AudioInputErrorCode,
  type AudioInputListener,
  type CloseInput,
} from '../../src/services/audio/AudioInput';
import {
  type AppSource,
  type AudioShare,
  AudioShareError,
  type ClipboardAudio,
  type CompressedFormat,
} from '../../src/services/audio/AudioShare';
import { createPluckSignal, createToneSignal, ScriptedInput, SILENT_SIGNAL } from './ScriptedInput';

const HOSTED_SOURCES: AppSource[] = [
  {
    id: 'drums',
    name: 'Drum Machine',
    manufacturer: 'Example Audio',
    kind: 'interAppAudio',
    isInstrument: false,
  },
  {
    id: 'synth',
    name: 'Sine Synth',
    manufacturer: 'Example Audio',
    kind: 'audioUnit',
    isInstrument: true,
  },
];

export class FakeAudioShare implements AudioShare {
  sources = HOSTED_SOURCES;
  /** What a source plays unless it is an instrument, which plays its latest note. */
  sourceSignal = createPluckSignal(110, 0.5);
  readonly input = new ScriptedInput(SILENT_SIGNAL, 2);
  /** Makes `openSource` reject. */
  openErrorCode: AudioInputErrorCode | null = null;
  /** Makes `showSourceInterface` and both clipboard functions reject. */
  isRefusing = false;
  interfaceShowCount = 0;
  /** The argument of the latest `copyAudioFile`. */
  copiedFileUri: string | null = null;
  /** The result of `pasteAudioFile`; null is an empty clipboard. */
  clipboardAudio: ClipboardAudio | null = null;
  /** What every compressed file decodes to; null is a damaged file. */
  decodedAudio: PcmAudio | null = null;
  isOutputEnabled = false;

  async listSources(): Promise<AppSource[]> {
    return this.sources;
  }

  async openSource(source: AppSource, listener: AudioInputListener): Promise<CloseInput> {
    if (this.openErrorCode) throw new AudioInputError(this.openErrorCode, 'openErrorCode is set');
    this.input.signal = source.isInstrument ? SILENT_SIGNAL : this.sourceSignal;
    return this.input.openInput(listener);
  }

  async showSourceInterface(): Promise<void> {
    if (this.isRefusing) throw new AudioShareError('interfaceUnavailable', 'isRefusing is set');
    this.interfaceShowCount++;
  }

  sendMidiToSource(status: number, note: number): void {
    const frequency = 440 * 2 ** ((note - 69) / 12);
    this.input.signal = status === MessageType.NoteOn ? createToneSignal(frequency) : SILENT_SIGNAL;
  }

  async copyAudioFile(wavFileUri: string): Promise<void> {
    if (this.isRefusing) throw new AudioShareError('clipboardUnavailable', 'isRefusing is set');
    this.copiedFileUri = wavFileUri;
  }

  async pasteAudioFile(maxByteCount: number): Promise<ClipboardAudio> {
    if (this.isRefusing) throw new AudioShareError('clipboardUnavailable', 'isRefusing is set');
    if (!this.clipboardAudio) throw new AudioShareError('clipboardEmpty', 'clipboardAudio is null');
    if (this.clipboardAudio.bytes.length > maxByteCount) {
      throw new AudioShareError('clipboardTooLarge', `file exceeds maxByteCount ${maxByteCount}`);
    }
    return this.clipboardAudio;
  }

  async decodeCompressedAudio(
    _bytes: Uint8Array,
    _format: CompressedFormat,
    maxDurationSeconds: number,
  ): Promise<PcmAudio> {
    if (!this.decodedAudio) throw new AudioShareError('decodingFailed', 'decodedAudio is null');
    const { sampleRate, channelData } = this.decodedAudio;
    const maxFrameCount = Math.floor(maxDurationSeconds * sampleRate);
    return { sampleRate, channelData: channelData.map((frames) => frames.slice(0, maxFrameCount)) };
  }

  setOutputEnabled(isEnabled: boolean): void {
    this.isOutputEnabled = isEnabled;
  }
}
