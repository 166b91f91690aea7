import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type PinchGesture } from 'react-native-gesture-handler';

import { clampNumber } from '../../../core/common/numbers';
import { useStores } from '../../../hooks/useAppStore';
import type { SettingsStore } from '../../../store/settings/createSettingsStore';
import { MAX_GRID_ZOOM, MIN_GRID_ZOOM } from '../../../store/settings/Settings';
import type { GridMetrics } from './gridMetrics';
import { BODY_HIT_SLOP, TOUCH_SLOP, useGridPanGesture } from './useGridPanGesture';
import type { GridScroll } from './useGridScroll';
import { useGridTouchActions } from './useGridTouchActions';

const LONG_PRESS_DURATION_MS = 400;

/** Each zoom step records the grid again, so a pinch moves in tenths. */
const ZOOM_STEPS_PER_UNIT = 10;

function createZoomGesture(settings: SettingsStore): PinchGesture {
  // Babel turns the callbacks into worklets, which would each get a copy of a `let` variable.
  const pinchStart = { zoom: 1 };
  return Gesture.Pinch()
    .withTestId('pattern-pinch')
    .runOnJS(true)
    .onStart(() => {
      pinchStart.zoom = settings.getState().gridZoom;
    })
    .onUpdate(({ scale }) => {
      const { gridZoom: previousZoom, updateSettings } = settings.getState();
      const zoom = Math.round(pinchStart.zoom * scale * ZOOM_STEPS_PER_UNIT) / ZOOM_STEPS_PER_UNIT;
      const gridZoom = clampNumber(zoom, MIN_GRID_ZOOM, MAX_GRID_ZOOM);
      if (gridZoom !== previousZoom) updateSettings({ gridZoom });
    });
}

/** A tap moves the cursor, a drag scrolls, a long press selects and a pinch sets the text size. */
export function useGridGesture(metrics: GridMetrics, scroll: GridScroll): ComposedGesture {
  const { settings } = useStores();
  const actions = useGridTouchActions(metrics, scroll);
  const panGesture = useGridPanGesture(metrics, scroll, actions);
  const zoomGesture = useMemo(() => createZoomGesture(settings), [settings]);

  return useMemo(() => {
    const selectionGesture = Gesture.Pan()
      .withTestId('pattern-selection')
      .hitSlop(BODY_HIT_SLOP)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .maxPointers(1)
      .runOnJS(true)
      .onStart(actions.startSelectionDrag)
      .onUpdate(actions.moveSelectionDrag)
      .onEnd(actions.endSelectionDrag);
    const tapGesture = Gesture.Tap()
      .withTestId('pattern-tap')
      .hitSlop(BODY_HIT_SLOP)
      .maxDistance(TOUCH_SLOP)
      .runOnJS(true)
      .onStart(actions.tapPoint);
    // On Android both pans can activate at exactly the touch slop, and the earlier one wins.
    return Gesture.Race(zoomGesture, panGesture, selectionGesture, tapGesture);
  }, [actions, panGesture, zoomGesture]);
}
