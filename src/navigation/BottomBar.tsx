import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { useLayout } from '../hooks/useLayout';
import { NowPlaying } from '../screens/library/NowPlaying';
import { RADIUS, SPACING } from '../theme/tokens';
import { TabButtons } from './TabButtons';

export function BottomBar(props: BottomTabBarProps): ReactNode {
  const { isNarrow } = useLayout();
  const padding = {
    paddingHorizontal: isNarrow ? SPACING.md : SPACING.xl,
    paddingBottom: Math.max(props.insets.bottom, SPACING.md),
  };

  return (
    <View style={[styles.container, padding]}>
      <NowPlaying placement="bar" />
      <Card role="tablist" style={styles.bar}>
        <TabButtons {...props} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { flexDirection: 'row', padding: 10, borderRadius: RADIUS.rail },
});
