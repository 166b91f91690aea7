import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { clampNumber } from '../core/common/numbers';
import { useStableCallback } from '../hooks/useStableCallback';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const REPEAT_INTERVAL_MS = 70;

type Props = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
};

/** A value between "Decrease <label>" and "Increase <label>" buttons, which repeat while held. */
export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  onChange,
  style,
}: Props): ReactNode {
  const styles = useStyles();

  function changeBy(delta: number): void {
    onChange(clampNumber(value + delta, minimum, maximum));
  }

  return (
    // If this view were flattened, its background would cover the readout.
    <View collapsable={false} style={[styles.stepper, style]}>
      <StepButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onStep={() => changeBy(-step)}
      />
      <View
        accessible
        aria-label={`${label} ${formatValue(value)}`}
        aria-live="polite"
        style={styles.readout}
      >
        <AppText variant="overline" color="textMuted" isCompact>
          {label}
        </AppText>
        <AppText variant="monoValue" isCompact>
          {formatValue(value)}
        </AppText>
      </View>
      <StepButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onStep={() => changeBy(step)}
      />
    </View>
  );
}

type StepButtonProps = {
  icon: 'add' | 'remove';
  label: string;
  disabled: boolean;
  onStep: () => void;
};

function StepButton({ icon, label, disabled, onStep }: StepButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useStableCallback(onStep);
  if (disabled && isHeld) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld, repeatStep]);

  return (
    <IconButton
      icon={icon}
      label={label}
      variant="plain"
      iconColor="textMuted"
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.tool,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  // Extends over the buttons' padding, so that a label fits into a narrow stepper.
  readout: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    marginHorizontal: -10,
    alignItems: 'center',
    zIndex: -1,
  },
}));
