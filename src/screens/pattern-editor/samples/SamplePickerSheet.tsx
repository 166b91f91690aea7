import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { SPACING } from '../../../theme/tokens';
import { SampleChoices } from './SampleChoices';

type Props = {
  title: string;
  subtitle: string;
  onSelect: (sampleNumber: number) => void;
  /** Adds a button that records a new sample. */
  onRecord?: () => void;
  onClose: () => void;
};

export function SamplePickerSheet({ onSelect, onRecord, ...sheetProps }: Props): ReactNode {
  function selectSample(sampleNumber: number): void {
    sheetProps.onClose();
    onSelect(sampleNumber);
  }

  function recordSample(): void {
    sheetProps.onClose();
    onRecord?.();
  }

  return (
    <Sheet contentLayout="list" {...sheetProps}>
      <SampleChoices onSelect={selectSample} />
      {onRecord && (
        <Button
          label="Record a sample"
          icon="mic-outline"
          style={styles.recordButton}
          onPress={recordSample}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  recordButton: { marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
});
