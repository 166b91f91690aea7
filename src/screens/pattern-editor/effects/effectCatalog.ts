import { Effect } from '../../../core/mod-format/Effect';
import type { Cell } from '../../../core/mod-format/Module';
import type { EffectDefinition } from './EffectDefinition';
import { EXTENDED_EFFECTS } from './extendedEffects';
import { MAIN_EFFECTS } from './mainEffects';
import { getHighNibble, getLowNibble } from './parameterControls';

export function getEffectDefinition({ effect, parameter }: Cell): EffectDefinition {
  return effect === Effect.Extended
    ? EXTENDED_EFFECTS[getHighNibble(parameter)]
    : MAIN_EFFECTS[effect];
}

export function describeEffect(cell: Cell): string {
  const value = cell.effect === Effect.Extended ? getLowNibble(cell.parameter) : cell.parameter;
  return getEffectDefinition(cell).describeValue(value);
}
