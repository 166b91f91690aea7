import { type Cell, SAMPLE_SLOT_COUNT } from '../mod-format/Module';
import { EditError } from './EditError';

const MAX_DECIMAL_DIGIT = 9;
const LAST_EFFECT_DIGIT_INDEX = 2;

/** Replaces the tens (`digitIndex` 0) or the units (1). Throws `EditError` for no valid slot. */
export function setSampleDigit(cell: Cell, digitIndex: number, digit: number): Cell {
  const units = cell.sampleNumber % 10;
  const enteredValue = digitIndex === 0 ? digit * 10 : cell.sampleNumber - units + digit;
  if (digit > MAX_DECIMAL_DIGIT || enteredValue > SAMPLE_SLOT_COUNT) {
    const message = `digit ${digit} at digitIndex ${digitIndex} gives no sample number in 0..31`;
    throw new EditError('invalid-sample-number', message);
  }
  const sampleNumber =
    digitIndex === 0 ? Math.min(enteredValue + units, SAMPLE_SLOT_COUNT) : enteredValue;
  return { ...cell, sampleNumber };
}

/** Replaces the effect (`digitIndex` 0) or a hexadecimal digit of its parameter (1, 2). */
export function setEffectDigit(cell: Cell, digitIndex: number, digit: number): Cell {
  const shift = (LAST_EFFECT_DIGIT_INDEX - digitIndex) * 4;
  const bits = (((cell.effect << 8) | cell.parameter) & ~(0xf << shift)) | (digit << shift);
  return { ...cell, effect: bits >> 8, parameter: bits & 0xff };
}
