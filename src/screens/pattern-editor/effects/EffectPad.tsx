import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { HorizontalStack } from '../../../components/HorizontalStack';
import { IconButton } from '../../../components/IconButton';
import { EMPTY_CELL } from '../../../core/mod-format/Module';
import { useActions } from '../../../hooks/useAppStore';
import { SPACING } from '../../../theme/tokens';
import { useEditorDensity } from '../../module/useEditorDensity';
import { useCursorCell } from '../useCursorCell';
import { EffectKeys } from './EffectKeys';
import { EffectSummary } from './EffectSummary';
import { HexKeypad } from './HexKeypad';
import { ParameterInputs } from './ParameterInputs';

export function EffectPad(): ReactNode {
  const density = useEditorDensity();
  const { setCellEffect } = useActions('editor');
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  // Stands in for the cursor's cell while rows pass under the cursor.
  const [lastWrittenCell, setLastWrittenCell] = useState(EMPTY_CELL);
  const cell = useCursorCell()?.cell ?? lastWrittenCell;
  const hasParameterInputs = density !== 'compact' || !isKeypadVisible;

  function writeEffect(effect: number, parameter: number, mergeKey?: unknown): void {
    setCellEffect(effect, parameter, mergeKey);
    setLastWrittenCell({ ...EMPTY_CELL, effect, parameter });
  }

  const keypadButton = (
    <IconButton
      icon="keypad-outline"
      label="Hex keypad"
      role="switch"
      aria-checked={isKeypadVisible}
      shape="tool"
      variant={isKeypadVisible ? 'tinted' : 'secondary'}
      onPress={() => setIsKeypadVisible(!isKeypadVisible)}
    />
  );

  return (
    <View style={[styles.pad, density === 'full' && styles.sideBySide]}>
      <View style={styles.keys}>
        {isKeypadVisible ? <HexKeypad /> : <EffectKeys cell={cell} onSelect={writeEffect} />}
      </View>
      {hasParameterInputs ? (
        <Card style={[styles.details, density === 'full' && styles.sideDetails]}>
          <HorizontalStack>
            <EffectSummary cell={cell} />
          </HorizontalStack>
          <HorizontalStack gap={6}>
            <ParameterInputs
              cell={cell}
              onChange={(parameter, mergeKey) => writeEffect(cell.effect, parameter, mergeKey)}
            />
            {keypadButton}
          </HorizontalStack>
        </Card>
      ) : (
        <HorizontalStack>
          <EffectSummary cell={cell} />
          {keypadButton}
        </HorizontalStack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, gap: 6 },
  sideBySide: { flexDirection: 'row', gap: SPACING.sm },
  keys: { flex: 1 },
  details: { justifyContent: 'space-between', gap: 1, padding: 5 },
  sideDetails: { width: 380, padding: SPACING.md },
});
