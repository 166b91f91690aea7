import { useEffect, useMemo } from 'react';

import { clampNumber } from '../../../core/common/numbers';
import type { CellAddress } from '../../../core/editing/cellRange';
import { ROW_COUNT } from '../../../core/mod-format/Module';
import { useServices, useStores } from '../../../hooks/useAppStore';
import type { SystemService } from '../../../services/system/SystemService';
import type { Stores } from '../../../store/createStores';
import { convertToPatternPoint, findFieldAt, type GridMetrics, type Point } from './gridMetrics';
import { getGridScene } from './gridScene';
import { findHandleAt } from './selectionHandles';
import type { GridScroll } from './useGridScroll';

const EDGE_SCROLL_INTERVAL_MS = 70;

/** What touches do on the JavaScript thread. Points are in view coordinates. */
export type GridTouchActions = {
  tapPoint: (point: Point) => void;
  /** Drags the selection handle at `point` or, without one, starts a new selection there. */
  startSelectionDrag: (point: Point) => void;
  moveSelectionDrag: (point: Point) => void;
  endSelectionDrag: () => void;
};

type SelectionDrag = {
  anchor: CellAddress;
  /** The dragged corner's row minus the row under the finger. */
  rowOffset: number;
  point: Point;
  edgeScrollInterval: ReturnType<typeof setInterval>;
};

function createTouchActions(
  stores: Stores,
  system: SystemService,
  metrics: GridMetrics,
  { scrollX }: GridScroll,
): GridTouchActions {
  const getEditor = stores.editor.getState;
  let drag: SelectionDrag | undefined;

  function getPatternPoint(point: Point): Point {
    return convertToPatternPoint(metrics, point, scrollX.get(), getEditor().cursor.rowIndex);
  }

  function findField(point: Point): ReturnType<typeof findFieldAt> {
    return findFieldAt(metrics, getPatternPoint(point));
  }

  /** A tap on a shadow row goes to that position; one on a row number changes only the row. */
  function tapPoint(point: Point): void {
    const { position, selectPosition, setCursor, clearSelection } = getEditor();
    const { previousPattern, nextPattern } = getGridScene(stores);
    const target = findField(point);
    const positionOffset = Math.floor(target.rowIndex / ROW_COUNT);
    if (positionOffset !== 0) {
      if (!(positionOffset < 0 ? previousPattern : nextPattern)) return;
      selectPosition(position + positionOffset);
    }
    clearSelection();
    setCursor(point.x < metrics.gutterWidth ? { rowIndex: target.rowIndex } : target);
  }

  function startSelectionDrag(point: Point): void {
    endSelectionDrag();
    system.triggerHaptic();
    const handle = findHandleAt(metrics, getEditor().selection, getPatternPoint(point));
    const touchedCell = findField(point);
    drag = {
      anchor: handle?.anchor ?? touchedCell,
      rowOffset: handle ? handle.corner.rowIndex - touchedCell.rowIndex : 0,
      point,
      edgeScrollInterval: setInterval(scrollAtEdge, EDGE_SCROLL_INTERVAL_MS),
    };
    moveSelectionDrag(point);
  }

  function moveSelectionDrag(point: Point): void {
    if (!drag) return;
    drag.point = point;
    const { rowIndex, channelIndex } = findField(point);
    getEditor().setSelection(drag.anchor, { rowIndex: rowIndex + drag.rowOffset, channelIndex });
  }

  function scrollAtEdge(): void {
    if (!drag) return;
    const isAbove = drag.point.y < metrics.headerHeight;
    if (!isAbove && drag.point.y < metrics.height) return;
    const { cursor, setCursor } = getEditor();
    setCursor({ rowIndex: clampNumber(cursor.rowIndex + (isAbove ? -1 : 1), 0, ROW_COUNT - 1) });
    moveSelectionDrag(drag.point);
  }

  function endSelectionDrag(): void {
    clearInterval(drag?.edgeScrollInterval);
    drag = undefined;
  }

  return { tapPoint, startSelectionDrag, moveSelectionDrag, endSelectionDrag };
}

export function useGridTouchActions(metrics: GridMetrics, scroll: GridScroll): GridTouchActions {
  const stores = useStores();
  const { system } = useServices();
  const actions = useMemo(
    () => createTouchActions(stores, system, metrics, scroll),
    [stores, system, metrics, scroll],
  );
  useEffect(() => actions.endSelectionDrag, [actions]);
  return actions;
}
