import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { type ButtonVariant, getButtonColors } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** `tool` is a toolbar's rounded rectangle, `tile` has its icon above the label. */
type ButtonShape = 'pill' | 'largePill' | 'tool' | 'tile';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  shape?: ButtonShape;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
};

const TEXT_VARIANT_BY_SHAPE: Record<ButtonShape, TextVariant> = {
  pill: 'button',
  largePill: 'header',
  tool: 'tool',
  tile: 'tool',
};

export function Button({
  label,
  icon,
  variant = 'secondary',
  shape = 'pill',
  isBusy,
  style,
  onPress,
  ...touchableProps
}: Props): ReactNode {
  const palette = usePalette();
  const { backgroundColor, contentColor } = getButtonColors(variant, palette);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[shape], { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={palette[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText
        variant={TEXT_VARIANT_BY_SHAPE[shape]}
        color={contentColor}
        isCompact
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg },
  largePill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.xl, minHeight: 56 },
  tool: { borderRadius: RADIUS.tool, paddingHorizontal: SPACING.md },
  tile: { borderRadius: RADIUS.tool, flexDirection: 'column', gap: 2, minHeight: 56 },
  label: { flexShrink: 1 },
});
