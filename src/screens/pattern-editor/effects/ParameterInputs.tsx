import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Spacer } from '../../../components/HorizontalStack';
import { ThemedSlider } from '../../../components/SliderField';
import { Stepper } from '../../../components/Stepper';
import { type Cell, hasEffect } from '../../../core/mod-format/Module';
import { SPACING } from '../../../theme/tokens';
import { getEffectDefinition } from './effectCatalog';
import type { ParameterControl } from './parameterControls';

type Props = { cell: Cell; onChange: (parameter: number) => void };

export function ParameterInputs(props: Props): ReactNode {
  if (!hasEffect(props.cell)) return <Spacer />;
  return getEffectDefinition(props.cell).controls.map((control) => (
    <ParameterInput key={control.label} control={control} {...props} />
  ));
}

/** A slider comes with a stepper for exact values. */
function ParameterInput({
  control,
  cell,
  onChange,
}: Props & { control: ParameterControl }): ReactNode {
  const { kind, label, minimum, maximum, formatValue, readValue, writeValue } = control;
  const inputProps = {
    label,
    minimum,
    maximum,
    value: readValue(cell.parameter),
    onChange: (value: number) => onChange(writeValue(value, cell.parameter)),
  };
  return (
    <>
      {kind === 'slider' && <ThemedSlider {...inputProps} style={styles.slider} />}
      <Stepper
        {...inputProps}
        formatValue={formatValue}
        style={kind === 'stepper' && styles.fill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slider: { flex: 1, marginHorizontal: SPACING.sm },
});
