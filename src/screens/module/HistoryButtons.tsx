import type { ReactNode } from 'react';

import type { ButtonVariant } from '../../components/buttonColors';
import { IconButton } from '../../components/IconButton';
import { useActions, useAppStore } from '../../hooks/useAppStore';

/** Undo and Redo for patterns and orders. */
export function HistoryButtons({ variant }: { variant?: ButtonVariant }): ReactNode {
  const canUndo = useAppStore('document', ({ songHistory }) => songHistory.undoStack.length > 0);
  const canRedo = useAppStore('document', ({ songHistory }) => songHistory.redoStack.length > 0);
  const { undoEdit, redoEdit } = useActions('editor');
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        shape="tool"
        variant={variant}
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        shape="tool"
        variant={variant}
        disabled={!canRedo}
        onPress={redoEdit}
      />
    </>
  );
}
