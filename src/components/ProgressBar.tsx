import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS } from '../theme/tokens';

type Props = {
  label: string;
  /** 0..1. */
  progress: number;
};

export function ProgressBar({ label, progress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: palette.border },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.accent },
}));
