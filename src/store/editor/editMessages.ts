import type { EditErrorCode } from '../../core/editing/EditError';
import { MAX_PATTERN_COUNT, MAX_SONG_LENGTH } from '../../core/mod-format/Module';
import type { Toast } from '../toast/createToastStore';

export const EDIT_ERROR_MESSAGES: Record<EditErrorCode, Pick<Toast, 'message' | 'detail'>> = {
  'pattern-limit': {
    message: `A module holds at most ${MAX_PATTERN_COUNT} patterns`,
    detail: 'Remove unused patterns in the Order tab to make room.',
  },
  'position-limit': {
    message: `A song holds at most ${MAX_SONG_LENGTH} positions`,
    detail: 'Delete a position to make room.',
  },
  'last-position': { message: 'A song needs at least one position' },
  'no-free-effect-column': {
    message: 'Row 00 has no free effect column',
    detail: 'BPM and speed are stored in the first row of the song. Clear an effect there first.',
  },
  'vblank-timing': {
    message: 'This module has no BPM to change',
    detail: 'It comes from an early tracker, in which every F effect sets the speed.',
  },
  'invalid-interpolation': {
    message: 'Nothing to interpolate',
    detail: 'Select three or more rows with the same effect in the first and the last.',
  },
  'invalid-sample-number': { message: 'Sample numbers go from 01 to 31' },
};
