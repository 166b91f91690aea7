import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/tokens';

type Props = ViewProps & { isPadded?: boolean };

export function Card({ isPadded, style, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createStyleHook((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
