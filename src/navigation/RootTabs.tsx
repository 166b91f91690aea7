import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { HardwareExportScreen } from '../screens/hardware-export/HardwareExportScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { RetroBrowserScreen } from '../screens/retro-browser/RetroBrowserScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { applyOpacity } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { BottomBar } from './BottomBar';
import { NavigationRail } from './NavigationRail';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function RootTabs(): ReactNode {
  const { accent } = usePalette();
  const { isLandscape } = useLayout();
  const TabBar = isLandscape ? NavigationRail : BottomBar;

  return (
    <View style={styles.container}>
      <LinearGradient
        colors={[applyOpacity(accent, 0.2), applyOpacity(accent, 0)]}
        locations={[0, 0.5]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.cornerGlow}
      />
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isLandscape ? 'left' : 'bottom',
          sceneStyle: styles.scene,
        }}
      >
        <Tabs.Screen name="Library" component={LibraryScreen} />
        <Tabs.Screen name="Hardware" component={HardwareExportScreen} />
        <Tabs.Screen name="Retro" component={RetroBrowserScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  cornerGlow: {
    position: 'absolute',
    width: '100%',
    maxWidth: 560,
    maxHeight: 560,
    aspectRatio: 1,
  },
  scene: { backgroundColor: 'transparent' },
});
