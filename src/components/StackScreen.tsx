import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';

/** The frame of a full-window screen. Its first child is usually a `BackHeader`. */
export function StackScreen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: Math.max(insets.top + SPACING.xs, SPACING.sm),
    paddingLeft: Math.max(insets.left, SPACING.md),
    paddingRight: Math.max(insets.right, SPACING.md),
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1, gap: SPACING.sm } });
