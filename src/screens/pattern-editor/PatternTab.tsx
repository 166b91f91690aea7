import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HorizontalStack, Spacer } from '../../components/HorizontalStack';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../hooks/useIsDocumentPlaying';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { HistoryButtons } from '../module/HistoryButtons';
import { TransportStatus } from '../module/TransportBar';
import { useModuleLayout } from '../module/useModuleLayout';
import { OrderStrip } from '../order-list/OrderStrip';
import { InputDock } from './dock/InputDock';
import { FollowButton, ResumeFollowButton } from './FollowButton';
import { PatternGrid } from './grid/PatternGrid';
import { SamplePanel } from './samples/SamplePanel';
import { CursorMotionContext } from './useCursorCell';

const SIDE_DOCK_WIDTH = 344;

export function PatternTab({ transportRow }: { transportRow: ReactNode }): ReactNode {
  const { hasSideDock } = useModuleLayout();
  const isPlaying = useIsDocumentPlaying();
  const isFollowing = useAppStore('editor', (editor) => editor.isFollowing);
  const [isScrolling, setIsScrolling] = useState(false);
  const grid = <PatternGrid onScrollingChange={setIsScrolling} />;

  return (
    <CursorMotionContext value={isScrolling || (isPlaying && isFollowing)}>
      {hasSideDock ? (
        <SideBySideLayout grid={grid} />
      ) : (
        <StackedLayout grid={grid} transportRow={transportRow} />
      )}
    </CursorMotionContext>
  );
}

function StackedLayout({
  grid,
  transportRow,
}: {
  grid: ReactNode;
  transportRow: ReactNode;
}): ReactNode {
  const { isWide, isNarrow } = useLayout();
  const { hasOrderStrip } = useModuleLayout();
  return (
    <View style={styles.column}>
      {hasOrderStrip && (
        <HorizontalStack gap={6}>
          <OrderStrip />
          <FollowButton />
          {!isNarrow && <HistoryButtons />}
        </HorizontalStack>
      )}
      <View style={styles.row}>
        {grid}
        {isWide && <SamplePanel />}
        {!hasOrderStrip && <ResumeFollowButton />}
      </View>
      {transportRow}
      <InputDock />
    </View>
  );
}

function SideBySideLayout({ grid }: { grid: ReactNode }): ReactNode {
  const { hasOrderStrip } = useModuleLayout();
  const isDockCollapsed = useAppStore('settings', (settings) => settings.isDockCollapsed);
  const hasSelection = useAppStore('editor', (editor) => editor.selection !== null);
  return (
    <View style={styles.row}>
      {grid}
      {isDockCollapsed && !hasSelection ? (
        <ResumeFollowButton />
      ) : (
        <View style={styles.sideDock}>
          {hasOrderStrip && (
            <HorizontalStack>
              <OrderStrip />
            </HorizontalStack>
          )}
          <HorizontalStack gap={6}>
            <FollowButton />
            <HistoryButtons />
            <Spacer />
            <TransportStatus />
          </HorizontalStack>
          <InputDock />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.sm },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  sideDock: { width: SIDE_DOCK_WIDTH, gap: 6 },
});
