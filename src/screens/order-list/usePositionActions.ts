import type { SheetAction } from '../../components/overlays/ActionSheet';
import { useActions, useAppStore } from '../../hooks/useAppStore';

type PositionActions = {
  playAction: SheetAction;
  /** Each adds a position after this one. */
  insertActions: SheetAction[];
  /** For users who cannot drag. A direction without room is left out. */
  moveActions: SheetAction[];
  deleteAction: SheetAction;
};

export function usePositionActions(position: number): PositionActions {
  const editor = useActions('editor');
  const songLength = useAppStore('document', ({ module }) => module.orders.length);
  const moves = [
    { label: 'Move earlier', icon: 'arrow-up', toPosition: position - 1 },
    { label: 'Move later', icon: 'arrow-down', toPosition: position + 1 },
  ] as const;

  return {
    playAction: { label: 'Play from here', icon: 'play', onPress: () => editor.playSong(position) },
    insertActions: [
      { label: 'New pattern', icon: 'add', onPress: () => editor.insertNewPattern(position) },
      { label: 'Repeat position', icon: 'repeat', onPress: () => editor.repeatPosition(position) },
      {
        label: 'Copy to new pattern',
        icon: 'duplicate-outline',
        onPress: () => editor.copyToNewPattern(position),
      },
    ],
    moveActions: moves
      .filter(({ toPosition }) => toPosition >= 0 && toPosition < songLength)
      .map(({ toPosition, ...action }) => ({
        ...action,
        onPress: () => editor.movePosition(position, toPosition),
      })),
    deleteAction: {
      label: 'Delete position',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => editor.deletePosition(position),
    },
  };
}
