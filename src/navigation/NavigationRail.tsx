import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../components/AppMark';
import { Card } from '../components/Card';
import { Spacer } from '../components/HorizontalStack';
import { useLayout } from '../hooks/useLayout';
import { NowPlaying } from '../screens/library/NowPlaying';
import { RADIUS, SPACING } from '../theme/tokens';
import { TabButtons } from './TabButtons';

export function NavigationRail(props: BottomTabBarProps): ReactNode {
  const { isShort } = useLayout();
  const { insets } = props;
  const margins = {
    marginTop: insets.top + SPACING.md,
    marginBottom: Math.max(insets.bottom, SPACING.md),
    marginLeft: Math.max(insets.left, SPACING.md),
  };

  return (
    <Card style={[styles.rail, margins]}>
      {!isShort && (
        <View style={styles.mark}>
          <AppMark />
        </View>
      )}
      <View role="tablist" style={[styles.tabs, isShort && styles.denseTabs]}>
        <TabButtons {...props} />
      </View>
      <Spacer />
      <NowPlaying placement="rail" />
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { width: 88, padding: SPACING.sm, borderRadius: RADIUS.rail },
  mark: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
  tabs: { flexShrink: 1, gap: 6 },
  denseTabs: { gap: 0 },
});
