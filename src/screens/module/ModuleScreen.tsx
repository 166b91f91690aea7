import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { useAnimationFrames } from '../../hooks/useAnimationFrames';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../hooks/useIsDocumentPlaying';
import { useLayout } from '../../hooks/useLayout';
import type { ModuleTab } from '../../store/keyboard/KeyCommand';
import { SPACING } from '../../theme/tokens';
import { useModuleInput } from '../keyboard/useModuleInput';
import { OrderTab } from '../order-list/OrderTab';
import { PatternTab } from '../pattern-editor/PatternTab';
import { SamplesTab } from '../sample-list/SamplesTab';
import { ModuleActions } from './ModuleActions';
import { ModuleHeader } from './ModuleHeader';
import { TransportBar } from './TransportBar';
import { TransportButtons } from './TransportButtons';
import { useModuleLayout } from './useModuleLayout';

const TAB_SEGMENTS: readonly Segment<ModuleTab>[] = [
  { value: 'pattern', label: 'Pattern' },
  { value: 'order', label: 'Order' },
  { value: 'samples', label: 'Samples' },
];

/** Remounts for each document, so that an open sheet never acts on another module. */
export function ModuleScreen(): ReactNode {
  return <ModuleEditor key={useAppStore('document', (document) => document.openCount)} />;
}

function ModuleEditor(): ReactNode {
  const { isNarrow } = useLayout();
  const { isTransportInHeader } = useModuleLayout();
  const [tab, setTab] = useState<ModuleTab>('pattern');
  const { followPlayback } = useActions('editor');
  const { saveNow } = useActions('autosave');

  useModuleInput({ visibleTab: tab });
  useAnimationFrames(useIsDocumentPlaying(), followPlayback);
  useEffect(() => () => void saveNow(), [saveNow]);

  const tabs = <SegmentedControl segments={TAB_SEGMENTS} value={tab} onChange={setTab} />;
  const transportRow = isTransportInHeader ? null : <TransportBar />;

  return (
    <StackScreen>
      <ModuleHeader>
        {!isNarrow && tabs}
        {isTransportInHeader && <HeaderTransport />}
        <ModuleActions tab={tab} />
      </ModuleHeader>
      {isNarrow && tabs}
      <View style={styles.content}>
        {tab === 'pattern' && <PatternTab transportRow={transportRow} />}
        {tab === 'order' && <OrderTab onEditPattern={() => setTab('pattern')} />}
        {tab === 'samples' && <SamplesTab />}
      </View>
      {tab !== 'pattern' && transportRow}
    </StackScreen>
  );
}

/** A side dock holds the tempo and the Link indicator itself. */
function HeaderTransport(): ReactNode {
  const { hasSideDock } = useModuleLayout();
  return (
    <>
      <View style={hasSideDock ? styles.fixedMargin : styles.flexibleMargin} />
      {hasSideDock ? <TransportButtons /> : <TransportBar />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  fixedMargin: { width: SPACING.sm },
  // Shares the header's free width with the title, whose flex is 1.
  flexibleMargin: { flex: 0.3 },
});
