import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';

import { OverlayProvider } from '../components/overlays/Overlay';
import { ToastHost } from '../components/overlays/ToastHost';
import { AboutScreen } from '../screens/about/AboutScreen';
import { DeviceSetupScreen } from '../screens/device-setup/DeviceSetupScreen';
import { ImportHost } from '../screens/library/ImportHost';
import { ModuleScreen } from '../screens/module/ModuleScreen';
import { RecorderScreen } from '../screens/recorder/RecorderScreen';
import { SampleEditorScreen } from '../screens/sample-editor/SampleEditorScreen';
import { SampleTaskHost } from '../screens/sample-editor/SampleTaskHost';
import { EditorSettingsScreen } from '../screens/settings/SettingsScreen';
import { ExportHost } from '../screens/share/ExportHost';
import { useIsDarkTheme, usePalette } from '../theme/ThemeProvider';
import { RootTabs } from './RootTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator(): ReactNode {
  const palette = usePalette();
  const isDarkTheme = useIsDarkTheme();
  const [routeName, setRouteName] = useState('Tabs');
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDarkTheme,
    colors: { ...DefaultTheme.colors, background: palette.background, primary: palette.accent },
  };

  return (
    <NavigationContainer
      theme={theme}
      onStateChange={(state) => state && setRouteName(state.routes[state.index].name)}
    >
      <StatusBar style={isDarkTheme ? 'light' : 'dark'} />
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={RootTabs} />
          <Stack.Screen name="EditorSettings" component={EditorSettingsScreen} />
          <Stack.Screen name="DeviceSetup" component={DeviceSetupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          {/* The back swipe would compete with drags on the grid, the waveform and the piano. */}
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen name="Module" component={ModuleScreen} />
            <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
            <Stack.Screen name="Recorder" component={RecorderScreen} />
          </Stack.Group>
        </Stack.Navigator>
        <ImportHost />
        <ExportHost />
        <SampleTaskHost />
      </OverlayProvider>
      <ToastHost routeName={routeName} />
    </NavigationContainer>
  );
}
