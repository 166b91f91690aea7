import { formatTwoDigits } from '../../../core/common/formatting';
import {
  formatCellEffect,
  formatCellNote,
  formatCellSample,
} from '../../../core/mod-format/formatCell';
import { hasEffect } from '../../../core/mod-format/Module';
import type { CursorField } from '../../../store/editor/EditorState';
import { describeEffect } from '../effects/effectCatalog';
import type { CursorCell } from '../useCursorCell';

/** Returns, for example, `Row 06, channel 4, note field: G-3, sample 07`. */
export function describeCursor(
  { rowIndex, channelIndex, cell }: CursorCell,
  field: CursorField,
): string {
  const parts: string[] = [];
  if (cell.period !== 0) parts.push(formatCellNote(cell).replace('#', ' sharp '));
  if (cell.sampleNumber !== 0) parts.push(`sample ${formatCellSample(cell)}`);
  if (hasEffect(cell)) parts.push(`effect ${formatCellEffect(cell)}`, describeEffect(cell));
  const location = `Row ${formatTwoDigits(rowIndex)}, channel ${channelIndex + 1}, ${field} field`;
  return `${location}: ${parts.join(', ') || 'empty'}`;
}
