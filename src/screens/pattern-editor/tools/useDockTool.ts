import { useActions, useAppStore } from '../../../hooks/useAppStore';
import type { Tool } from './Tool';

/** Collapses or expands the input dock. */
export function useDockTool(): Tool {
  const isDockCollapsed = useAppStore('settings', (settings) => settings.isDockCollapsed);
  const { updateSettings } = useActions('settings');
  return {
    label: isDockCollapsed ? 'Show keys' : 'Hide keys',
    icon: isDockCollapsed ? 'chevron-up' : 'chevron-down',
    onPress: () => updateSettings({ isDockCollapsed: !isDockCollapsed }),
  };
}
