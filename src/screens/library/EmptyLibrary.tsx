import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { StateMessage } from '../../components/StateMessage';
import { useActions } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { useEditorNavigation } from './useEditorNavigation';

export function EmptyLibrary({ onNew }: { onNew: () => void }): ReactNode {
  const { importPickedFiles, openDemoSong } = useActions('library');
  const showEditorWhen = useEditorNavigation();
  const [isAddingDemoSongs, setIsAddingDemoSongs] = useState(false);

  async function showDemoSong(): Promise<void> {
    setIsAddingDemoSongs(true);
    await showEditorWhen(openDemoSong());
    setIsAddingDemoSongs(false);
  }

  return (
    <StateMessage
      icon="musical-notes-outline"
      title="No modules yet"
      message="Start a new tune, bring in a .mod file you already have, or hear what Rowtone can do."
    >
      <View style={styles.actions}>
        <HorizontalStack>
          <Button label="New" icon="add" variant="primary" onPress={onNew} />
          <Button label="Import" icon="download-outline" onPress={importPickedFiles} />
        </HorizontalStack>
        <Button
          label="Try a demo song"
          icon="play"
          variant="tinted"
          isBusy={isAddingDemoSongs}
          onPress={showDemoSong}
        />
      </View>
    </StateMessage>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.md } });
