import { Canvas, Group, Picture, Rect } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { createRange } from '../../../core/common/numbers';
import { useAppStore } from '../../../hooks/useAppStore';
import { usePalette } from '../../../theme/ThemeProvider';
import { CursorBox } from './CursorBox';
import { type GridMetrics, wrapScrollRow } from './gridMetrics';
import { useAudibleRow } from './useAudibleRow';
import { useGridPictures } from './useGridPictures';
import type { GridScroll } from './useGridScroll';
import { useScopesPicture } from './useScopesPicture';
import { useSharedEditorValue } from './useSharedEditorValue';

type Props = { metrics: GridMetrics; scroll: GridScroll };

/** Everything that moves is a shared value, so neither scrolling nor playback renders it again. */
export const GridCanvas = memo(function GridCanvas({ metrics, scroll }: Props): ReactNode {
  const { width, height, headerHeight, gutterWidth, rowHeight, cursorRowTop, channelWidth } =
    metrics;
  const { scrollRow, scrollX } = scroll;
  const palette = usePalette();
  const isRecording = useAppStore('editor', (editor) => editor.isRecording);
  const cursorColor = isRecording ? palette.danger : palette.accent;
  const pictures = useGridPictures(metrics);
  const scopes = useScopesPicture(metrics);
  const cursor = useSharedEditorValue('cursor');
  const audibleRow = useAudibleRow();

  const rowTransform = useDerivedValue(() => [
    { translateY: cursorRowTop - wrapScrollRow(scrollRow.get()) * rowHeight },
  ]);
  const channelTransform = useDerivedValue(() => [{ translateX: gutterWidth - scrollX.get() }]);
  const audibleRowBounds = useDerivedValue(() => {
    const rowIndex = audibleRow.get();
    return {
      x: 0,
      y: (rowIndex ?? 0) * rowHeight,
      width,
      height: rowIndex === null ? 0 : rowHeight,
    };
  });

  const bodyBounds = { x: 0, y: headerHeight, width: width + metrics.maxScrollX, height };
  const cells = (
    <Group transform={rowTransform}>
      <Picture picture={pictures.cells} />
    </Group>
  );

  return (
    <Canvas style={{ width, height }}>
      <Rect
        x={0}
        y={cursorRowTop}
        width={width}
        height={rowHeight}
        color={cursorColor}
        opacity={0.12}
      />
      <Group clip={bodyBounds}>
        <Group transform={rowTransform}>
          <Rect rect={audibleRowBounds} color={palette.text} opacity={0.12} />
          <Picture picture={pictures.gutter} />
        </Group>
      </Group>
      <Group clip={{ x: gutterWidth, y: 0, width, height }}>
        <Group transform={channelTransform}>
          <Picture picture={scopes} />
          <Group clip={bodyBounds}>{cells}</Group>
          {createRange(metrics.channelCount).map((index) => (
            <Rect
              key={index}
              x={index * channelWidth}
              y={0}
              width={1}
              height={height}
              color={palette.border}
            />
          ))}
          <CursorBox
            metrics={metrics}
            cursor={cursor}
            color={cursorColor}
            textColor={palette.onAccent}
          >
            {cells}
          </CursorBox>
          <Group clip={bodyBounds}>
            <Group transform={rowTransform}>
              <Picture picture={pictures.handles} />
            </Group>
          </Group>
        </Group>
      </Group>
      <Rect x={0} y={headerHeight - 1} width={width} height={1} color={palette.border} />
    </Canvas>
  );
});
