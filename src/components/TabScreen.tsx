import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { AppText } from './AppText';
import { HorizontalStack } from './HorizontalStack';

type Props = {
  title: string;
  /** Buttons at the end of the title row. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The frame of a root tab. It keeps clear of the insets that the rail or bar does not cover. */
export function TabScreen({ title, actions, children }: Props): ReactNode {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isLandscape, isPhoneSized } = useLayout();
  const margin = isPhoneSized ? SPACING.md : SPACING.xl;
  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingLeft: margin,
    paddingRight: Math.max(insets.right, margin),
    paddingBottom: isLandscape ? Math.max(insets.bottom, SPACING.md) : SPACING.sm,
  };

  return (
    <View style={[styles.screen, padding, !isFocused && styles.hidden]}>
      <HorizontalStack style={styles.header}>
        <AppText role="heading" variant="largeTitle" isCompact style={styles.title}>
          {title}
        </AppText>
        {actions}
      </HorizontalStack>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.md },
  // The tabs are transparent above the corner glow, so an inactive one would show through.
  hidden: { opacity: 0 },
  header: { minHeight: TOUCH_TARGET_SIZE },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
