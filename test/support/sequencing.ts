import { createRange } from '../../src/core/common/numbers';
import { cloneSequencer, createSequencer, playTick } from '../../src/core/playback/Sequencer';
import { advanceVoice } from '../../src/core/playback/Voice';
import { buildModule, buildSample } from './buildModule';

export const LOOPED_SQUARE = buildSample({ loopLength: 32 });

/** A looped sine of `cycleLength` bytes. At C-3, its frequency is 16,574 Hz / `cycleLength`. */
export function buildSineSample(cycleLength) {
  const data = Int8Array.from(createRange(cycleLength), (index) =>
    Math.round(127 * Math.sin((2 * Math.PI * index) / cycleLength)),
  );
  return buildSample({ data, loopLength: cycleLength });
}

/** Builds one pattern from consecutive `rows` in editor notation, with a looped square in slot 1. */
export function buildSong(rows, options = {}) {
  return buildModule({ patterns: [rows], samples: [LOOPED_SQUARE], ...options });
}

/** Returns the first channel's voice at the start of each tick of `rows`, with `isTriggered`. */
export function traceVoice(rows, { tickCount = 6 * rows.length, ...options } = {}) {
  const sequencer = createSequencer(buildSong(rows, options));
  return createRange(tickCount).map(() => {
    const seconds = playTick(sequencer);
    const [{ voice, isTriggered }] = cloneSequencer(sequencer).channels;
    advanceVoice(sequencer.channels[0].voice, sequencer.samples, seconds);
    return { ...voice, isTriggered, data: sequencer.samples[voice.sampleIndex].data };
  });
}
