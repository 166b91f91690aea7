import { type ReactNode, useMemo, useState } from 'react';

import { HorizontalStack } from '../../../components/HorizontalStack';
import { IconButton } from '../../../components/IconButton';
import { type FrameRange, getRangeLength } from '../../../core/sampling/FrameRange';
import { useStores } from '../../../hooks/useAppStore';
import { createRangeAround, fitRange, MIN_VISIBLE_LENGTH } from './viewport';
import { WaveformDetail } from './WaveformDetail';
import { WaveformOverview } from './WaveformOverview';

const ZOOM_FACTOR = 3;
/** Fits any sample, so that a view that is zoomed out stays so when the sample grows. */
const UNLIMITED_RANGE: FrameRange = { start: 0, end: Infinity };

type Props = { data: Int8Array; onPressLoopHandle: () => void };

/** The zoomable waveform above its overview strip. `data` must not be empty. */
export function Waveform({ data, onPressLoopHandle }: Props): ReactNode {
  const { sampleEditor } = useStores();
  const sampleLength = data.length;
  const [requestedRange, setRequestedRange] = useState(UNLIMITED_RANGE);
  const visibleRange = useMemo(
    () => fitRange(requestedRange, sampleLength),
    [requestedRange, sampleLength],
  );
  const visibleLength = Math.round(getRangeLength(visibleRange));

  function showRange(range: FrameRange): void {
    setRequestedRange(Math.round(getRangeLength(range)) < sampleLength ? range : UNLIMITED_RANGE);
  }

  function scrollToOffset(offset: number): void {
    showRange(createRangeAround(offset, visibleLength));
  }

  /** Centers on the selection or the cursor when there is one. */
  function zoomBy(factor: number): void {
    const { start, end } = sampleEditor.getState().selection ?? visibleRange;
    showRange(createRangeAround((start + end) / 2, getRangeLength(visibleRange) / factor));
  }

  return (
    <>
      <WaveformDetail
        data={data}
        visibleRange={visibleRange}
        onVisibleRangeChange={showRange}
        onScroll={scrollToOffset}
        onPressLoopHandle={onPressLoopHandle}
      />
      <HorizontalStack gap={6}>
        <WaveformOverview data={data} visibleRange={visibleRange} onScroll={scrollToOffset} />
        <IconButton
          icon="remove"
          label="Zoom out"
          shape="tool"
          disabled={visibleLength >= sampleLength}
          onPress={() => zoomBy(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="add"
          label="Zoom in"
          shape="tool"
          disabled={visibleLength <= MIN_VISIBLE_LENGTH}
          onPress={() => zoomBy(ZOOM_FACTOR)}
        />
      </HorizontalStack>
    </>
  );
}
