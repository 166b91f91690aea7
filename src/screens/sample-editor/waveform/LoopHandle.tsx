import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { formatInteger } from '../../../core/common/formatting';
import type { FrameRange } from '../../../core/sampling/FrameRange';
import { LOOP_STEP, type LoopEdge } from '../../../core/sampling/sampleLoop';
import { useActions, useServices } from '../../../hooks/useAppStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { createHorizontalPan, createTap } from './gestures';
import { HANDLE_WIDTH, layOutLoopHandles } from './layOutLoopHandles';
import { clampToVisibleRange, convertOffsetToX, convertXToOffset, type Viewport } from './viewport';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the visible range in this many steps, so zooming in refines them. */
const ACCESSIBILITY_STEP_COUNT = 50;

type Props = {
  edge: LoopEdge;
  loop: FrameRange;
  viewport: Viewport;
  /** Called for a tap while the loop point is out of view. */
  onReveal: (offset: number) => void;
  /** Called for any other tap. */
  onPress: () => void;
};

export function LoopHandle({ edge, loop, viewport, onReveal, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { system } = useServices();
  const { dragLoopEdge, setLoopEdge } = useActions('sampleEditor');
  const offset = loop[edge];
  const visibleOffset = clampToVisibleRange(viewport, offset);
  const isInView = visibleOffset === offset;
  /** Each drag has its own object, which is also the merge key of its undo step. */
  const drag = useRef({ startX: 0 });

  const pan = createHorizontalPan(`loop-${edge}-pan`)
    .onStart(() => {
      drag.current = { startX: convertOffsetToX(viewport, visibleOffset) };
      system.triggerHaptic();
    })
    .onUpdate(({ translationX }) =>
      dragLoopEdge(
        edge,
        convertXToOffset(viewport, drag.current.startX + translationX),
        drag.current,
      ),
    );
  const tap = createTap(`loop-${edge}-tap`, () => (isInView ? onPress() : onReveal(offset)));

  function stepOffset(actionName: string): void {
    const { start, end } = viewport.visibleRange;
    const distance = Math.max((end - start) / ACCESSIBILITY_STEP_COUNT, LOOP_STEP);
    setLoopEdge(edge, offset + (actionName === 'increment' ? distance : -distance));
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Loop ${edge}`}
        aria-valuetext={formatInteger(offset)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => stepOffset(nativeEvent.actionName)}
        style={[styles.handle, layOutLoopHandles(viewport, loop)[edge]]}
      >
        <View style={[styles.flag, isInView ? styles[edge] : styles.outOfView]}>
          <AppText
            variant="monoCaption"
            color={isInView ? 'onAccent' : 'accent'}
            allowFontScaling={false}
          >
            {offset < visibleOffset && '‹'}
            {formatInteger(offset)}
            {offset > visibleOffset && '›'}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((palette) => ({
  handle: {
    position: 'absolute',
    width: HANDLE_WIDTH,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  flag: {
    height: 28,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accent,
  },
  start: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  end: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  outOfView: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.accent },
}));
