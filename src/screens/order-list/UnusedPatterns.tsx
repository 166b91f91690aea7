import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { formatCount, formatTwoDigits } from '../../core/common/formatting';
import { findUnusedPatternIndexes } from '../../core/editing/orders';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { CHIP_GAP, PatternChip } from './PatternChip';

type Props = { onOpenPattern: (patternIndex: number) => void; style?: StyleProp<ViewStyle> };

/** The patterns that are in no position. Renders nothing when there are none. */
export function UnusedPatterns({ onOpenPattern, style }: Props): ReactNode {
  const orders = useAppStore('document', ({ module }) => module.orders);
  const patternCount = useAppStore('document', ({ module }) => module.patterns.length);
  const { removeUnusedPatterns } = useActions('editor');
  const unusedIndexes = findUnusedPatternIndexes(orders, patternCount);

  if (unusedIndexes.length === 0) return null;
  return (
    <View style={[styles.section, style]}>
      <AppText role="heading" variant="overline" color="textMuted">
        {formatCount(unusedIndexes.length, 'unused pattern')}
      </AppText>
      <HorizontalStack gap={CHIP_GAP} style={styles.chips}>
        {unusedIndexes.map((patternIndex) => (
          <PatternChip
            key={patternIndex}
            aria-label={`Unused pattern ${formatTwoDigits(patternIndex)}`}
            patternIndex={patternIndex}
            isSelected={false}
            onPress={() => onOpenPattern(patternIndex)}
          />
        ))}
      </HorizontalStack>
      <Button label="Remove unused patterns" onPress={removeUnusedPatterns} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  chips: { flexWrap: 'wrap' },
});
