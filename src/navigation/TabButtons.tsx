import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { createStyleHook } from '../theme/createStyleHook';
import { ANIMATION_DURATION_MS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import type { TabRoutes } from './routes';

type Tab = { label: string; icon: IconName; selectedIcon: IconName };

const TABS: Record<keyof TabRoutes, Tab> = {
  Library: { label: 'Library', icon: 'library-outline', selectedIcon: 'library' },
  Hardware: { label: 'Hardware', icon: 'hardware-chip-outline', selectedIcon: 'hardware-chip' },
  Retro: { label: 'C64', icon: 'desktop-outline', selectedIcon: 'desktop' },
  Settings: { label: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
};

type TabButtonProps = { tab: Tab; isSelected: boolean; onPress: () => void };

export function TabButtons({ state, navigation }: BottomTabBarProps): ReactNode {
  const TabButton = useLayout().isLandscape ? RailButton : BarButton;
  return state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tab={TABS[route.name as keyof TabRoutes]}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
}

function RailButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={tab.label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.railButton, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={22} color={color} />
      <AppText variant="label" color={color} isCompact>
        {tab.label}
      </AppText>
    </Touchable>
  );
}

function BarButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const expansion = useAnimatedStyle(() => ({
    flexGrow: withTiming(isSelected ? 2 : 1, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.barSlot, expansion]}>
      <Touchable
        role="tab"
        aria-label={tab.label}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.barButton, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? tab.selectedIcon : tab.icon}
          color={isSelected ? 'onAccent' : 'text'}
        />
        {isSelected && (
          <AppText variant="button" color="onAccent" isCompact>
            {tab.label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  railButton: {
    height: 60,
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
  },
  barSlot: { flexBasis: 0 },
  barButton: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: palette.accent },
}));
