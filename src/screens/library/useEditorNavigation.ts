import { useStableCallback } from '../../hooks/useStableCallback';
import { useStackNavigation } from '../../navigation/routes';

/** Returns a function that shows the editor once a Library action has opened a module. */
export function useEditorNavigation(): (isModuleOpen: Promise<boolean>) => Promise<void> {
  const navigation = useStackNavigation();
  return useStableCallback(async (isModuleOpen: Promise<boolean>) => {
    if (await isModuleOpen) navigation.navigate('Module', undefined, { pop: true });
  });
}
