import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';
import type { ColorName } from '../../../theme/palettes';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../../theme/tokens';

type Props = {
  symbol: string;
  name?: string;
  color: ColorName;
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A key of the effect pad, the hex keypad or the sample pad. */
export function PadKey({ symbol, name, color, isSelected, onPress, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name ? `${symbol} ${name}` : symbol}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.key, isSelected && styles.selected, style]}
    >
      <AppText variant="monoValue" color={isSelected ? 'onAccent' : color} isCompact>
        {symbol}
      </AppText>
      {name !== undefined && (
        <AppText variant="label" color={isSelected ? 'onAccent' : 'text'} isCompact>
          {name}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  key: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.tool,
    backgroundColor: palette.surfaceRaised,
  },
  selected: { backgroundColor: palette.accent },
}));
