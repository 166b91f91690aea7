import { formatCount, formatSigned } from '../../../core/common/formatting';
import { MAX_FINETUNE, MIN_FINETUNE } from '../../../core/mod-format/Module';
import { decodeFinetune } from '../../../core/mod-format/sampleHeader';
import type { EffectDefinition } from './EffectDefinition';
import { describePanning } from './mainEffects';
import { createLowNibbleControl, getLowNibble } from './parameterControls';

const WAVEFORM_NAMES = ['Sine', 'Ramp', 'Square', 'Square'];
const KEEP_PHASE_FLAG = 4;

const AMOUNT_CONTROLS = [createLowNibbleControl('Amount')];
const TICK_CONTROLS = [createLowNibbleControl('Ticks')];
const WAVEFORM_CONTROLS = [createLowNibbleControl('Waveform', { maximum: 7 })];

function describeWaveform(value: number): string {
  const phase = value & KEEP_PHASE_FLAG ? 'running freely' : 'restarted by each note';
  return `${WAVEFORM_NAMES[value % WAVEFORM_NAMES.length]} wave, ${phase}`;
}

/** Indexed by the high nibble of the parameter. */
export const EXTENDED_EFFECTS: readonly EffectDefinition[] = [
  {
    notation: 'E0x',
    name: 'Amiga filter',
    shortName: 'Filter',
    summary: '0 switches the low-pass filter on, 1 off',
    color: 'otherEffect',
    defaultParameter: 0x00,
    controls: [
      createLowNibbleControl('Filter', {
        maximum: 1,
        formatValue: (value) => (value % 2 === 0 ? 'On' : 'Off'),
      }),
    ],
    describeValue: (value) => `Switches the low-pass filter ${value % 2 === 0 ? 'on' : 'off'}`,
  },
  {
    notation: 'E1x',
    name: 'Fine slide up',
    shortName: 'Fine up',
    summary: 'Raises the pitch by x, once',
    color: 'pitchEffect',
    defaultParameter: 0x11,
    controls: AMOUNT_CONTROLS,
    describeValue: (amount) => `Raises the pitch by ${amount}, once`,
  },
  {
    notation: 'E2x',
    name: 'Fine slide down',
    shortName: 'Fine down',
    summary: 'Lowers the pitch by x, once',
    color: 'pitchEffect',
    defaultParameter: 0x21,
    controls: AMOUNT_CONTROLS,
    describeValue: (amount) => `Lowers the pitch by ${amount}, once`,
  },
  {
    notation: 'E3x',
    name: 'Glissando',
    shortName: 'Glissando',
    summary: '1 makes glides move in semitones, 0 smoothly',
    color: 'pitchEffect',
    defaultParameter: 0x31,
    controls: [
      createLowNibbleControl('Glissando', {
        maximum: 1,
        formatValue: (value) => (value === 0 ? 'Off' : 'On'),
      }),
    ],
    describeValue: (value) => `Glides move ${value === 0 ? 'smoothly' : 'in semitones'}`,
  },
  {
    notation: 'E4x',
    name: 'Vibrato waveform',
    shortName: 'Vib. wave',
    summary: '0 sine, 1 ramp, 2 square; add 4 to run freely',
    color: 'pitchEffect',
    defaultParameter: 0x41,
    controls: WAVEFORM_CONTROLS,
    describeValue: describeWaveform,
  },
  {
    notation: 'E5x',
    name: 'Finetune',
    shortName: 'Finetune',
    summary: 'Sets the finetune: 0 to 7 up, F to 8 down',
    color: 'pitchEffect',
    defaultParameter: 0x50,
    controls: [
      createLowNibbleControl('Finetune', {
        minimum: MIN_FINETUNE,
        maximum: MAX_FINETUNE,
        readValue: decodeFinetune,
        writeValue: (value, parameter) => (parameter & 0xf0) | getLowNibble(value),
        formatValue: formatSigned,
      }),
    ],
    describeValue: (value) => `Tunes by ${formatSigned(decodeFinetune(value))}/8 of a semitone`,
  },
  {
    notation: 'E6x',
    name: 'Pattern loop',
    shortName: 'Loop',
    summary: '0 marks the start; x repeats from there x times',
    color: 'sequenceEffect',
    defaultParameter: 0x60,
    controls: [createLowNibbleControl('Repeats')],
    describeValue: (count) =>
      count === 0
        ? 'Marks the start of a loop'
        : `Repeats from the mark ${formatCount(count, 'time')}`,
  },
  {
    notation: 'E7x',
    name: 'Tremolo waveform',
    shortName: 'Trem. wave',
    summary: '0 sine, 1 ramp, 2 square; add 4 to run freely',
    color: 'volumeEffect',
    defaultParameter: 0x71,
    controls: WAVEFORM_CONTROLS,
    describeValue: describeWaveform,
  },
  {
    notation: 'E8x',
    name: 'Coarse pan',
    shortName: 'Coarse pan',
    summary: 'From 0 (left) to F (right), with 6 or 8 channels',
    color: 'otherEffect',
    defaultParameter: 0x88,
    controls: [createLowNibbleControl('Pan', { kind: 'slider' })],
    describeValue: (value) => describePanning(value / 0x0f),
  },
  {
    notation: 'E9x',
    name: 'Retrigger',
    shortName: 'Retrigger',
    summary: 'Restarts the note every x ticks',
    color: 'otherEffect',
    defaultParameter: 0x93,
    controls: TICK_CONTROLS,
    describeValue: (ticks) =>
      ticks === 0
        ? 'Does nothing at 0 ticks'
        : `Restarts the note every ${formatCount(ticks, 'tick')}`,
  },
  {
    notation: 'EAx',
    name: 'Fine volume up',
    shortName: 'Louder',
    summary: 'Raises the volume by x, once',
    color: 'volumeEffect',
    defaultParameter: 0xa1,
    controls: AMOUNT_CONTROLS,
    describeValue: (amount) => `Raises the volume by ${amount}, once`,
  },
  {
    notation: 'EBx',
    name: 'Fine volume down',
    shortName: 'Softer',
    summary: 'Lowers the volume by x, once',
    color: 'volumeEffect',
    defaultParameter: 0xb1,
    controls: AMOUNT_CONTROLS,
    describeValue: (amount) => `Lowers the volume by ${amount}, once`,
  },
  {
    notation: 'ECx',
    name: 'Note cut',
    shortName: 'Note cut',
    summary: 'Silences the note after x ticks',
    color: 'volumeEffect',
    defaultParameter: 0xc3,
    controls: TICK_CONTROLS,
    describeValue: (ticks) => `Silences the note after ${formatCount(ticks, 'tick')}`,
  },
  {
    notation: 'EDx',
    name: 'Note delay',
    shortName: 'Note delay',
    summary: 'Starts the note x ticks late',
    color: 'otherEffect',
    defaultParameter: 0xd3,
    controls: TICK_CONTROLS,
    describeValue: (ticks) => `Starts the note ${formatCount(ticks, 'tick')} late`,
  },
  {
    notation: 'EEx',
    name: 'Pattern delay',
    shortName: 'Row delay',
    summary: 'Holds this row for x more rows',
    color: 'sequenceEffect',
    defaultParameter: 0xe1,
    controls: [createLowNibbleControl('Rows')],
    describeValue: (rowCount) => `Holds this row for ${formatCount(rowCount, 'more row')}`,
  },
  {
    notation: 'EFx',
    name: 'Invert loop',
    shortName: 'Invert loop',
    summary: "Flips the loop's bytes at speed x; 0 stops",
    color: 'otherEffect',
    defaultParameter: 0xf8,
    controls: [createLowNibbleControl('Speed')],
    describeValue: (speed) =>
      speed === 0 ? 'Stops flipping the loop' : `Flips the loop's bytes at speed ${speed}`,
  },
];
