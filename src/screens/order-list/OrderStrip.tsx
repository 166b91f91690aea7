import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HorizontalStack } from '../../components/HorizontalStack';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { formatTwoDigits } from '../../core/common/formatting';
import { clampNumber } from '../../core/common/numbers';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useElementSize } from '../../hooks/useElementSize';
import { useLayout } from '../../hooks/useLayout';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { ReadoutValue } from '../module/ReadoutValue';
import { CHIP_GAP, PatternChip } from './PatternChip';
import { PositionSheet } from './PositionSheet';
import { usePositionActions } from './usePositionActions';

const CHIP_PITCH = TOUCH_TARGET_SIZE + CHIP_GAP;

/** The order list in one row. A second tap on the current position, or a long press, opens its menu. */
export function OrderStrip(): ReactNode {
  const orders = useAppStore('document', ({ module }) => module.orders);
  const currentPosition = useAppStore('editor', (editor) => editor.position);
  const visiblePatternIndex = useAppStore('editor', (editor) => editor.patternIndex);
  const { selectPosition } = useActions('editor');
  const [menuPosition, setMenuPosition] = useState<number | null>(null);
  const [insertPosition, setInsertPosition] = useState<number | null>(null);
  const [{ width: listWidth }, handleListLayout] = useElementSize();
  const listRef = useRef<FlatList<number>>(null);
  const isPatternUnused = orders[currentPosition] !== visiblePatternIndex;
  const contentWidth = orders.length * CHIP_PITCH - CHIP_GAP;

  useEffect(() => {
    const centeredOffset = (currentPosition + 0.5) * CHIP_PITCH - listWidth / 2;
    const offset = clampNumber(centeredOffset, 0, Math.max(contentWidth - listWidth, 0));
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [currentPosition, contentWidth, listWidth]);

  function renderChip({
    item: patternIndex,
    index: position,
  }: ListRenderItemInfo<number>): ReactElement {
    const isSelected = position === currentPosition && !isPatternUnused;
    return (
      <PatternChip
        aria-label={`Position ${formatTwoDigits(position)}, pattern ${formatTwoDigits(patternIndex)}`}
        accessibilityHint={isSelected ? 'Opens the actions for this position' : undefined}
        patternIndex={patternIndex}
        isSelected={isSelected}
        onPress={() => (isSelected ? setMenuPosition(position) : selectPosition(position))}
        onLongPress={() => setMenuPosition(position)}
        style={styles.chip}
      />
    );
  }

  return (
    <HorizontalStack gap={0} style={styles.strip}>
      <StripLabel
        isPatternUnused={isPatternUnused}
        value={isPatternUnused ? visiblePatternIndex : currentPosition}
      />
      <View onLayout={handleListLayout} style={[styles.list, { width: contentWidth }]}>
        <FlatList
          ref={listRef}
          horizontal
          data={orders}
          renderItem={renderChip}
          keyExtractor={(_, position) => String(position)}
          getItemLayout={(_, index) => ({ index, length: CHIP_PITCH, offset: index * CHIP_PITCH })}
          initialNumToRender={20}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
        />
      </View>
      <IconButton
        icon="add"
        label="Insert position"
        shape="tool"
        onPress={() => setInsertPosition(currentPosition)}
      />
      {menuPosition !== null && (
        <PositionSheet position={menuPosition} onClose={() => setMenuPosition(null)} />
      )}
      {insertPosition !== null && (
        <InsertSheet position={insertPosition} onClose={() => setInsertPosition(null)} />
      )}
    </HorizontalStack>
  );
}

/** `value` is the position or, for a pattern in no position, the pattern index. */
function StripLabel({
  isPatternUnused,
  value,
}: {
  isPatternUnused: boolean;
  value: number;
}): ReactNode {
  const { isPhoneSized } = useLayout();
  const valueText = formatTwoDigits(value);
  return (
    <View style={styles.label}>
      {isPhoneSized ? (
        <ReadoutValue
          label={isPatternUnused ? 'Unused' : 'Pos'}
          value={valueText}
          color={isPatternUnused ? 'warning' : 'text'}
        />
      ) : (
        <AppText
          variant="overline"
          color={isPatternUnused ? 'warning' : 'textMuted'}
          isCompact
          style={styles.labelText}
        >
          {isPatternUnused ? 'Unused pattern' : 'Position'} {valueText}
        </AppText>
      )}
    </View>
  );
}

function InsertSheet({ position, onClose }: { position: number; onClose: () => void }): ReactNode {
  const { insertActions } = usePositionActions(position);
  return (
    <ActionSheet
      title="Insert position"
      subtitle={`After position ${formatTwoDigits(position)}`}
      actions={insertActions}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: TOUCH_TARGET_SIZE },
  label: { paddingHorizontal: SPACING.sm },
  // The digits are proportional, and the chips must not shift with each position.
  labelText: { minWidth: 84 },
  list: { flexShrink: 1, marginRight: CHIP_GAP },
  chip: { marginRight: CHIP_GAP },
});
