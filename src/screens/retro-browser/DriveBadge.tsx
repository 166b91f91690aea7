import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Drive } from '../../services/retro/RetroLink';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/tokens';

type Props = { drive: Drive; hasDisk: boolean; size: 'small' | 'large' };

export function DriveBadge({ drive, hasDisk, size }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[size], hasDisk && styles.filled]}>
      <AppText
        variant={size === 'small' ? 'label' : 'button'}
        color={hasDisk ? 'onAccent' : 'text'}
        isCompact
      >
        {drive}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.artwork,
    backgroundColor: palette.surfaceRaised,
  },
  small: { width: 22, height: 22 },
  large: { width: 36, height: 36 },
  filled: { backgroundColor: palette.accent },
}));
