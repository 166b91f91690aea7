import type { Module } from '../../core/mod-format/Module';
import { useStores } from '../../hooks/useAppStore';
import { useStackNavigation } from '../../navigation/routes';

/**
 * Returns the "Play on C64" action, which reports its result as a toast. Without a saved device it
 * opens Device Setup, and the module plays when the device is saved. Call this hook in a screen,
 * not inside a sheet.
 */
export function usePlayOnC64(): (module: Module, name: string) => void {
  const { retro } = useStores();
  const navigation = useStackNavigation();
  return (module, name) => {
    const { device, playModule } = retro.getState();
    if (!device) navigation.navigate('DeviceSetup');
    void playModule({ module, name });
  };
}
