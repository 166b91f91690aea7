import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Spacer } from '../../../components/HorizontalStack';
import { ThemedSlider } from '../../../components/SliderField';
import { Stepper } from '../../../components/Stepper';
import { type Cell, hasEffect } from '../../../core/mod-format/Module';
import { getEffectDefinition } from './effectCatalog';
import type { ParameterControl } from './parameterControls';

type Props = { cell: Cell; onChange: (parameter: number, mergeKey?: unknown) => void };

export function ParameterInputs(props: Props): ReactNode {
  if (!hasEffect(props.cell)) return <Spacer />;
  return getEffectDefinition(props.cell).controls.map((control) => (
    <ParameterInput key={control.label} control={control} {...props} />
  ));
}

/** A slider comes with a stepper for exact values. One slider drag is one undo step. */
function ParameterInput({
  control,
  cell,
  onChange,
}: Props & { control: ParameterControl }): ReactNode {
  const dragKey = useRef(Symbol());
  const { kind, label, minimum, maximum, formatValue, readValue, writeValue } = control;
  const inputProps = { label, minimum, maximum, value: readValue(cell.parameter) };
  return (
    <>
      {kind === 'slider' && (
        <ThemedSlider
          {...inputProps}
          style={styles.fill}
          onSlidingStart={() => {
            dragKey.current = Symbol();
          }}
          onChange={(value) => onChange(writeValue(value, cell.parameter), dragKey.current)}
        />
      )}
      <Stepper
        {...inputProps}
        formatValue={formatValue}
        style={kind === 'stepper' && styles.fill}
        onChange={(value) => onChange(writeValue(value, cell.parameter))}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
