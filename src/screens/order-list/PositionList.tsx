import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Sortable, {
  type DragStartParams,
  type SortableGridDragEndParams,
} from 'react-native-sortables';

import { createRange } from '../../core/common/numbers';
import { MAX_SONG_LENGTH } from '../../core/mod-format/Module';
import { getSongTiming } from '../../core/playback/songTiming';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { POSITION_ROW_HEIGHT, PositionRow } from './PositionRow';
import { useMountedRowCount } from './useMountedRowCount';
import { usePositionScroll } from './usePositionScroll';

/** Positions have no identity of their own, so each row has a key that moves with it in a drag. */
const INITIAL_ROW_KEYS = createRange(MAX_SONG_LENGTH).map(String);

type Props = {
  onOpenMenu: (position: number) => void;
  /** Shown below the last position. */
  children: ReactNode;
};

export function PositionList({ onOpenMenu, children }: Props): ReactNode {
  const { system } = useServices();
  const module = useAppStore('document', (document) => document.module);
  const { movePosition } = useActions('editor');
  const [allRowKeys, setAllRowKeys] = useState(INITIAL_ROW_KEYS);
  const [draggedKey, setDraggedKey] = useState<string | null>(null);
  const { scrollRef, scrollViewProps, isNearViewport } = usePositionScroll(draggedKey !== null);
  const { orders, patterns } = module;
  const rowCount = useMountedRowCount(orders.length, draggedKey !== null);
  const rowKeys = useMemo(() => allRowKeys.slice(0, rowCount), [allRowKeys, rowCount]);
  const { positionStartSeconds } = getSongTiming(module);

  function startDrag({ key }: DragStartParams): void {
    system.triggerHaptic();
    setDraggedKey(key);
  }

  function finishDrag({ data, fromIndex, toIndex }: SortableGridDragEndParams<string>): void {
    setAllRowKeys([...data, ...allRowKeys.slice(data.length)]);
    setDraggedKey(null);
    movePosition(fromIndex, toIndex);
  }

  // The sortable grid mounts every item, so rows far from the viewport are left empty.
  function renderRow({ item: key, index: position }: { item: string; index: number }): ReactNode {
    const isRendered = position < orders.length && (isNearViewport(position) || key === draggedKey);
    if (!isRendered) return <View style={styles.emptyRow} />;
    return (
      <PositionRow
        position={position}
        patternIndex={orders[position]}
        pattern={patterns[orders[position]]}
        startSeconds={positionStartSeconds[position]}
        onOpenMenu={onOpenMenu}
      />
    );
  }

  return (
    <Animated.ScrollView ref={scrollRef} {...scrollViewProps}>
      <View style={{ height: orders.length * POSITION_ROW_HEIGHT }}>
        <Sortable.Grid
          data={rowKeys}
          renderItem={renderRow}
          customHandle
          scrollableRef={scrollRef}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={startDrag}
          onDragEnd={finishDrag}
        />
      </View>
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ emptyRow: { height: POSITION_ROW_HEIGHT } });
