import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HorizontalStack } from '../../components/HorizontalStack';
import { formatDuration } from '../../core/common/formatting';
import { MAX_SONG_LENGTH } from '../../core/mod-format/Module';
import { getSongTiming } from '../../core/playback/songTiming';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { HistoryButtons } from '../module/HistoryButtons';
import { PositionList } from './PositionList';
import { PositionPanel } from './PositionPanel';
import { PositionSheet } from './PositionSheet';
import { UnusedPatterns } from './UnusedPatterns';
import { UnusedPatternSheet } from './UnusedPatternSheet';

export function OrderTab({ onEditPattern }: { onEditPattern: () => void }): ReactNode {
  const { isWide } = useLayout();
  const { selectPosition } = useActions('editor');
  const [menuPosition, setMenuPosition] = useState<number | null>(null);
  const [menuPatternIndex, setMenuPatternIndex] = useState<number | null>(null);

  function editPosition(position: number): void {
    selectPosition(position);
    onEditPattern();
  }

  return (
    <View style={styles.panes}>
      <Card style={styles.fill}>
        <SongHeader />
        <Divider />
        <PositionList onOpenMenu={setMenuPosition}>
          {!isWide && <UnusedPatterns onOpenPattern={setMenuPatternIndex} style={styles.footer} />}
        </PositionList>
      </Card>
      {isWide && (
        <PositionPanel onEditPosition={editPosition}>
          <UnusedPatterns onOpenPattern={setMenuPatternIndex} />
        </PositionPanel>
      )}
      {menuPosition !== null && (
        <PositionSheet
          position={menuPosition}
          onEditPosition={editPosition}
          onClose={() => setMenuPosition(null)}
        />
      )}
      {menuPatternIndex !== null && (
        <UnusedPatternSheet
          patternIndex={menuPatternIndex}
          onEditPattern={onEditPattern}
          onClose={() => setMenuPatternIndex(null)}
        />
      )}
    </View>
  );
}

function SongHeader(): ReactNode {
  const { isNarrow } = useLayout();
  const module = useAppStore('document', (document) => document.module);
  const { insertNewPattern } = useActions('editor');
  const songLength = module.orders.length;
  const duration = formatDuration(getSongTiming(module).durationSeconds);
  return (
    <HorizontalStack gap={6} style={styles.header}>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.fill}>
        {isNarrow ? 'Length' : 'Song length'} {songLength} of {MAX_SONG_LENGTH} · {duration}
      </AppText>
      {!isNarrow && <HistoryButtons />}
      <Button
        label="Add position"
        icon="add"
        shape="tool"
        onPress={() => insertNewPattern(songLength - 1)}
      />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 },
  header: { padding: SPACING.sm, paddingLeft: SPACING.lg },
  footer: { padding: SPACING.lg },
});
