import { wrapNumber } from '../common/numbers';
import type { Module } from '../mod-format/Module';
import { METRONOME_GAIN, METRONOME_SAMPLES, triggerMetronome } from './metronome';
import {
  beginBlock,
  finishBlock,
  getChannelGain,
  type Mixer,
  mixVoice,
  type SoundSettings,
} from './Mixer';
import { cloneSequencer, getEditedSequencer, playTick, type Sequencer } from './Sequencer';
import { getTickSeconds, TICKS_PER_BEAT } from './SongFlow';
import { BLOCK_FRAME_COUNT, type StereoFrames } from './stereoFrames';
import { CENTER_PANNING, createVoice, type Voice } from './Voice';

const TICKS_PER_BAR = 4 * TICKS_PER_BEAT;

/** A song that is further behind an external timeline waits for the same phase of the next bar. */
const MAX_LATENESS_TICKS = 6;
/** The first tick tolerates only rounding and the jitter of the clock between two blocks. */
const MAX_START_LATENESS_TICKS = 0.05;

/** Just above the tick at the lowest BPM. */
const MAX_TICK_SECONDS = 0.08;

type BlockOptions = Readonly<{
  sound: SoundSettings;
  mutedChannels: readonly boolean[];
  isMetronomeEnabled?: boolean;
  /** The beats of an external timeline at both ends of the block. They replace the BPM. */
  beats?: Readonly<{ start: number; end: number }> | null;
  /** Runs after the sequencer has played a tick that starts at `frame` of the block. */
  onTick?: (frame: number) => void;
}>;

/** Runs a sequencer and a mixer in step. */
export type SongRenderer = {
  readonly sequencer: Sequencer;
  readonly mixer: Mixer;
  readonly metronome: Voice;
  /** False until the first tick, which an external timeline can delay. */
  hasStarted: boolean;
  /** Fractional, so that rounding does not accumulate. */
  framesUntilTick: number;
  /** The index of the next tick, counted from row 0 of the pattern in which playback started. */
  nextTickIndex: number;
};

export function createSongRenderer(sequencer: Sequencer, mixer: Mixer): SongRenderer {
  const { rowIndex, speed } = sequencer.flow;
  return {
    sequencer,
    mixer,
    metronome: createVoice(CENTER_PANNING),
    hasStarted: false,
    framesUntilTick: 0,
    nextTickIndex: rowIndex * speed + sequencer.playedTickCount,
  };
}

/** The copy continues in `module`, which may have been edited. */
export function cloneSongRenderer(renderer: SongRenderer, module: Module): SongRenderer {
  return {
    ...renderer,
    sequencer: cloneSequencer(getEditedSequencer(renderer.sequencer, module)),
    mixer: { ...renderer.mixer },
    metronome: { ...renderer.metronome },
  };
}

/** The fractional beat `frameOffset` frames after the renderer's next frame. */
export function getSongBeat(renderer: SongRenderer, frameOffset: number): number {
  const framesPerTick = getTickSeconds(renderer.sequencer.flow.bpm) * renderer.mixer.sampleRate;
  const tickOffset = (frameOffset - renderer.framesUntilTick) / framesPerTick;
  return (renderer.nextTickIndex + tickOffset) / TICKS_PER_BEAT;
}

/** Fills `output`, which is one block long or, at the end of a render, shorter. */
export function renderBlock(
  renderer: SongRenderer,
  output: StereoFrames,
  options: BlockOptions,
): void {
  const { sequencer, mixer } = renderer;
  const frameCount = output.left.length;
  beginBlock(mixer, options.sound);
  // A wait for the next bar ends with the timeline that caused it.
  renderer.framesUntilTick = Math.min(
    renderer.framesUntilTick,
    MAX_TICK_SECONDS * mixer.sampleRate,
  );
  let frame = 0;
  while (frame < frameCount) {
    if (options.beats && !sequencer.flow.isStopped) followTimeline(renderer, options.beats, frame);

    const endFrame = Math.min(frame + Math.round(renderer.framesUntilTick), frameCount);
    if (endFrame > frame) {
      if (renderer.hasStarted) mixVoices(renderer, options, frame, endFrame);
      renderer.framesUntilTick -= endFrame - frame;
      frame = endFrame;
    } else {
      startTick(renderer, options);
      options.onTick?.(frame);
    }
  }
  finishBlock(mixer, output, sequencer.isLedFilterOn);
}

function followTimeline(
  renderer: SongRenderer,
  beats: NonNullable<BlockOptions['beats']>,
  frame: number,
): void {
  const ticksPerFrame = ((beats.end - beats.start) * TICKS_PER_BEAT) / BLOCK_FRAME_COUNT;
  const timelineTick = beats.start * TICKS_PER_BEAT + frame * ticksPerFrame;
  const maxLateness = renderer.hasStarted ? MAX_LATENESS_TICKS : MAX_START_LATENESS_TICKS;
  const lead =
    wrapNumber(renderer.nextTickIndex - timelineTick + maxLateness, TICKS_PER_BAR) - maxLateness;
  renderer.framesUntilTick = lead / ticksPerFrame;
}

function startTick(renderer: SongRenderer, { isMetronomeEnabled }: BlockOptions): void {
  const { sequencer } = renderer;
  renderer.hasStarted = true;
  renderer.framesUntilTick += playTick(sequencer) * renderer.mixer.sampleRate;
  renderer.nextTickIndex++;
  if (isMetronomeEnabled && sequencer.playedTickCount === 1) {
    triggerMetronome(renderer.metronome, sequencer.flow.rowIndex);
  }
}

function mixVoices(
  { sequencer, mixer, metronome }: SongRenderer,
  { mutedChannels }: BlockOptions,
  startFrame: number,
  endFrame: number,
): void {
  const { channels, samples } = sequencer;
  const channelGain = getChannelGain(channels.length);
  for (let index = 0; index < channels.length; index++) {
    const gain = mutedChannels[index] ? 0 : channelGain;
    mixVoice(mixer, channels[index].voice, samples, gain, startFrame, endFrame);
  }
  mixVoice(mixer, metronome, METRONOME_SAMPLES, METRONOME_GAIN, startFrame, endFrame);
}
