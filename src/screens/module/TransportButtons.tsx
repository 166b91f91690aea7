import type { ReactNode } from 'react';

import { HorizontalStack } from '../../components/HorizontalStack';
import { IconButton } from '../../components/IconButton';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../hooks/useIsDocumentPlaying';

export function TransportButtons(): ReactNode {
  const { system } = useServices();
  const mode = useAppStore('playback', (playback) => playback.mode);
  const playingMode = useIsDocumentPlaying() ? mode : null;
  const isRecording = useAppStore('editor', (editor) => editor.isRecording);
  const { playSong, playPattern, setRecording } = useActions('editor');
  const { stopPlayback } = useActions('playback');

  function toggleRecording(): void {
    system.triggerHaptic();
    setRecording(!isRecording);
  }

  return (
    <HorizontalStack gap={6}>
      <IconButton
        icon="play"
        label="Play song"
        aria-selected={playingMode === 'song'}
        variant={playingMode === 'song' ? 'primary' : 'secondary'}
        onPress={playSong}
      />
      <IconButton
        icon="repeat"
        label="Play pattern"
        aria-selected={playingMode === 'pattern'}
        variant={playingMode === 'pattern' ? 'primary' : 'secondary'}
        onPress={playPattern}
      />
      <IconButton icon="stop" label="Stop" onPress={stopPlayback} />
      <IconButton
        icon="ellipse"
        label="Record"
        role="switch"
        aria-checked={isRecording}
        variant={isRecording ? 'danger' : 'destructive'}
        onPress={toggleRecording}
      />
    </HorizontalStack>
  );
}
