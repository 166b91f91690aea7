import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppContext, type AppContextValue } from './hooks/useAppStore';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryBoundary } from './screens/recovery/RecoveryBoundary';
import type { Services } from './services/Services';
import { createStores } from './store/createStores';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_FILES } from './theme/typography';

const contextByServices = new WeakMap<Services, AppContextValue>();

/** Android mounts `App` again when it recreates the activity; the stores must outlive that. */
function getAppContext(services: Services): AppContextValue {
  const context = contextByServices.get(services) ?? { services, stores: createStores(services) };
  contextByServices.set(services, context);
  return context;
}

export function App({ services }: { services: Services }): ReactNode {
  const context = getAppContext(services);
  const areSettingsLoaded = useStore(context.stores.settings, (settings) => settings.isLoaded);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });

  // The splash screen stays up until the first view renders.
  if (!areSettingsLoaded || !(areFontsLoaded || fontError)) return null;

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <RecoveryBoundary>
              <RootNavigator />
            </RecoveryBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
