import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useActions } from '../../hooks/useAppStore';
import { usePalette } from '../../theme/ThemeProvider';

export function RecoveryScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const palette = usePalette();
  const { saveNow } = useActions('autosave');
  const { stopPlayback } = useActions('playback');

  useEffect(() => {
    stopPlayback();
    void saveNow();
  }, [saveNow, stopPlayback]);

  return (
    <View style={{ flex: 1, backgroundColor: palette.background }}>
      <StateMessage
        icon="bandage-outline"
        iconColor="warning"
        title="Something went wrong"
        message="This screen could not be shown, but none of your edits are lost."
      >
        <Button
          label="Back to Library"
          icon="library-outline"
          variant="primary"
          onPress={onContinue}
        />
      </StateMessage>
    </View>
  );
}
