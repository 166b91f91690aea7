import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/tokens';

type Props = ViewProps & { gap?: number };

/** Lays its children out side by side, vertically centred. */
export function HorizontalStack({ gap = SPACING.sm, style, ...viewProps }: Props): ReactNode {
  return <View style={[styles.stack, { gap }, style]} {...viewProps} />;
}

/** Takes the free space between the children of a stack. */
export function Spacer(): ReactNode {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
});
