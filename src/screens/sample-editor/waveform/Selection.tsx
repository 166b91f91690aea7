import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { getFullRange, type RangeEdge } from '../../../core/sampling/FrameRange';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { describeSelection } from './describeSelection';
import { getAdjustableProps } from './getAdjustableProps';
import { RangeHighlight } from './RangeHighlight';
import type { Viewport } from './viewport';

export function SelectionHighlight({ viewport }: { viewport: Viewport }): ReactNode {
  const selection = useAppStore('sampleEditor', (state) => state.selection);
  return selection && <RangeHighlight range={selection} viewport={viewport} color="sampleNumber" />;
}

export function SelectionCaption(): ReactNode {
  const styles = useStyles();
  const selection = useAppStore('sampleEditor', (state) => state.selection);
  return (
    <View style={styles.caption}>
      <AppText variant="label" color={selection ? 'sampleNumber' : 'textMuted'} isCompact>
        {describeSelection(selection)}
      </AppText>
    </View>
  );
}

type EdgeProps = { edge: RangeEdge; data: Int8Array; viewport: Viewport };

/** An invisible control for screen readers, which cannot drag on the waveform. */
export function SelectionEdge({ edge, data, viewport }: EdgeProps): ReactNode {
  const styles = useStyles();
  const offset = useAppStore(
    'sampleEditor',
    ({ selection }) => (selection ?? getFullRange(data))[edge],
  );
  const { setSelectionEdge } = useActions('sampleEditor');
  return (
    <View
      aria-label={`Selection ${edge}`}
      {...getAdjustableProps(offset, viewport, (newOffset) => setSelectionEdge(edge, newOffset))}
      style={[styles.edge, styles[edge]]}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  caption: {
    position: 'absolute',
    bottom: SPACING.xs,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surface,
  },
  edge: { position: 'absolute', bottom: 0, width: '50%', height: TOUCH_TARGET_SIZE },
  start: { left: 0 },
  end: { right: 0 },
}));
