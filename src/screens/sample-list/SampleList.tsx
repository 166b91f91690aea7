import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HorizontalStack, Spacer } from '../../components/HorizontalStack';
import { formatFileSize } from '../../core/common/formatting';
import { createRange } from '../../core/common/numbers';
import { type Sample, SAMPLE_SLOT_COUNT } from '../../core/mod-format/Module';
import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { SampleHistoryButtons } from '../sample-editor/SampleHeaderActions';
import { SampleRow } from './SampleRow';

const SAMPLE_NUMBERS = createRange(SAMPLE_SLOT_COUNT).map((index) => index + 1);

type Props = {
  /** The list is shown without the editor, so it has its own Undo, Redo and action buttons. */
  isStandalone: boolean;
  onPressSlot: (sampleNumber: number) => void;
  onOpenActions: (sampleNumber: number) => void;
  style: StyleProp<ViewStyle>;
};

function describeUsage(samples: readonly Sample[]): string {
  const lengths = samples.map(({ data }) => data.length).filter((length) => length > 0);
  const totalSize = lengths.reduce((sum, length) => sum + length, 0);
  return `${lengths.length} of ${samples.length} slots · ${formatFileSize(totalSize)}`;
}

export function SampleList({ isStandalone, onPressSlot, onOpenActions, style }: Props): ReactNode {
  const usageText = useAppStore('document', ({ module }) => describeUsage(module.samples));
  const currentIndex = useAppStore('editor', ({ sampleNumber }) => sampleNumber - 1);
  const list = useRef<FlashListRef<number>>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  // Undo, the keyboard and the pattern editor can select a slot that is scrolled out of view.
  useEffect(() => {
    if (!isLoaded || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (currentIndex >= startIndex && currentIndex <= endIndex) return;
    void list.current.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
  }, [isLoaded, currentIndex]);

  return (
    <Card style={style}>
      <HorizontalStack gap={0} style={styles.header}>
        <AppText role="heading" variant="overline" color="textMuted" isCompact>
          {usageText}
        </AppText>
        <Spacer />
        {isStandalone && <SampleHistoryButtons variant="plain" />}
      </HorizontalStack>
      <Divider />
      <FlashList
        ref={list}
        data={SAMPLE_NUMBERS}
        ItemSeparatorComponent={Divider}
        onLoad={() => setIsLoaded(true)}
        renderItem={({ item, index }) => (
          <SampleRow
            sampleNumber={item}
            isSelected={index === currentIndex}
            hasActionsButton={isStandalone}
            onPress={onPressSlot}
            onOpenActions={onOpenActions}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
});
