import type { SheetAction } from '../../../components/overlays/ActionSheet';
import { useActions } from '../../../hooks/useAppStore';

export type SelectionSheetName = 'menu' | 'transpose' | 'fill' | 'sample';

/** Returns every action on a selection, the most common first. */
export function useSelectionActions(
  openSheet: (sheetName: SelectionSheetName) => void,
): SheetAction[] {
  const { cutSelection, copySelection, pasteClipboard, eraseSelection, interpolateSelection } =
    useActions('editor');
  const { renderSelectionToSample } = useActions('sampleEditor');

  return [
    { label: 'Cut', icon: 'cut-outline', onPress: cutSelection },
    { label: 'Copy', icon: 'copy-outline', onPress: copySelection },
    { label: 'Paste', icon: 'clipboard-outline', onPress: pasteClipboard },
    { label: 'Transpose', icon: 'swap-vertical-outline', onPress: () => openSheet('transpose') },
    {
      label: 'Fill',
      icon: 'color-fill-outline',
      description: 'Repeats a note in a rhythm',
      onPress: () => openSheet('fill'),
    },
    {
      label: 'Erase',
      icon: 'trash-outline',
      description: 'Empties the cells and keeps the clipboard',
      onPress: eraseSelection,
    },
    {
      label: 'Mix-paste',
      icon: 'git-merge-outline',
      description: 'Pastes without erasing what is there',
      onPress: () => pasteClipboard('mix'),
    },
    {
      label: 'Interpolate',
      icon: 'trending-up-outline',
      description: 'Ramps from the first effect to the last',
      onPress: interpolateSelection,
    },
    {
      label: 'Change sample',
      icon: 'swap-horizontal-outline',
      description: 'Gives the notes another sound',
      onPress: () => openSheet('sample'),
    },
    {
      label: 'Render to sample',
      icon: 'pulse-outline',
      description: 'Bounces these rows into a free slot',
      onPress: () => void renderSelectionToSample(),
    },
  ];
}
