import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';

export function ReviewButtons({ onKeep }: { onKeep: () => void }): ReactNode {
  const isConverting = useAppStore('recorder', (state) => state.phase === 'converting');
  const { retakeRecording } = useActions('recorder');
  return (
    <HorizontalStack>
      <Button
        shape="largePill"
        icon="refresh"
        label="Retake"
        onPress={retakeRecording}
        style={styles.button}
      />
      <Button
        shape="largePill"
        variant="primary"
        icon="checkmark"
        label="Keep"
        isBusy={isConverting}
        onPress={onKeep}
        style={styles.button}
      />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: SPACING.sm } });
