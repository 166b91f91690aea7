import { useActions, useAppStore } from '../../../hooks/useAppStore';
import type { CursorField } from '../../../store/editor/EditorState';

/** Returns a function that moves the cursor to `field` and expands a collapsed dock. */
export function useShowPad(): (field: CursorField) => void {
  const isDockCollapsed = useAppStore('settings', (settings) => settings.isDockCollapsed);
  const { updateSettings } = useActions('settings');
  const { setCursor } = useActions('editor');
  return function showPad(field) {
    setCursor({ field });
    if (isDockCollapsed) updateSettings({ isDockCollapsed: false });
  };
}
