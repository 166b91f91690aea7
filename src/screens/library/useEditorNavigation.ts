import { useStableCallback } from '../../hooks/useStableCallback';
import { useStackNavigation } from '../../navigation/routes';

/**
 * Returns a function that shows the editor once a Library action has opened a module, unless the
 * user has gone to another screen during a slow download.
 */
export function useEditorNavigation(): (isModuleOpen: Promise<boolean>) => Promise<void> {
  const navigation = useStackNavigation();
  return useStableCallback(async (isModuleOpen: Promise<boolean>) => {
    if (!(await isModuleOpen) || !navigation.isFocused()) return;
    navigation.navigate('Module', undefined, { pop: true });
  });
}
