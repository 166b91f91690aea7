import { CodedError } from '../../core/common/CodedError';
import { formatFileSize, formatInteger } from '../../core/common/formatting';
import { MAX_SAMPLE_LENGTH, MIN_LOOP_LENGTH } from '../../core/mod-format/Module';
import {
  type AudioFileErrorCode,
  UnsupportedEncodingError,
} from '../../core/sampling/audio-files/AudioFileError';
import { MAX_SAMPLE_DURATION_SECONDS } from '../../core/sampling/convertPcmToSample';
import type { AudioShareErrorCode } from '../../services/audio/AudioShare';
import { MAX_AUDIO_FILE_SIZE } from '../../services/sampling/importAudio';
import type { StorageErrorCode } from '../../services/storage/StorageError';
import type { Toast } from '../toast/createToastStore';

const SLOT_DURATION = `${MAX_SAMPLE_DURATION_SECONDS.toFixed(1)} seconds`;
const SIZE_LIMIT_CAUSE = `It is larger than ${formatFileSize(MAX_AUDIO_FILE_SIZE)}. Cut out the part you need first.`;

const CAUSES_BY_CODE: Record<string, string | undefined> = {
  'unknown-format': 'This is not a WAV, AIFF, IFF, MP3, M4A, FLAC or CAF file.',
  'truncated-file': 'The file is cut short. Its download may have stopped early.',
  'invalid-header': 'The file’s header is damaged.',
  'no-audio': 'The file has no audio in it.',
  'silent-audio': `It is silent, or its sound starts after the ${SLOT_DURATION} that a slot holds.`,
  'file-too-large': SIZE_LIMIT_CAUSE,
  'read-failed': 'The file could not be read. It may not be downloaded yet.',
  'picker-failed': 'The system did not give Rowtone access to the file.',
  'write-failed': 'This device may be out of space. Free some and try again.',
  'share-failed': 'The share sheet did not open.',
  clipboardEmpty: 'The clipboard has no audio. Copy a sound in another app first.',
  clipboardTooLarge: SIZE_LIMIT_CAUSE,
  clipboardUnavailable: 'The audio clipboard is not available right now.',
  decodingFailed: 'The file is damaged, or this device cannot decode its format.',
} satisfies Partial<Record<AudioFileErrorCode | StorageErrorCode | AudioShareErrorCode, string>>;

export function describeFailureCause(error: unknown): string {
  if (error instanceof UnsupportedEncodingError) {
    return `Rowtone cannot read ${error.encodingName} encoding. Save it as 16-bit WAV first.`;
  }
  const cause = error instanceof CodedError ? CAUSES_BY_CODE[error.code] : undefined;
  return cause ?? 'The slot is unchanged. Please try again.';
}

function createNotice(message: string, detail?: string): Toast {
  return { kind: 'info', message, detail };
}

export const SAMPLE_TOASTS = {
  truncated: {
    kind: 'warning',
    message: `Truncated to ${formatInteger(MAX_SAMPLE_LENGTH)} bytes`,
    detail: `A slot holds ${SLOT_DURATION}, so the end was cut off.`,
  },
  nothingToPaste: createNotice('Nothing to paste', 'Cut or copy part of a sample first.'),
  nothingToTrim: createNotice('Select the part to keep', 'Drag across the waveform, then trim.'),
  unchanged: createNotice('That changes nothing in this sound'),
  alreadyNormalized: createNotice(
    'Nothing to normalize',
    'It is already at full level, or silent.',
  ),
  noPitch: createNotice('No steady pitch found', 'The sample was left as it is.'),
  alreadyTuned: createNotice('Already tuned to C'),
  loopTooShort: createNotice(`A loop needs at least ${MIN_LOOP_LENGTH} bytes`),
  noLoopFound: createNotice('No loop found', 'Select a longer, steady part of the sound.'),
  alreadyBestLoop: createNotice('This is the smoothest loop', 'Select a part to search elsewhere.'),
  nothingToRender: createNotice('Nothing to render', 'Select rows that make a sound.'),
  noFreeSlot: createNotice('No free sample slot', 'Clear a slot that no pattern uses first.'),
} satisfies Record<string, Toast>;
