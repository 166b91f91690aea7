import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useServices } from '../hooks/useAppStore';

const LONG_PRESS_DELAY_MS = 400;

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  onLongPress?: () => void;
};

/** The base of every control: pressed and disabled states, and a haptic on a long press. */
export function Touchable({
  style,
  disabled,
  onPress,
  onLongPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { system } = useServices();

  function handleLongPress(): void {
    system.triggerHaptic();
    onLongPress?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      delayLongPress={LONG_PRESS_DELAY_MS}
      // Drops the event, which an action with optional parameters would take as an argument.
      onPress={() => onPress?.()}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
