import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { formatInteger } from '../../../core/common/formatting';
import type { RangeEdge } from '../../../core/sampling/FrameRange';
import { getLoopRange } from '../../../core/sampling/sampleLoop';
import { useActions, useServices, useStores } from '../../../hooks/useAppStore';
import { getCurrentSample } from '../../../store/sample-editor/SampleEditorContext';
import { createStyleHook } from '../../../theme/createStyleHook';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { useSampleSelector } from '../useCurrentSample';
import { createHorizontalPan, createTap } from './gestures';
import { getAdjustableProps } from './getAdjustableProps';
import { HANDLE_WIDTH, layOutLoopHandles } from './layOutLoopHandles';
import { clampToVisibleRange, convertOffsetToX, convertXToOffset, type Viewport } from './viewport';

type FlagProps = { edge: RangeEdge; viewport: Viewport };

type Props = FlagProps & {
  /** Called for a tap while the loop point is out of view. */
  onReveal: (offset: number) => void;
  /** Called for any other tap. */
  onPress: () => void;
};

/** Only the flag renders during a drag, so the gesture is not attached again on every frame. */
export function LoopHandle({ edge, viewport, onReveal, onPress }: Props): ReactNode {
  const { system } = useServices();
  const stores = useStores();
  const { dragLoopEdge } = useActions('sampleEditor');
  const getOffset = (): number => getLoopRange(getCurrentSample(stores))[edge];
  /** Each drag has its own object, which is also the merge key of its undo step. */
  const drag = useRef({ startX: 0 });

  const pan = createHorizontalPan(`loop-${edge}-pan`)
    .onStart(() => {
      const visibleOffset = clampToVisibleRange(viewport, getOffset());
      drag.current = { startX: convertOffsetToX(viewport, visibleOffset) };
      system.triggerHaptic();
    })
    .onUpdate(({ translationX }) => {
      const offset = convertXToOffset(viewport, drag.current.startX + translationX);
      dragLoopEdge(edge, offset, drag.current);
    });
  const tap = createTap(`loop-${edge}-tap`, () => {
    const offset = getOffset();
    if (clampToVisibleRange(viewport, offset) === offset) onPress();
    else onReveal(offset);
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <LoopFlag edge={edge} viewport={viewport} />
    </GestureDetector>
  );
}

function LoopFlag({ edge, viewport }: FlagProps): ReactNode {
  const styles = useStyles();
  const { setLoopEdge } = useActions('sampleEditor');
  const { offset, left, top } = useSampleSelector((sample) => {
    const loop = getLoopRange(sample);
    return { offset: loop[edge], ...layOutLoopHandles(viewport, loop)[edge] };
  });
  const visibleOffset = clampToVisibleRange(viewport, offset);
  const isInView = visibleOffset === offset;

  return (
    <View
      collapsable={false}
      aria-label={`Loop ${edge}`}
      {...getAdjustableProps(offset, viewport, (newOffset) => setLoopEdge(edge, newOffset))}
      style={[styles.handle, { left, top }]}
    >
      <View style={[styles.flag, isInView ? styles[edge] : styles.outOfView]}>
        <AppText variant="monoCaption" color={isInView ? 'onAccent' : 'accent'} isCompact>
          {offset < visibleOffset && '‹'}
          {formatInteger(offset)}
          {offset > visibleOffset && '›'}
        </AppText>
      </View>
    </View>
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
