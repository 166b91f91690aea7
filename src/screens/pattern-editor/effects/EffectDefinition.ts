import type { ColorName } from '../../../theme/palettes';
import type { ParameterControl } from './parameterControls';

export type EffectDefinition = {
  /** For example `4xy` or `E9x`. */
  notation: string;
  name: string;
  /** Fits a key of the effect pad. */
  shortName: string;
  /** What the effect does, in terms of `notation`. */
  summary: string;
  color: ColorName;
  /** Written when the user picks the effect. For an E command it includes the command nibble. */
  defaultParameter: number;
  controls: readonly ParameterControl[];
  /** What the effect does with this value, in plain words. An E command gets its low nibble. */
  describeValue: (value: number) => string;
};
