import {
  formatCount,
  formatInteger,
  formatSigned,
  formatTwoDigits,
} from '../../../core/common/formatting';
import { SAMPLE_OFFSET_UNIT } from '../../../core/mod-format/Effect';
import { MAX_SONG_LENGTH, MAX_VOLUME } from '../../../core/mod-format/Module';
import { MIN_BPM } from '../../../core/mod-format/tempo';
import type { EffectDefinition } from './EffectDefinition';
import {
  BPM_CONTROL,
  BREAK_ROW_CONTROL,
  createByteControl,
  createHighNibbleControl,
  createLowNibbleControl,
  getHighNibble,
  getLowNibble,
  SPEED_CONTROL,
  VOLUME_SLIDE_CONTROL,
} from './parameterControls';

const CHORD_NAME_BY_ARPEGGIO: Record<number, string | undefined> = {
  0x27: 'Sus2',
  0x36: 'Diminished',
  0x37: 'Minor',
  0x47: 'Major',
  0x48: 'Augmented',
  0x4a: 'Seventh',
  0x57: 'Sus4',
};

const OSCILLATOR_CONTROLS = [createHighNibbleControl('Speed'), createLowNibbleControl('Depth')];

function describeArpeggio(parameter: number): string {
  const intervals = `+${getHighNibble(parameter)} and +${getLowNibble(parameter)} semitones`;
  const chordName = CHORD_NAME_BY_ARPEGGIO[parameter];
  return chordName ? `${chordName} chord: ${intervals}` : `Cycles the note, ${intervals}`;
}

function describeOscillator(parameter: number): string {
  const speed = getHighNibble(parameter) || 'as before';
  const depth = getLowNibble(parameter) || 'as before';
  return `speed ${speed}, depth ${depth}`;
}

function describeVolumeSlide(parameter: number): string {
  const step = VOLUME_SLIDE_CONTROL.readValue(parameter);
  if (step === 0) return 'Keeps the volume';
  return `Fades ${step > 0 ? 'in' : 'out'} by ${Math.abs(step)} each tick`;
}

function describeTempo(parameter: number): string {
  if (parameter === 0) return 'Stops the song';
  if (parameter < MIN_BPM) return `Sets the speed to ${formatCount(parameter, 'tick')} per row`;
  return `Sets the tempo to ${parameter} BPM`;
}

/** `position` is 0 for left and 1 for right. */
export function describePanning(position: number): string {
  const percent = Math.round(Math.abs(position - 0.5) * 200);
  const side = percent === 0 ? 'Centre' : `${percent}% ${position < 0.5 ? 'left' : 'right'}`;
  return `${side}, with 6 or 8 channels`;
}

