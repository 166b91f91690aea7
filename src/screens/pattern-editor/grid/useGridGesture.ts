import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type PinchGesture } from 'react-native-gesture-handler';

import { clampNumber } from '../../../core/common/numbers';
import { useStores } from '../../../hooks/useAppStore';
import type { SettingsStore } from '../../../store/settings/createSettingsStore';
import { MAX_GRID_ZOOM, MIN_GRID_ZOOM } from '../../../store/settings/Settings';
import type { GridMetrics } from './gridMetrics';
import { TOUCH_SLOP, useGridPanGesture } from './useGridPanGesture';
import type { GridScroll } from './useGridScroll';
import { useGridTouchActions } from './useGridTouchActions';

const LONG_PRESS_DURATION_MS = 400;

/** Each zoom step records the grid again, so a pinch moves in tenths. */
const ZOOM_STEPS_PER_UNIT = 10;

function createZoomGesture(settings: SettingsStore): PinchGesture {
  let startZoom = 1;

  function rememberZoom(): void {
    startZoom = settings.getState().gridZoom;
  }

  function applyScale({ scale }: { scale: number }): void {
    const zoom = Math.round(startZoom * scale * ZOOM_STEPS_PER_UNIT) / ZOOM_STEPS_PER_UNIT;
    const gridZoom = clampNumber(zoom, MIN_GRID_ZOOM, MAX_GRID_ZOOM);
    if (gridZoom !== settings.getState().gridZoom) settings.getState().updateSettings({ gridZoom });
  }

  return Gesture.Pinch().runOnJS(true).onStart(rememberZoom).onUpdate(applyScale);
}

/** A tap moves the cursor, a drag scrolls, a long press selects and a pinch sets the text size. */
export function useGridGesture(metrics: GridMetrics, scroll: GridScroll): ComposedGesture {
  const { settings } = useStores();
  const actions = useGridTouchActions(metrics, scroll);
  const panGesture = useGridPanGesture(metrics, scroll, actions);
  const zoomGesture = useMemo(() => createZoomGesture(settings), [settings]);

  return useMemo(() => {
    const selectionGesture = Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .maxPointers(1)
      .runOnJS(true)
      .onStart(actions.startSelectionDrag)
      .onUpdate(actions.moveSelectionDrag)
      .onEnd(actions.endSelectionDrag);
    const tapGesture = Gesture.Tap()
      .maxDistance(TOUCH_SLOP)
      .runOnJS(true)
      .onStart(actions.tapPoint);
    return Gesture.Race(zoomGesture, selectionGesture, panGesture, tapGesture);
  }, [actions, panGesture, zoomGesture]);
}
