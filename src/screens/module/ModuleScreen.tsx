import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { useAnimationFrames } from '../../hooks/useAnimationFrames';
import { useActions } from '../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../hooks/useIsDocumentPlaying';
import { useLayout } from '../../hooks/useLayout';
import type { ModuleTab } from '../../store/keyboard/KeyCommand';
import { useModuleInput } from '../keyboard/useModuleInput';
import { OrderTab } from '../order-list/OrderTab';
import { PatternTab } from '../pattern-editor/PatternTab';
import { SamplesTab } from '../sample-list/SamplesTab';
import { ModuleActions } from './ModuleActions';
import { ModuleHeader } from './ModuleHeader';
import { TransportBar } from './TransportBar';
import { TransportButtons } from './TransportButtons';
import { useEditorDensity } from './useEditorDensity';

const TAB_SEGMENTS: readonly Segment<ModuleTab>[] = [
  { value: 'pattern', label: 'Pattern' },
  { value: 'order', label: 'Order' },
  { value: 'samples', label: 'Samples' },
];

export function ModuleScreen(): ReactNode {
  const { isNarrow, isShort } = useLayout();
  const density = useEditorDensity();
  const [tab, setTab] = useState<ModuleTab>('pattern');
  const { followPlayback } = useActions('editor');
  const { saveNow } = useActions('autosave');

  useModuleInput({ visibleTab: tab });
  useAnimationFrames(useIsDocumentPlaying(), followPlayback);
  useEffect(() => () => void saveNow(), [saveNow]);

  const tabs = <SegmentedControl segments={TAB_SEGMENTS} value={tab} onChange={setTab} />;
  const isTransportInHeader = density === 'full' || isShort;
  const transportRow = isTransportInHeader ? null : <TransportBar />;

  return (
    <StackScreen>
      <ModuleHeader>
        {!isNarrow && tabs}
        {density === 'full' && <TransportBar />}
        {isShort && <TransportButtons />}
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

const styles = StyleSheet.create({ content: { flex: 1 } });
