import type { AudioInputListener, CloseInput } from '../../services/audio/AudioInput';
import type { Connectivity, LinkAudioChannel } from '../../services/link/LinkSession';

/** `starting` waits for the local-network permission, which `denied` lacks. */
export type LinkStatus = 'unsupported' | 'off' | 'starting' | 'denied' | 'on';

export type LinkState = {
  status: LinkStatus;
  connectivity: Connectivity;
  peerCount: number;
  /** The session's tempo, with up to two decimals, while it replaces the module's; else null. */
  sessionBpm: number | null;
  /** The peers' channels; empty unless Link and Link audio are on. */
  audioChannels: readonly LinkAudioChannel[];

  /** Sets every peer's tempo, clamped to 20..999. Does nothing while `sessionBpm` is null. */
  setSessionBpm(bpm: number): void;
  /** The input is lost when the channel leaves `audioChannels`. Throws for an unlisted channel. */
  openChannel(channelId: string, listener: AudioInputListener): CloseInput;
};
