import { createRange } from '../common/numbers';
import {
  EMPTY_SAMPLE,
  MAX_VOLUME,
  ROWS_PER_BAR,
  ROWS_PER_BEAT,
  type Sample,
} from '../mod-format/Module';
import { BASE_NOTE, BASE_SAMPLE_RATE, getNotePeriod } from '../mod-format/notes';
import { startVoice, type Voice } from './Voice';

export const METRONOME_GAIN = 0.5;

const ACCENT_NOTE = BASE_NOTE + 7;
const CLICK_FREQUENCY_HZ = 1000;
const CLICK_LENGTH = 500;

const CLICK_DATA = Int8Array.from(createRange(CLICK_LENGTH), (index) => {
  const envelope = (1 - index / CLICK_LENGTH) ** 2;
  return 127 * envelope * Math.sin((2 * Math.PI * CLICK_FREQUENCY_HZ * index) / BASE_SAMPLE_RATE);
});

export const METRONOME_SAMPLES: readonly Sample[] = [{ ...EMPTY_SAMPLE, data: CLICK_DATA }];

/** Starts a click if `rowIndex` is on a beat, a fifth higher on the first beat of a bar. */
export function triggerMetronome(voice: Voice, rowIndex: number): void {
  if (rowIndex % ROWS_PER_BEAT !== 0) return;
  startVoice(voice, METRONOME_SAMPLES, 0, false);
  voice.period = getNotePeriod(rowIndex % ROWS_PER_BAR === 0 ? ACCENT_NOTE : BASE_NOTE);
  voice.volume = MAX_VOLUME;
}
