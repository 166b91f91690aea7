import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useActions } from '../../hooks/useAppStore';
import { useIsModulePlaying } from '../../hooks/useIsModulePlaying';

export function PlayButton({ entry }: { entry: LibraryEntry }): ReactNode {
  const isPlaying = useIsModulePlaying(entry.id);
  const { togglePlayback } = useActions('library');
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={`${isPlaying ? 'Pause' : 'Play'} ${entry.displayName}`}
      variant={isPlaying ? 'tinted' : 'plain'}
      onPress={() => void togglePlayback(entry.id)}
    />
  );
}
