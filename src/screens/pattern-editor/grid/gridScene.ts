import type { CellRange } from '../../../core/editing/cellRange';
import type { Pattern } from '../../../core/mod-format/Module';
import type { Stores } from '../../../store/createStores';

/** What the scrolling part of the grid shows. The cursor is not part of it. */
export type GridScene = {
  pattern: Pattern;
  /** The neighbours in the order list, shown as shadow rows. */
  previousPattern: Pattern | undefined;
  nextPattern: Pattern | undefined;
  selection: CellRange | null;
  mutedChannels: readonly boolean[];
};

export function getGridScene({ document, editor, playback, settings }: Stores): GridScene {
  const { patterns, orders } = document.getState().module;
  const { position, patternIndex, selection } = editor.getState();
  const hasShadowRows = settings.getState().shadowRows && orders[position] === patternIndex;
  return {
    pattern: patterns[patternIndex],
    previousPattern: hasShadowRows ? patterns[orders[position - 1]] : undefined,
    nextPattern: hasShadowRows ? patterns[orders[position + 1]] : undefined,
    selection,
    mutedChannels: playback.getState().mutedChannels,
  };
}
