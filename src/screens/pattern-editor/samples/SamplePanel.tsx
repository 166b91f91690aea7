import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { HorizontalStack, Spacer } from '../../../components/HorizontalStack';
import { IconButton } from '../../../components/IconButton';
import { useActions, useStores } from '../../../hooks/useAppStore';
import { useStackNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/tokens';
import { SampleChoices } from './SampleChoices';

export const SamplePanel = memo(function SamplePanel(): ReactNode {
  const navigation = useStackNavigation();
  const { document, editor } = useStores();
  const { selectSample } = useActions('editor');

  /** Prefers an empty slot, so that a recording replaces a sample only when all are in use. */
  function openRecorder(): void {
    const { samples } = document.getState().module;
    const currentNumber = editor.getState().sampleNumber;
    const candidates = [currentNumber, ...samples.map((_, index) => index + 1)];
    const emptyNumber = candidates.find((number) => samples[number - 1].data.length === 0);
    navigation.navigate('Recorder', { sampleNumber: emptyNumber ?? currentNumber });
  }

  return (
    <Card style={styles.panel}>
      <HorizontalStack style={styles.header}>
        <AppText role="heading" variant="overline" color="textMuted" isCompact>
          Samples
        </AppText>
        <Spacer />
        <IconButton
          icon="mic-outline"
          label="Record a sample"
          variant="plain"
          onPress={openRecorder}
        />
      </HorizontalStack>
      <Divider />
      <ScrollView>
        <SampleChoices onSelect={selectSample} />
      </ScrollView>
    </Card>
  );
});

const styles = StyleSheet.create({
  panel: { width: 212 },
  header: { height: 47, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
