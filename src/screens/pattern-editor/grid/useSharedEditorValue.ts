import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useStores } from '../../../hooks/useAppStore';
import type { EditorValues } from '../../../store/editor/EditorState';

/** Mirrors a field of the editor store to the UI thread, without React renders. */
export function useSharedEditorValue<Key extends keyof EditorValues>(
  key: Key,
): SharedValue<EditorValues[Key]> {
  const { editor } = useStores();
  const sharedValue = useSharedValue<EditorValues[Key]>(editor.getState()[key]);
  useEffect(
    () =>
      editor.subscribe((state, previousState) => {
        if (state[key] !== previousState[key]) sharedValue.set(state[key]);
      }),
    [editor, key, sharedValue],
  );
  return sharedValue;
}
