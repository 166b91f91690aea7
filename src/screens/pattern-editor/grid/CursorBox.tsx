import { BlendColor, Fill, Group, Paint, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import type { Cursor } from '../../../store/editor/EditorState';
import { FIELD_LENGTHS, type GridMetrics } from './gridMetrics';

const PADDING = 2.5;
const CORNER_RADIUS = 5;
const DIGIT_MARK_HEIGHT = 1.5;

type Props = {
  metrics: GridMetrics;
  cursor: SharedValue<Cursor>;
  color: string;
  textColor: string;
  /** The grid's cells, which are drawn again inside the box in `textColor`. */
  children: ReactNode;
};

/** A Skia element: the box around the cursor's field, with a mark under the cursor's digit. */
export function CursorBox({ metrics, cursor, color, textColor, children }: Props): ReactNode {
  const { channelWidth, characterWidth, fieldOffsets, cursorRowTop, rowHeight } = metrics;

  const box = useDerivedValue(() => {
    const { channelIndex, field } = cursor.get();
    const rect = {
      x: channelIndex * channelWidth + fieldOffsets[field] - PADDING,
      y: cursorRowTop + 1,
      width: FIELD_LENGTHS[field] * characterWidth + 2 * PADDING,
      height: rowHeight - 2,
    };
    return { rect, rx: CORNER_RADIUS, ry: CORNER_RADIUS };
  });

  const digitMark = useDerivedValue(() => {
    const { field, digitIndex } = cursor.get();
    return {
      x: box.get().rect.x + PADDING + digitIndex * characterWidth,
      y: cursorRowTop + rowHeight - PADDING - DIGIT_MARK_HEIGHT,
      width: field === 'note' ? 0 : characterWidth,
      height: DIGIT_MARK_HEIGHT,
    };
  });

  return (
    <Group clip={box}>
      <Fill color={color} />
      <Group
        layer={
          <Paint>
            <BlendColor color={textColor} mode="srcIn" />
          </Paint>
        }
      >
        {children}
      </Group>
      <Rect rect={digitMark} color={textColor} />
    </Group>
  );
}
