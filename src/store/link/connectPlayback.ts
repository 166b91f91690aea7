import { getInitialTempo } from '../../core/mod-format/tempo';
import type { OutputChunk } from '../../services/audio/playbackEvents';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { DocumentStore } from '../document/createDocumentStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import type { PlaybackState } from '../playback/PlaybackState';
import type { SettingsStore } from '../settings/createSettingsStore';

export type LinkDependencies = {
  services: Pick<Services, 'audioEngine' | 'linkSession' | 'localNetwork' | 'system'>;
  settings: SettingsStore;
  document: DocumentStore;
  playback: PlaybackStore;
};

/**
 * Runs the Link session until the returned function is called. With peers, the song follows the
 * session. Without peers, the session follows the song, so that a newcomer joins in time with it.
 */
export function connectPlayback(
  { services: { audioEngine, linkSession }, settings, document, playback }: LinkDependencies,
  onSessionBpm: (sessionBpm: number | null) => void,
): Unsubscribe {
  let sessionState = { peerCount: 0, bpm: getSongBpm() };
  let isFollowingSession = false;

  function getSongBpm(): number {
    const position = playback.getState().getAudiblePosition();
    return (position ?? getInitialTempo(document.getState().module)).bpm;
  }

  function updateTempoSource(): void {
    const { status, setTimeline } = playback.getState();
    // A song that loses its peers keeps their tempo until it stops.
    const shouldFollow = sessionState.peerCount > 0 || (isFollowingSession && status === 'playing');
    if (shouldFollow !== isFollowingSession) {
      isFollowingSession = shouldFollow;
      setTimeline(shouldFollow ? linkSession : null);
      alignSessionToSong();
    }
    onSessionBpm(isFollowingSession ? sessionState.bpm : null);
  }

  function alignSessionToSong(): void {
    if (isFollowingSession) return;
    linkSession.setBpm(getSongBpm());
    const timeMs = audioEngine.getTimeMs();
    const beat = playback.getState().getSongBeat(timeMs);
    if (beat !== null) linkSession.alignPhase(beat, timeMs);
  }

  function handleOutput(chunk: OutputChunk): void {
    alignSessionToSong();
    linkSession.sendAudio(chunk);
  }

  function handleLocalTransport(state: PlaybackState, previous: PlaybackState): void {
    const isPlaying = state.status === 'playing';
    if (isPlaying === (previous.status === 'playing')) return;
    // Only a stop that the user or the song asked for is meant for the peers.
    const isLocalStop = state.isInterrupted && sessionState.peerCount > 0;
    if (settings.getState().linkStartStopEnabled && !isLocalStop) {
      linkSession.setPlaying(isPlaying, state.getEditAudibleTimeMs() ?? audioEngine.getTimeMs());
    }
    updateTempoSource();
  }

  function handleRemoteTransport(isPlaying: boolean): void {
    const { status, playSong, resumePlayback, stopPlayback } = playback.getState();
    if (!settings.getState().linkStartStopEnabled || isPlaying === (status === 'playing')) return;
    if (!isPlaying) stopPlayback();
    else if (status === 'paused') resumePlayback();
    else if (document.getState().moduleId !== null) playSong();
  }

  const subscriptions = [
    linkSession.addListener('state', (state) => {
      sessionState = state;
      updateTempoSource();
    }),
    linkSession.addListener('timeline', () => {
      if (isFollowingSession) playback.getState().setTimeline(linkSession);
    }),
    linkSession.addListener('transport', handleRemoteTransport),
    playback.subscribe(handleLocalTransport),
    playback.getState().addPlaybackListener('output', handleOutput),
    document.subscribe(alignSessionToSong),
  ];
  linkSession.start(sessionState.bpm);

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    playback.getState().setTimeline(null);
    linkSession.stop();
  };
}
