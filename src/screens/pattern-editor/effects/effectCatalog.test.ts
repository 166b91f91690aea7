import { createRange } from '../../../core/common/numbers';
import { parseCell } from '../../../core/mod-format/parseCell';
import { describeEffect, getEffectDefinition } from './effectCatalog';
import { EXTENDED_EFFECTS } from './extendedEffects';
import { MAIN_EFFECTS } from './mainEffects';

test.each([
  ['037', 'Minor chord: +3 and +7 semitones'],
  ['402', 'Pitch wobble: speed as before, depth 2'],
  ['910', 'Starts the sample at byte 4,096'],
  ['A38', 'Fades in by 3 each tick'],
  ['C7F', 'Sets the volume to 64 of 64'],
  ['D16', 'Goes to row 16 of the next position'],
  ['D70', 'Goes to row 00 of the next position'],
  ['E5F', 'Tunes by -1/8 of a semitone'],
  ['E60', 'Marks the start of a loop'],
  ['F1F', 'Sets the speed to 31 ticks per row'],
  ['F7D', 'Sets the tempo to 125 BPM'],
])('describes %s as "%s"', (effectText, description) => {
  expect(describeEffect(parseCell(`--- -- ${effectText}`))).toBe(description);
});

test.each(EXTENDED_EFFECTS)(
  'the default parameter of $notation selects that command',
  (definition) => {
    expect(getEffectDefinition({ effect: 0xe, parameter: definition.defaultParameter })).toBe(
      definition,
    );
  },
);

describe.each([...MAIN_EFFECTS, ...EXTENDED_EFFECTS].filter(({ controls }) => controls.length > 0))(
  '$notation',
  ({ controls, defaultParameter }) => {
    test.each(controls)(
      'reads back every $label value',
      ({ minimum, maximum, readValue, writeValue }) => {
        const values = createRange(maximum - minimum + 1).map((index) => minimum + index);
        expect(values.map((value) => readValue(writeValue(value, defaultParameter)))).toEqual(
          values,
        );
      },
    );
  },
);
