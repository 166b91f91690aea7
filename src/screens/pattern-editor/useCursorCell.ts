import { createContext, useContext } from 'react';

import type { Cell } from '../../core/mod-format/Module';
import { useAppStore } from '../../hooks/useAppStore';

/** True while the user scrolls or the cursor follows playback. */
export const CursorMotionContext = createContext(false);

export type CursorCell = { rowIndex: number; channelIndex: number; cell: Cell };

/** Returns null while the cursor is in motion, so that passing rows cause no React renders. */
export function useCursorCell(): CursorCell | null {
  const isMoving = useContext(CursorMotionContext);
  const cursor = useAppStore('editor', (editor) => (isMoving ? null : editor.cursor));
  const patternIndex = useAppStore('editor', (editor) => editor.patternIndex);
  const pattern = useAppStore('document', ({ module }) => module.patterns[patternIndex]);
  if (!cursor) return null;
  const { rowIndex, channelIndex } = cursor;
  return { rowIndex, channelIndex, cell: pattern[rowIndex][channelIndex] };
}
