import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ModuleCover } from '../../components/ModuleCover';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../core/common/formatting';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useAnimationFrames } from '../../hooks/useAnimationFrames';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { useEditorNavigation } from './useEditorNavigation';
import { useIsModulePlaying } from './useIsModulePlaying';

const ELAPSED_TIME_INTERVAL_MS = 250;

/** The mini player. It is shown while a module plays or is paused. */
export function NowPlaying({ placement }: { placement: 'rail' | 'bar' }): ReactNode {
  const moduleId = useAppStore('playback', (playback) => playback.moduleId);
  const entry = useAppStore('library', ({ entries }) => entries.find(({ id }) => id === moduleId));
  const { openModule } = useActions('library');
  const showEditorWhen = useEditorNavigation();
  if (!entry) return null;

  const Player = placement === 'rail' ? RailPlayer : BarPlayer;
  return (
    <Player key={entry.id} entry={entry} onOpen={() => showEditorWhen(openModule(entry.id))} />
  );
}

type PlayerProps = { entry: LibraryEntry; onOpen: () => void };

function RailPlayer({ entry, onOpen }: PlayerProps): ReactNode {
  const { isShort } = useLayout();
  return (
    <View style={styles.rail}>
      {!isShort && (
        <Touchable
          aria-label={`Now playing: ${entry.displayName}`}
          style={styles.railCover}
          onPress={onOpen}
        >
          <ModuleCover cover={entry.summary?.cover} size={64} />
        </Touchable>
      )}
      <PlayerControls moduleId={entry.id} />
    </View>
  );
}

function BarPlayer({ entry, onOpen }: PlayerProps): ReactNode {
  const { getAudiblePosition } = useActions('playback');
  const getElapsedSeconds = (): number => Math.floor(getAudiblePosition()?.elapsedSeconds ?? 0);
  const [elapsedSeconds, setElapsedSeconds] = useState(getElapsedSeconds);
  useAnimationFrames(
    useIsModulePlaying(entry.id),
    () => setElapsedSeconds(getElapsedSeconds()),
    ELAPSED_TIME_INTERVAL_MS,
  );

  const durationSeconds = entry.summary?.durationSeconds ?? 0;
  return (
    <Card>
      <ListRow
        title={entry.displayName}
        subtitle={`${formatDuration(elapsedSeconds)} of ${formatDuration(durationSeconds)}`}
        aria-label={`Now playing: ${entry.displayName}`}
        leading={<ModuleCover cover={entry.summary?.cover} size={44} />}
        controls={<PlayerControls moduleId={entry.id} />}
        onPress={onOpen}
      />
    </Card>
  );
}

function PlayerControls({ moduleId }: { moduleId: string }): ReactNode {
  const isPlaying = useIsModulePlaying(moduleId);
  const { pausePlayback, resumePlayback, stopPlayback } = useActions('playback');
  return (
    <>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause playback' : 'Resume playback'}
        variant="plain"
        onPress={isPlaying ? pausePlayback : resumePlayback}
      />
      <IconButton
        icon="close"
        label="Stop playback"
        variant="plain"
        iconColor="textMuted"
        onPress={stopPlayback}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  railCover: { marginBottom: SPACING.xs },
});
