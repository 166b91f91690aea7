import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { AppState, BackHandler, Platform } from 'react-native';

import type { SystemService } from '../../services/system/SystemService';

export function createDeviceSystem(): SystemService {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    openSystemSettings() {
      void openSettings();
    },
    triggerHaptic() {
      void impactAsync(ImpactFeedbackStyle.Light);
    },
    keepScreenAwake(tag) {
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
    interceptBackButton(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => subscription.remove();
    },
    addForegroundListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