/** Indexed by `Cell.effect`. */
export const MAIN_EFFECTS: readonly EffectDefinition[] = [
  {
    notation: '0xy',
    name: 'Arpeggio',
    shortName: 'Arpeggio',
    summary: 'Cycles the note, +x and +y semitones',
    color: 'pitchEffect',
    defaultParameter: 0x47,
    controls: [
      createHighNibbleControl('Second', { formatValue: formatSigned }),
      createLowNibbleControl('Third', { formatValue: formatSigned }),
    ],
    describeValue: describeArpeggio,
  },
  {
    notation: '1xx',
    name: 'Slide up',
    shortName: 'Slide up',
    summary: 'Raises the pitch at speed xx',
    color: 'pitchEffect',
    defaultParameter: 0x04,
    controls: [createByteControl('Speed')],
    describeValue: (speed) => `Raises the pitch at speed ${speed}`,
  },
  {
    notation: '2xx',
    name: 'Slide down',
    shortName: 'Slide down',
    summary: 'Lowers the pitch at speed xx',
    color: 'pitchEffect',
    defaultParameter: 0x04,
    controls: [createByteControl('Speed')],
    describeValue: (speed) => `Lowers the pitch at speed ${speed}`,
  },
  {
    notation: '3xx',
    name: 'Glide',
    shortName: 'Glide',
    summary: 'Slides to the note at speed xx; 00 keeps the speed',
    color: 'pitchEffect',
    defaultParameter: 0x08,
    controls: [createByteControl('Speed')],
    describeValue: (speed) =>
      speed === 0 ? 'Keeps sliding to the note' : `Slides to the note at speed ${speed}`,
  },
  {
    notation: '4xy',
    name: 'Vibrato',
    shortName: 'Vibrato',
    summary: 'Wobbles the pitch at speed x, depth y; 0 keeps a value',
    color: 'pitchEffect',
    defaultParameter: 0x64,
    controls: OSCILLATOR_CONTROLS,
    describeValue: (parameter) => `Pitch wobble: ${describeOscillator(parameter)}`,
  },
  {
    notation: '5xy',
    name: 'Glide and volume slide',
    shortName: 'Glide + vol',
    summary: 'Continues the glide; fades in by x or out by y',
    color: 'pitchEffect',
    defaultParameter: 0x02,
    controls: [VOLUME_SLIDE_CONTROL],
    describeValue: (parameter) => `${describeVolumeSlide(parameter)}, gliding on`,
  },
  {
    notation: '6xy',
    name: 'Vibrato and volume slide',
    shortName: 'Vib. + vol',
    summary: 'Continues the vibrato; fades in by x or out by y',
    color: 'pitchEffect',
    defaultParameter: 0x02,
    controls: [VOLUME_SLIDE_CONTROL],
    describeValue: (parameter) => `${describeVolumeSlide(parameter)}, with vibrato`,
  },
  {
    notation: '7xy',
    name: 'Tremolo',
    shortName: 'Tremolo',
    summary: 'Wobbles the volume at speed x, depth y; 0 keeps a value',
    color: 'volumeEffect',
    defaultParameter: 0x66,
    controls: OSCILLATOR_CONTROLS,
    describeValue: (parameter) => `Volume wobble: ${describeOscillator(parameter)}`,
  },
  {
    notation: '8xx',
    name: 'Pan',
    shortName: 'Pan',
    summary: 'From 00 (left) to FF (right), with 6 or 8 channels',
    color: 'otherEffect',
    defaultParameter: 0x80,
    controls: [createByteControl('Pan')],
    describeValue: (parameter) => describePanning(parameter / 0xff),
  },
  {
    notation: '9xx',
    name: 'Sample offset',
    shortName: 'Offset',
    summary: 'Starts the sample at byte xx × 256',
    color: 'otherEffect',
    defaultParameter: 0x04,
    controls: [createByteControl('Offset')],
    describeValue: (offset) =>
      offset === 0
        ? 'Starts at the same offset as before'
        : `Starts the sample at byte ${formatInteger(offset * SAMPLE_OFFSET_UNIT)}`,
  },
  {
    notation: 'Axy',
    name: 'Volume slide',
    shortName: 'Vol. slide',
    summary: 'Fades in by x or out by y each tick',
    color: 'volumeEffect',
    defaultParameter: 0x04,
    controls: [VOLUME_SLIDE_CONTROL],
    describeValue: describeVolumeSlide,
  },
  {
    notation: 'Bxx',
    name: 'Position jump',
    shortName: 'Jump',
    summary: 'Continues at position xx',
    color: 'sequenceEffect',
    defaultParameter: 0x00,
    controls: [
      createByteControl('Position', {
        kind: 'stepper',
        maximum: MAX_SONG_LENGTH - 1,
        formatValue: formatTwoDigits,
      }),
    ],
    describeValue: (position) => `Continues at position ${formatTwoDigits(position)}`,
  },
  {
    notation: 'Cxx',
    name: 'Volume',
    shortName: 'Volume',
    summary: 'Sets the volume, from 00 to 40',
    color: 'volumeEffect',
    defaultParameter: MAX_VOLUME / 2,
    controls: [createByteControl('Level', { maximum: MAX_VOLUME })],
    describeValue: (volume) =>
      volume === 0
        ? 'Silences the note'
        : `Sets the volume to ${Math.min(volume, MAX_VOLUME)} of ${MAX_VOLUME}`,
  },
  {
    notation: 'Dxx',
    name: 'Pattern break',
    shortName: 'Break',
    summary: 'Continues at row xx (decimal) of the next position',
    color: 'sequenceEffect',
    defaultParameter: 0x00,
    controls: [BREAK_ROW_CONTROL],
    describeValue: (parameter) =>
      `Goes to row ${formatTwoDigits(BREAK_ROW_CONTROL.readValue(parameter))} of the next position`,
  },
  {
    notation: 'Exy',
    name: 'Extended',
    shortName: 'Extended',
    summary: 'Runs the E command x with the value y',
    color: 'otherEffect',
    defaultParameter: 0x00,
    controls: [],
    describeValue: () => 'Pick one of the E commands',
  },
  {
    notation: 'Fxx',
    name: 'Tempo',
    shortName: 'Tempo',
    summary: '01 to 1F set the speed, 20 to FF the BPM; 00 stops',
    color: 'sequenceEffect',
    defaultParameter: 0x06,
    controls: [SPEED_CONTROL, BPM_CONTROL],
    describeValue: describeTempo,
  },
];
