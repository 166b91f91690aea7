import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { ThemedSlider } from '../../components/SliderField';
import { Stepper } from '../../components/Stepper';
import { clampNumber } from '../../core/common/numbers';
import { addTap, getTappedBpm } from '../../core/editing/tapTempo';
import { MAX_LINK_BPM, MIN_LINK_BPM } from '../../core/link/timeline';
import {
  getInitialTempo,
  MAX_BPM,
  MAX_SPEED,
  MIN_BPM,
  MIN_SPEED,
} from '../../core/mod-format/tempo';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';

/** All changes made while this is mounted are one undo step. */
export function TempoControls(): ReactNode {
  const { audioEngine } = useServices();
  const tempo = getInitialTempo(useAppStore('document', (document) => document.module));
  const sessionBpm = useAppStore('link', (link) => link.sessionBpm);
  const { setSessionBpm } = useActions('link');
  const { setTempo } = useActions('editor');
  const [mergeKey] = useState(() => Symbol('tempo'));
  const tapTimesMs = useRef<number[]>([]);
  const isLinked = sessionBpm !== null;
  const bpm = isLinked ? Math.round(sessionBpm) : tempo.bpm;

  function changeBpm(newBpm: number): void {
    if (isLinked) setSessionBpm(newBpm);
    else setTempo({ bpm: newBpm }, mergeKey);
  }

  function handleTap(): void {
    tapTimesMs.current = addTap(tapTimesMs.current, audioEngine.getTimeMs());
    const tappedBpm = getTappedBpm(tapTimesMs.current);
    if (tappedBpm !== null) changeBpm(tappedBpm);
  }

  return (
    <View style={styles.controls}>
      <HorizontalStack>
        <Stepper
          label="BPM"
          value={bpm}
          minimum={isLinked ? MIN_LINK_BPM : MIN_BPM}
          maximum={isLinked ? MAX_LINK_BPM : MAX_BPM}
          onChange={changeBpm}
          style={styles.fill}
        />
        <Stepper
          label="Speed"
          value={tempo.speed}
          minimum={MIN_SPEED}
          maximum={MAX_SPEED}
          onChange={(speed) => setTempo({ speed }, mergeKey)}
          style={styles.fill}
        />
      </HorizontalStack>
      <HorizontalStack gap={SPACING.md}>
        <ThemedSlider
          label="BPM"
          value={clampNumber(bpm, MIN_BPM, MAX_BPM)}
          minimum={MIN_BPM}
          maximum={MAX_BPM}
          onChange={changeBpm}
          style={styles.fill}
        />
        <Button
          label="Tap tempo"
          icon="hand-left-outline"
          shape="tool"
          variant="tinted"
          onPress={handleTap}
        />
      </HorizontalStack>
      <AppText variant="caption" color={isLinked ? 'accent' : 'textMuted'}>
        {isLinked
          ? `The BPM is shared with Link peers. The module keeps its own ${tempo.bpm} BPM.`
          : 'Speed is the number of ticks in a row. At speed 6, four rows make a beat.'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  fill: { flex: 1 },
});
