import { formatCount, formatTwoDigits } from '../../core/common/formatting';
import {
  assignPattern,
  compactPatterns,
  findUnusedPatternIndexes,
  insertPattern,
  insertPosition,
  removePosition,
  reorderPosition,
} from '../../core/editing/orders';
import { createEmptyPattern, type Module } from '../../core/mod-format/Module';
import { commitEdit, type EditOptions } from './commitEdit';
import { suspendFollowing } from './cursorCommands';
import { type EditorContext, getModule } from './EditorContext';
import type { OrderCommands } from './EditorState';

export function createOrderCommands(context: EditorContext): OrderCommands {
  const { get } = context;

  function editOrders(
    edit: (module: Module) => Module,
    resultPosition: number,
    options?: EditOptions,
  ): boolean {
    if (!commitEdit(context, edit, options)) return false;
    // Selecting a position would otherwise make playback jump there.
    suspendFollowing(context);
    get().selectPosition(resultPosition);
    return true;
  }

  return {
    insertNewPattern(position) {
      const pattern = createEmptyPattern(getModule(context).channelCount);
      const isAccepted = editOrders(
        (module) => insertPattern(module, position + 1, pattern),
        position + 1,
      );
      if (isAccepted) get().setCursor({ rowIndex: 0 });
    },
    repeatPosition(position) {
      editOrders(
        (module) => insertPosition(module, position + 1, module.orders[position]),
        position + 1,
      );
    },
    copyToNewPattern(position) {
      const { orders, patterns } = getModule(context);
      const pattern = patterns[orders[position]];
      editOrders((module) => insertPattern(module, position + 1, pattern), position + 1);
    },
    appendPosition(patternIndex) {
      const position = getModule(context).orders.length;
      editOrders((module) => insertPosition(module, position, patternIndex), position);
    },
    deletePosition(position) {
      const currentPosition = get().position;
      editOrders(
        (module) => removePosition(module, position),
        position < currentPosition ? currentPosition - 1 : currentPosition,
        { resultMessage: `Position ${formatTwoDigits(position)} deleted` },
      );
    },
    movePosition(fromPosition, toPosition) {
      editOrders((module) => reorderPosition(module, fromPosition, toPosition), toPosition);
    },
    setPositionPattern(position, patternIndex) {
      editOrders((module) => assignPattern(module, position, patternIndex), position, {
        mergeKey: `pattern of position ${position}`,
        isRevision: true,
      });
    },
    removeUnusedPatterns() {
      const { orders, patterns } = getModule(context);
      const unusedCount = findUnusedPatternIndexes(orders, patterns.length).length;
      const resultMessage = `${formatCount(unusedCount, 'unused pattern')} removed`;
      editOrders(compactPatterns, get().position, { resultMessage });
    },
  };
}
