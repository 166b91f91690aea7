import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ModuleCover } from '../../components/ModuleCover';
import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../core/common/formatting';
import type { ModuleSummary } from '../../core/library/LibraryEntry';
import { useAnimationFrames } from '../../hooks/useAnimationFrames';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useIsModulePlaying } from '../../hooks/useIsModulePlaying';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { useEditorNavigation } from './useEditorNavigation';

const ELAPSED_TIME_INTERVAL_MS = 250;

/** The mini player. It is shown while a module plays or is paused. */
export function NowPlaying({ placement }: { placement: 'rail' | 'bar' }): ReactNode {
  const moduleId = useAppStore('playback', (playback) => playback.moduleId);
  const entry = useAppStore('library', ({ entries }) => entries.find(({ id }) => id === moduleId));
  const { openModule } = useActions('library');
  const showEditorWhen = useEditorNavigation();
  if (!moduleId) return null;

  // A cloud module can leave the Library while it plays, and must still be stoppable.
  const Player = placement === 'rail' ? RailPlayer : BarPlayer;
  return (
    <Player
      key={moduleId}
      moduleId={moduleId}
      name={entry?.displayName ?? 'Cloud module'}
      summary={entry?.summary ?? null}
      onOpen={() => showEditorWhen(openModule(moduleId))}
    />
  );
}

type PlayerProps = {
  moduleId: string;
  name: string;
  summary: ModuleSummary | null;
  onOpen: () => void;
};

function RailPlayer({ moduleId, name, summary, onOpen }: PlayerProps): ReactNode {
  const { isShort } = useLayout();
  return (
    <View style={styles.rail}>
      {!isShort && (
        <Touchable aria-label={`Now playing: ${name}`} style={styles.railCover} onPress={onOpen}>
          <ModuleCover cover={summary?.cover} size={64} />
        </Touchable>
      )}
      <PlayerControls moduleId={moduleId} />
    </View>
  );
}

function BarPlayer({ moduleId, name, summary, onOpen }: PlayerProps): ReactNode {
  const { getAudiblePosition } = useActions('playback');
  const getElapsedSeconds = (): number => Math.floor(getAudiblePosition()?.elapsedSeconds ?? 0);
  const [elapsedSeconds, setElapsedSeconds] = useState(getElapsedSeconds);
  useAnimationFrames(
    useIsModulePlaying(moduleId),
    () => setElapsedSeconds(getElapsedSeconds()),
    ELAPSED_TIME_INTERVAL_MS,
  );

  const durationSeconds = summary?.durationSeconds ?? 0;
  return (
    <Card>
      <ListRow
        title={name}
        subtitle={`${formatDuration(elapsedSeconds)} of ${formatDuration(durationSeconds)}`}
        aria-label={`Now playing: ${name}`}
        leading={<ModuleCover cover={summary?.cover} size={44} />}
        controls={<PlayerControls moduleId={moduleId} />}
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
