import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { getButtonColors } from '../../components/buttonColors';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { formatTwoDigits } from '../../core/common/formatting';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';

export const CHIP_GAP = 6;

type Props = Omit<TouchableProps, 'children'> & { patternIndex: number; isSelected: boolean };

export function PatternChip({
  patternIndex,
  isSelected,
  style,
  ...touchableProps
}: Props): ReactNode {
  const variant = isSelected ? 'primary' : 'secondary';
  const { backgroundColor, contentColor } = getButtonColors(variant, usePalette());
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.chip, { backgroundColor }, style]}
      {...touchableProps}
    >
      <AppText variant="mono" color={contentColor} isCompact>
        {formatTwoDigits(patternIndex)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tool,
  },
});
