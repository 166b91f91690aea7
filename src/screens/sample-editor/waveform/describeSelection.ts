import { formatCount, formatHex, formatInteger } from '../../../core/common/formatting';
import { SAMPLE_OFFSET_UNIT } from '../../../core/mod-format/Effect';
import type { FrameRange } from '../../../core/sampling/FrameRange';

export function describeSelection(selection: FrameRange | null): string {
  if (!selection) return 'Drag to select · Pinch to zoom';
  const { start, end } = selection;
  if (end > start) {
    return `${formatInteger(start)} – ${formatInteger(end)} · ${formatCount(end - start, 'byte')}`;
  }
  const parameter = Math.floor(start / SAMPLE_OFFSET_UNIT);
  const effect = parameter <= 0xff ? ` · Effect 9${formatHex(parameter, 2)}` : '';
  return `Cursor at ${formatInteger(start)}${effect}`;
}
