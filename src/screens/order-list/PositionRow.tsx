import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Stepper } from '../../components/Stepper';
import { Touchable } from '../../components/Touchable';
import { formatDuration, formatTwoDigits } from '../../core/common/formatting';
import { MAX_PATTERN_COUNT, type Pattern } from '../../core/mod-format/Module';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useElementSize } from '../../hooks/useElementSize';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../theme/createStyleHook';
import { getTint } from '../../theme/palettes';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { DensityBars } from './DensityBars';

export const POSITION_ROW_HEIGHT = 60;

type Props = {
  position: number;
  patternIndex: number;
  pattern: Pattern;
  /** Null for a position that playback never reaches. */
  startSeconds: number | null;
  onOpenMenu: (position: number) => void;
};

export const PositionRow = memo(function PositionRow({
  position,
  patternIndex,
  pattern,
  startSeconds,
  onOpenMenu,
}: Props): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const isCurrent = useAppStore('editor', (editor) => editor.position === position);
  const { selectPosition, setPositionPattern } = useActions('editor');
  const [barsSize, handleBarsLayout] = useElementSize();
  const positionText = formatTwoDigits(position);
  const startText = startSeconds === null ? '–:––' : formatDuration(startSeconds);

  const startTime = (
    <AppText variant="monoCaption" color="textMuted" isCompact>
      {startText}
    </AppText>
  );

  return (
    <View style={styles.background}>
      <View style={[styles.row, isCurrent && styles.current]}>
        <Sortable.Handle>
          <View aria-hidden style={styles.handle}>
            <Icon name="reorder-two-outline" color="textMuted" />
            <View style={isNarrow ? styles.stackedNumber : styles.number}>
              <AppText variant="mono" color={isCurrent ? 'accent' : 'text'} isCompact>
                {positionText}
              </AppText>
              {isNarrow && startTime}
            </View>
          </View>
        </Sortable.Handle>
        <Stepper
          label="Pattern"
          value={patternIndex}
          minimum={0}
          // One past the last pattern, so that the limit is explained and not only disabled.
          maximum={MAX_PATTERN_COUNT}
          formatValue={formatTwoDigits}
          onChange={(index) => setPositionPattern(position, index)}
          style={styles.stepper}
        />
        <Touchable
          aria-label={`Position ${positionText}`}
          aria-selected={isCurrent}
          accessibilityHint={startSeconds === null ? 'Never plays' : `Starts at ${startText}`}
          onPress={() => selectPosition(position)}
          onLongPress={() => onOpenMenu(position)}
          style={styles.summary}
        >
          <View onLayout={handleBarsLayout} style={styles.bars}>
            {barsSize.width > 0 && <DensityBars pattern={pattern} width={barsSize.width} />}
          </View>
          {!isNarrow && <View style={styles.startTime}>{startTime}</View>}
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          label={`Actions for position ${positionText}`}
          variant="plain"
          iconColor="textMuted"
          onPress={() => onOpenMenu(position)}
        />
      </View>
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  // Opaque, so that a dragged row covers the rows beneath it.
  background: { backgroundColor: palette.surface },
  row: {
    height: POSITION_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  current: { backgroundColor: getTint(palette.accent) },
  handle: {
    height: POSITION_ROW_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  // Fits three digits, so that the columns stay aligned from position 100 on.
  number: { width: 30, marginRight: -SPACING.sm },
  stackedNumber: { width: 44, marginRight: -SPACING.md },
  stepper: { width: 140, flexShrink: 1 },
  summary: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
  },
  bars: { flex: 1, overflow: 'hidden' },
  startTime: { width: 44, alignItems: 'flex-end' },
}));
