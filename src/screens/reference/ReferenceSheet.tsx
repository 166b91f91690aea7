import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Sheet } from '../../components/overlays/Sheet';
import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme/tokens';
import { EffectReference } from './EffectReference';
import { ShortcutReference } from './ShortcutReference';

type Topic = 'effects' | 'shortcuts';

const TOPIC_SEGMENTS: readonly Segment<Topic>[] = [
  { value: 'effects', label: 'Effects' },
  { value: 'shortcuts', label: 'Keyboard' },
];

export function ReferenceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [topic, setTopic] = useState<Topic>('effects');
  return (
    <Sheet title="Effects and shortcuts" contentLayout="list" onClose={onClose}>
      <SegmentedControl
        segments={TOPIC_SEGMENTS}
        value={topic}
        onChange={setTopic}
        style={styles.topics}
      />
      <ScrollView key={topic} contentContainerStyle={styles.content}>
        {topic === 'effects' ? <EffectReference /> : <ShortcutReference />}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topics: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
