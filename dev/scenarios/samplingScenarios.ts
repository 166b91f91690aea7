import { encodeLatin1 } from '../../src/core/common/latin1';
import { renderSong } from '../../src/core/playback/renderSong';
import { createCopperBars } from '../../src/core/presets/copperBars';
import { encodeWav } from '../../src/core/sampling/audio-files/encodeWav';
import type { Scenarios } from './Scenario';

export const SAMPLING_SCENARIOS: Scenarios = {
  /** Ten seconds of music, which is more than a slot holds. */
  'clipboard-audio': ({ audioShare }) => {
    const options = { sampleRate: 44_100, soundModel: 'a1200', maxDurationSeconds: 10 } as const;
    const bytes = encodeWav(renderSong(createCopperBars(), options));
    audioShare.clipboardAudio = { fileName: 'Warehouse Break 125 BPM.wav', bytes };
  },
  'decoder-stalls': ({ audioShare }) => {
    audioShare.clipboardAudio = { fileName: 'Voice memo.flac', bytes: encodeLatin1('fLaC') };
    audioShare.decodeCompressedAudio = () => new Promise(() => {});
  },
};
