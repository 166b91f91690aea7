import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { HorizontalStack } from '../../../components/HorizontalStack';
import { IconButton } from '../../../components/IconButton';
import { EMPTY_CELL } from '../../../core/mod-format/Module';
import { useActions } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { useEditorDensity } from '../../module/useEditorDensity';
import { useCursorCell } from '../useCursorCell';
import { EffectKeys } from './EffectKeys';
import { EffectSummary } from './EffectSummary';
import { HexKeypad } from './HexKeypad';
import { ParameterInputs } from './ParameterInputs';

export function EffectPad(): ReactNode {
  const { isWide } = useLayout();
  const isCompact = useEditorDensity() === 'compact';
  const { setCellEffect, adjustCellEffect } = useActions('editor');
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);
  // Replaces the cursor's cell while the cursor is in motion.
  const [lastWrittenCell, setLastWrittenCell] = useState(EMPTY_CELL);
  const cell = useCursorCell()?.cell ?? lastWrittenCell;
  // The compact keypad's second row needs the height of the inputs.
  const hasParameterInputs = !isCompact || !isKeypadVisible;
  const Details = isWide ? Card : View;

  function writeEffect(effect: number, parameter: number): void {
    setCellEffect(effect, parameter);
    setLastWrittenCell({ ...cell, effect, parameter });
  }

  function writeParameter(parameter: number): void {
    adjustCellEffect(cell.effect, parameter);
    setLastWrittenCell({ ...cell, parameter });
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
    <View style={[styles.pad, isWide && styles.sideBySide]}>
      <View style={styles.keys}>
        {isKeypadVisible ? <HexKeypad /> : <EffectKeys cell={cell} onSelect={writeEffect} />}
      </View>
      <Details style={[styles.details, isWide && styles.sideDetails]}>
        <HorizontalStack>
          <EffectSummary cell={cell} />
          {!hasParameterInputs && keypadButton}
        </HorizontalStack>
        {hasParameterInputs && (
          <HorizontalStack gap={6}>
            <ParameterInputs cell={cell} onChange={writeParameter} />
            {keypadButton}
          </HorizontalStack>
        )}
      </Details>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, gap: SPACING.sm },
  sideBySide: { flexDirection: 'row' },
  keys: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
  details: { justifyContent: 'space-between', gap: SPACING.sm },
  sideDetails: { width: '33%', minWidth: 330, padding: SPACING.md },
});
