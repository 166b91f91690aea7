import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import type { ColorName } from '../theme/palettes';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; size?: number; color?: ColorName };

export function IconTile({ icon, size = 36, color }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.surfaceRaised },
}));
