import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { describeInstrument } from '../../store/recorder/recorderMessages';
import { getRecordingSample, type Recording } from '../../store/recorder/RecorderState';
import { SPACING } from '../../theme/tokens';
import { InputMeter } from './InputMeter';
import { ListenRow } from './ListenRow';

/** The two cards below the waveform, which change once there is a recording to review. */
export function RecorderOptions({ recording }: { recording: Recording | null }): ReactNode {
  const { isShort, isPhoneSized } = useLayout();
  const isRow = !isPhoneSized;
  const cardStyle = [styles.card, isRow && styles.cardInRow];
  return (
    <View style={[styles.options, isRow && styles.row, isShort && styles.fullHeight]}>
      <Card style={cardStyle}>
        {recording ? <ListenRow sample={getRecordingSample(recording)} /> : <InputMeter />}
      </Card>
      <Card style={cardStyle}>
        {recording ? <MakeInstrumentRow recording={recording} /> : <StartOnSoundRow />}
      </Card>
    </View>
  );
}

function StartOnSoundRow(): ReactNode {
  const startsOnSound = useAppStore('recorder', (state) => state.startsOnSound);
  const { setStartsOnSound } = useActions('recorder');
  return (
    <SwitchRow
      icon="flash-outline"
      title="Start on sound"
      subtitle="Skips the silence at the start"
      isOn={startsOnSound}
      onChange={setStartsOnSound}
    />
  );
}

function MakeInstrumentRow({ recording }: { recording: Recording }): ReactNode {
  const isConverting = useAppStore('recorder', (state) => state.phase === 'converting');
  const { setInstrumentEnabled } = useActions('recorder');
  return (
    <SwitchRow
      icon="sparkles-outline"
      title="Make instrument"
      subtitle={describeInstrument(recording)}
      isOn={isConverting || recording.instrument !== null}
      onChange={setInstrumentEnabled}
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  fullHeight: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'center' },
  cardInRow: { flexBasis: 0 },
});
