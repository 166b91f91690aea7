import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { HorizontalStack, Spacer } from './HorizontalStack';

type SliderProps = {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
  onSlidingStart?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ThemedSlider({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
  onSlidingStart,
  style,
}: SliderProps): ReactNode {
  const palette = usePalette();
  // The library treats a value of 0 as unset, so the range is shifted to start at 0.
  return (
    <Slider
      accessibilityLabel={label}
      value={value - minimum}
      minimumValue={0}
      maximumValue={maximum - minimum}
      step={step}
      tapToSeek
      onValueChange={(offset) => onChange(minimum + offset)}
      onSlidingStart={onSlidingStart}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.placeholder}
      thumbTintColor={palette.text}
      style={[styles.slider, style]}
    />
  );
}

type SliderFieldProps = SliderProps & { formatValue?: (value: number) => string };

/** A slider below its label and value. */
export function SliderField({
  formatValue = String,
  style,
  ...sliderProps
}: SliderFieldProps): ReactNode {
  return (
    <View style={style}>
      <HorizontalStack>
        <AppText variant="overline" color="textMuted" isCompact>
          {sliderProps.label}
        </AppText>
        <Spacer />
        <AppText variant="monoValue" isCompact>
          {formatValue(sliderProps.value)}
        </AppText>
      </HorizontalStack>
      <ThemedSlider {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_TARGET_SIZE } });
