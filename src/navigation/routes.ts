import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Hardware: undefined;
  Retro: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Shows the module of the document store. */
  Module: undefined;
  /** Shows the editor store's current sample, in a window too narrow for two panes. */
  SampleEditor: undefined;
  Recorder: { sampleNumber: number };
  EditorSettings: undefined;
  DeviceSetup: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
