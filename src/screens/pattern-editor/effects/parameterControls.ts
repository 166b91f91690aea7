import { formatSigned, formatTwoDigits } from '../../../core/common/formatting';
import { ROW_COUNT } from '../../../core/mod-format/Module';
import { decodeBreakRow, encodeBreakRow } from '../../../core/mod-format/patternBreak';
import {
  DEFAULT_TEMPO,
  MAX_BPM,
  MAX_SPEED,
  MIN_BPM,
  MIN_SPEED,
} from '../../../core/mod-format/tempo';
import { decodeVolumeSlide, encodeVolumeSlide } from '../../../core/mod-format/volumeSlide';

/** Maps an effect's parameter byte to and from the value that a slider or stepper shows. */
export type ParameterControl = {
  kind: 'slider' | 'stepper';
  label: string;
  minimum: number;
  maximum: number;
  readValue: (parameter: number) => number;
  /** Returns the new parameter. */
  writeValue: (value: number, parameter: number) => number;
  formatValue?: (value: number) => string;
};

type Overrides = Partial<ParameterControl>;

export function getHighNibble(parameter: number): number {
  return parameter >> 4;
}

export function getLowNibble(parameter: number): number {
  return parameter & 0x0f;
}

export function createByteControl(label: string, overrides?: Overrides): ParameterControl {
  return {
    kind: 'slider',
    label,
    minimum: 0,
    maximum: 0xff,
    readValue: (parameter) => parameter,
    writeValue: (value) => value,
    ...overrides,
  };
}

export function createHighNibbleControl(label: string, overrides?: Overrides): ParameterControl {
  return {
    kind: 'stepper',
    label,
    minimum: 0,
    maximum: 0x0f,
    readValue: getHighNibble,
    writeValue: (value, parameter) => (value << 4) | getLowNibble(parameter),
    ...overrides,
  };
}

export function createLowNibbleControl(label: string, overrides?: Overrides): ParameterControl {
  return createHighNibbleControl(label, {
    readValue: getLowNibble,
    writeValue: (value, parameter) => (parameter & 0xf0) | value,
    ...overrides,
  });
}

export const VOLUME_SLIDE_CONTROL = createByteControl('Slide', {
  minimum: -0x0f,
  maximum: 0x0f,
  readValue: decodeVolumeSlide,
  writeValue: encodeVolumeSlide,
  formatValue: formatSigned,
});

export const BREAK_ROW_CONTROL = createByteControl('Row', {
  kind: 'stepper',
  maximum: ROW_COUNT - 1,
  readValue: decodeBreakRow,
  writeValue: encodeBreakRow,
  formatValue: formatTwoDigits,
});

export const SPEED_CONTROL = createByteControl('Speed', {
  kind: 'stepper',
  minimum: MIN_SPEED,
  maximum: MAX_SPEED,
  readValue: (parameter) => (parameter < MIN_BPM ? parameter : DEFAULT_TEMPO.speed),
});

export const BPM_CONTROL = createByteControl('BPM', {
  kind: 'stepper',
  minimum: MIN_BPM,
  maximum: MAX_BPM,
  readValue: (parameter) => (parameter < MIN_BPM ? DEFAULT_TEMPO.bpm : parameter),
});
