import { CodedError } from '../../core/common/CodedError';
import type { PcmAudio } from '../../core/common/PcmAudio';
import type { AudioInputListener, CloseInput } from './AudioInput';

/** Another app whose audio can be recorded. */
export type AppSource = {
  id: string;
  name: string;
  manufacturer: string;
  /** iOS hosts the first two. Android has one `playbackCapture` source, the mix of all apps. */
  kind: 'audioUnit' | 'interAppAudio' | 'playbackCapture';
  /** True for a source that plays the notes it receives through `sendMidiToSource`. */
  isInstrument: boolean;
};

/** A complete audio file in any container. `fileName` is null when the clipboard has none. */
export type ClipboardAudio = { fileName: string | null; bytes: Uint8Array };

/** The containers that the platform decodes, named by their file extension. */
export type CompressedFormat = 'mp3' | 'm4a' | 'flac' | 'caf';

export type AudioShareErrorCode =
  /** The clipboard holds no audio, or the user declined iOS's paste alert. */
  | 'clipboardEmpty'
  | 'clipboardTooLarge'
  | 'clipboardUnavailable'
  /** The file is damaged, or the platform has no decoder for it, as Android has none for CAF. */
  | 'decodingFailed'
  | 'interfaceUnavailable';

export class AudioShareError extends CodedError<AudioShareErrorCode> {}

/** Audio exchange with other apps. Promises reject with `AudioShareError` unless stated. */
export interface AudioShare {
  /** Empty when no source is installed, and on Android 9 or earlier. */
  listSources(): Promise<AppSource[]>;
  /** Starts the input from a source. One is open at a time. Rejects with `AudioInputError`. */
  openSource(source: AppSource, listener: AudioInputListener): Promise<CloseInput>;
  /** Presents the open Audio Unit's controls, or switches to the open Inter-App Audio app. */
  showSourceInterface(): Promise<void>;
  /** Sends a three-byte MIDI message to the open source, if it is an instrument. */
  sendMidiToSource(status: number, firstDataByte: number, secondDataByte: number): void;

  /** Puts a copy of a WAV file, which should be 44.1 kHz 16-bit stereo, on the clipboard. */
  copyAudioFile(wavFileUri: string): Promise<void>;
  /** Reads the clipboard's audio file. Call it only on a user action: iOS shows an alert. */
  pasteAudioFile(maxByteCount: number): Promise<ClipboardAudio>;
  /** Decodes at most the first `maxDurationSeconds` of a file, at its own rate and channels. */
  decodeCompressedAudio(
    bytes: Uint8Array,
    format: CompressedFormat,
    maxDurationSeconds: number,
  ): Promise<PcmAudio>;

  /** Lets other apps record this app's output. */
  setOutputEnabled(isEnabled: boolean): void;
}
