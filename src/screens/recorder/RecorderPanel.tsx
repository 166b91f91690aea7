import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HorizontalStack } from '../../components/HorizontalStack';
import { useAppStore, useServices } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { MAX_OCTAVE } from '../../store/editor/EditorState';
import { isRecorderRunning, type RecorderSource } from '../../store/recorder/RecorderState';
import { SPACING } from '../../theme/tokens';
import { OctaveButton } from '../pattern-editor/dock/OctaveButton';
import { usePianoRange } from '../pattern-editor/dock/usePianoRange';
import { OpenSourceCard } from './OpenSourceCard';
import { RecordButton } from './RecordButton';
import { RecorderOptions } from './RecorderOptions';
import { RecorderPiano } from './RecorderPiano';
import { RecordingDisplay } from './RecordingDisplay';
import { ReviewButtons } from './ReviewButtons';
import { useRecorderNotes } from './useRecorderNotes';

type Props = { source: RecorderSource; onChangeSource: () => void; onKeep: () => void };

/** Everything from watching the input level to keeping the recording. */
export function RecorderPanel({ source, onChangeSource, onKeep }: Props): ReactNode {
  const { system } = useServices();
  const { isShort } = useLayout();
  const { octaveCount } = usePianoRange();
  const recording = useAppStore('recorder', (state) => state.recording);
  const isRunning = useAppStore('recorder', isRecorderRunning);
  const noteHandler = useRecorderNotes(recording);
  const hasPiano = recording !== null || ('isInstrument' in source && source.isInstrument);

  useEffect(() => {
    if (isRunning) return system.keepScreenAwake('recorder');
  }, [isRunning, system]);

  const sourceCard = source.kind !== 'microphone' && (
    <OpenSourceCard source={source} onChangeSource={onChangeSource} />
  );
  const display = <RecordingDisplay source={source} />;
  const options = <RecorderOptions recording={recording} />;
  const piano = hasPiano && <RecorderPiano {...noteHandler} />;
  const buttons = (
    <HorizontalStack style={styles.buttons}>
      {hasPiano && octaveCount < MAX_OCTAVE && <OctaveButton shape="pill" />}
      <View style={styles.mainButtons}>
        {recording ? <ReviewButtons onKeep={onKeep} /> : <RecordButton />}
      </View>
    </HorizontalStack>
  );

  if (isShort) {
    return (
      <View style={styles.columns}>
        <Column footer={piano}>{display}</Column>
        <Column footer={buttons}>
          {sourceCard}
          {options}
        </Column>
      </View>
    );
  }
  return (
    <>
      <Column footer={piano}>
        {sourceCard}
        {display}
        {options}
      </Column>
      {buttons}
    </>
  );
}

/** `children` scroll when they overflow; `footer` stays in view. */
function Column({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactNode {
  return (
    <View style={styles.column}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.sm },
  scrollContent: { flexGrow: 1, gap: SPACING.sm },
  buttons: { width: '100%', maxWidth: 480, alignSelf: 'center', alignItems: 'stretch' },
  mainButtons: { flex: 1 },
});
