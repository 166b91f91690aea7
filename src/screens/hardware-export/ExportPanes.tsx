import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { GuideCard } from './GuideCard';
import { OptionsCard } from './OptionsCard';
import { OscillatorCard } from './OscillatorCard';
import { SourceCard } from './SourceCard';
import { TransferCard } from './TransferCard';

/** Loads the module of `entry` while the screen is focused, and arranges the cards. */
export function ExportPanes({ entry }: { entry: LibraryEntry }): ReactNode {
  const { isWide, isNarrow, isShort, isSmallPhone } = useLayout();
  const target = useAppStore('hardware', (state) => state.target);
  const hasModule = useAppStore('hardware', (state) => state.module !== null);
  const { loadModule, leaveScreen } = useActions('hardware');

  useFocusEffect(
    useCallback(() => {
      void loadModule(entry.id);
      return leaveScreen;
    }, [entry.id, loadModule, leaveScreen]),
  );

  const ExportCard = target === 'synth' ? OscillatorCard : TransferCard;
  const exportCard = <ExportCard moduleName={entry.displayName} />;
  const sourceCard = <SourceCard key={`${target} ${entry.id}`} entry={entry} />;

  if (isNarrow) {
    return (
      <>
        <ScrollingPane key={target}>
          {hasModule && !isSmallPhone && <GuideCard />}
          {sourceCard}
          {hasModule && isSmallPhone && <GuideCard />}
        </ScrollingPane>
        {hasModule && <View style={styles.bottomPane}>{exportCard}</View>}
      </>
    );
  }
  if (isShort) {
    return (
      <View style={[styles.row, styles.fill]}>
        <ScrollingPane key={target}>{sourceCard}</ScrollingPane>
        {hasModule && (
          <ScrollingPane>
            {exportCard}
            <GuideCard />
          </ScrollingPane>
        )}
      </View>
    );
  }
  if (isWide) {
    return (
      <View style={[styles.row, styles.fill]}>
        {sourceCard}
        <View style={styles.sidePane}>
          <ScrollView
            style={styles.setupPane}
            contentContainerStyle={styles.paneContent}
            alwaysBounceVertical={false}
          >
            <GuideCard />
            <OptionsCard />
          </ScrollView>
          {exportCard}
        </View>
      </View>
    );
  }
  return (
    <>
      <GuideCard />
      {sourceCard}
      <View style={styles.row}>
        <View style={styles.fill}>
          <OptionsCard />
        </View>
        <View style={styles.fill}>{exportCard}</View>
      </View>
    </>
  );
}

function ScrollingPane({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      style={styles.pane}
      contentContainerStyle={styles.paneContent}
      alwaysBounceVertical={false}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.md },
  sidePane: { width: 380, gap: SPACING.md },
  bottomPane: { maxHeight: '50%' },
  setupPane: { flexGrow: 0, borderRadius: RADIUS.card },
  pane: { flex: 1, borderRadius: RADIUS.card },
  paneContent: { flexGrow: 1, gap: SPACING.md },
});
