import type { Job } from '../common/Job';
import type { Sample } from '../mod-format/Module';
import { BASE_SAMPLE_RATE } from '../mod-format/notes';
import { encodeWav } from './audio-files/encodeWav';
import { dequantizeFrames } from './quantization';
import { resampleAudio } from './resampleAudio';
import { getLoop } from './sampleLoop';

const CLIPBOARD_SAMPLE_RATE = 44_100;

/** Returns a mono WAV file that imports back to the same bytes and loop. */
export function encodeSampleAsWav(sample: Sample): Uint8Array {
  const channelData = [dequantizeFrames(sample.data)];
  return encodeWav({ sampleRate: BASE_SAMPLE_RATE, channelData, loop: getLoop(sample) });
}

/** Returns the 44.1 kHz stereo WAV file that music apps expect on the audio clipboard. */
export function* encodeSampleForClipboard({ data }: Sample): Job<Uint8Array> {
  const rates = { inputRate: BASE_SAMPLE_RATE, outputRate: CLIPBOARD_SAMPLE_RATE };
  const frames = yield* resampleAudio(dequantizeFrames(data), rates);
  return encodeWav({ sampleRate: CLIPBOARD_SAMPLE_RATE, channelData: [frames, frames] });
}
