import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export type Segment<Value> = { value: Value; label: string };

type Props<Value> = {
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  segments,
  value,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={1}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="tool" color={isSelected ? 'text' : 'textMuted'} isCompact>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: palette.surfaceRaised },
}));
