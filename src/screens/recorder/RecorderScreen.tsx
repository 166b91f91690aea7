import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { StackScreenProps } from '../../navigation/routes';
import { describeDestination } from '../../store/recorder/recorderMessages';
import {
  getBlockingFailure,
  MICROPHONE_SOURCE,
  type RecorderSource,
} from '../../store/recorder/RecorderState';
import { InputFailureMessage } from './InputFailureMessage';
import { RecorderPanel } from './RecorderPanel';
import { SourceList } from './SourceList';
import { useDiscardConfirmation } from './useDiscardConfirmation';

const INPUT_TABS = [
  { value: 'microphone', label: 'Microphone' },
  { value: 'otherApp', label: 'Other app' },
] as const;

type InputTab = (typeof INPUT_TABS)[number]['value'];

export function RecorderScreen({ route, navigation }: StackScreenProps<'Recorder'>): ReactNode {
  const { sampleNumber } = route.params;
  const { isNarrow } = useLayout();
  const slotSample = useAppStore('document', (state) => state.module.samples[sampleNumber - 1]);
  const source = useAppStore('recorder', (state) => state.source);
  const failure = useAppStore('recorder', getBlockingFailure);
  const { openRecorder, closeRecorder, selectSource, keepRecording } = useActions('recorder');
  const { selectSample } = useActions('editor');
  const { pasteFromAudioClipboard } = useActions('sampleEditor');
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();
  const selectedTab: InputTab = source === MICROPHONE_SOURCE ? 'microphone' : 'otherApp';

  useEffect(() => {
    openRecorder();
    return closeRecorder;
  }, [openRecorder, closeRecorder]);

  function changeSource(nextSource: RecorderSource | null): void {
    confirmDiscard(() => selectSource(nextSource));
  }

  function selectTab(tab: InputTab): void {
    if (tab !== selectedTab) changeSource(tab === 'microphone' ? MICROPHONE_SOURCE : null);
  }

  function keepAndLeave(): void {
    keepRecording(sampleNumber);
    navigation.goBack();
  }

  function pasteAndLeave(): void {
    selectSample(sampleNumber);
    void pasteFromAudioClipboard();
    navigation.goBack();
  }

  function renderContent(): ReactNode {
    if (!source) return <SourceList onPaste={pasteAndLeave} />;
    if (failure) return <InputFailureMessage failure={failure} source={source} />;
    return (
      <RecorderPanel
        source={source}
        onChangeSource={() => changeSource(null)}
        onKeep={keepAndLeave}
      />
    );
  }

  const inputTabs = (
    <SegmentedControl
      segments={INPUT_TABS}
      value={selectedTab}
      onChange={selectTab}
      style={!isNarrow && styles.tabsInHeader}
    />
  );
  return (
    <StackScreen>
      <BackHeader title="Recorder" subtitle={describeDestination(sampleNumber, slotSample)}>
        {!isNarrow && inputTabs}
      </BackHeader>
      {isNarrow && inputTabs}
      {renderContent()}
      {discardDialog}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ tabsInHeader: { width: 320 } });
