import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { type ButtonVariant, getButtonColors } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: ButtonVariant;
  shape?: 'pill' | 'tool';
  iconColor?: ColorName;
};

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  shape = 'pill',
  iconColor,
  style,
  ...touchableProps
}: Props): ReactNode {
  const { backgroundColor, contentColor } = getButtonColors(variant, usePalette());
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor, borderRadius: RADIUS[shape] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={iconColor ?? contentColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
