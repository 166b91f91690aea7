import { areArraysEqual, replaceElement } from '../../core/common/arrays';
import { MAX_CHANNEL_COUNT } from '../../core/playback/SongFlow';
import type { PlaybackState } from './PlaybackState';

type Mutes = PlaybackState['mutedChannels'];

type Dependencies = {
  getChannelCount(): number;
  getMutes(): Mutes;
  setMutes(mutes: Mutes): void;
};

type MuteActions = Pick<PlaybackState, 'toggleMute' | 'toggleSolo' | 'unmuteAllChannels'>;

export const NO_MUTES: Mutes = new Array<boolean>(MAX_CHANNEL_COUNT).fill(false);

export function createMuteActions({
  getChannelCount,
  getMutes,
  setMutes,
}: Dependencies): MuteActions {
  /** `mutes` identifies a solo that is still in force, since each change replaces the array. */
  let latestSolo = { mutes: NO_MUTES, previousMutes: NO_MUTES };

  return {
    toggleMute(channelIndex) {
      setMutes(replaceElement(getMutes(), channelIndex, !getMutes()[channelIndex]));
    },

    toggleSolo(channelIndex) {
      const mutes = NO_MUTES.map((_, index) => index !== channelIndex && index < getChannelCount());
      const isSoloActive = getMutes() === latestSolo.mutes;
      if (areArraysEqual(mutes, getMutes())) {
        setMutes(isSoloActive ? latestSolo.previousMutes : NO_MUTES);
      } else {
        latestSolo = { mutes, previousMutes: isSoloActive ? latestSolo.previousMutes : getMutes() };
        setMutes(mutes);
      }
    },

    unmuteAllChannels: () => setMutes(NO_MUTES),
  };
}
