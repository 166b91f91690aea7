import { replaceElement } from '../../core/common/arrays';
import type { Module } from '../../core/mod-format/Module';
import { getChannelNote } from '../../core/playback/channelNotes';
import type { SoundSettings } from '../../core/playback/Mixer';
import {
  cloneSongRenderer,
  renderBlock,
  type SongRenderer,
} from '../../core/playback/SongRenderer';
import type { StereoFrames } from '../../core/playback/stereoFrames';
import type { BeatTimeline, NoteEvent } from './playbackEvents';
import type { BlockSource } from './RewindableStream';

/** What the user can change during playback. Each block is rendered with the latest values. */
export type SongControls = {
  module: Module;
  sound: SoundSettings;
  mutedChannels: readonly boolean[];
  isMetronomeEnabled: boolean;
  timeline: BeatTimeline | null;
};

export class SongSource implements BlockSource<SongSource> {
  /** The events of the block that led to this snapshot. */
  readonly noteEvents: NoteEvent[] = [];
  isFinished = false;
  /** Whether each channel's latest note event started a note. */
  private soundingChannels: readonly boolean[] = [];

  constructor(
    readonly renderer: SongRenderer,
    private readonly controls: Readonly<SongControls>,
  ) {}

  /** Returns a source that renders only silence, into which the stream fades. */
  createFinishedSource(): SongSource {
    const source = new SongSource(this.renderer, this.controls);
    source.isFinished = true;
    return source;
  }

  renderBlock(output: StereoFrames, timeMs: number): SongSource {
    if (this.isFinished) return this.createFinishedSource();
    const renderer = cloneSongRenderer(this.renderer, this.controls.module);
    const next = new SongSource(renderer, this.controls);
    next.soundingChannels = this.soundingChannels;
    next.renderInPlace(output, timeMs);
    return next;
  }

  private renderInPlace(output: StereoFrames, timeMs: number): void {
    const { sequencer, mixer } = this.renderer;
    const { sound, mutedChannels, isMetronomeEnabled, timeline } = this.controls;
    const getTimeMs = (frame: number): number => timeMs + (frame * 1000) / mixer.sampleRate;
    const beats = timeline && {
      start: timeline.getBeatAtTime(timeMs),
      end: timeline.getBeatAtTime(getTimeMs(output.left.length)),
    };
    const onTick = (frame: number): void => this.collectNoteEvents(getTimeMs(frame));
    // The block after `F00` lets the filters settle.
    this.isFinished = sequencer.flow.isStopped;
    renderBlock(this.renderer, output, { sound, mutedChannels, isMetronomeEnabled, beats, onTick });
  }

  private collectNoteEvents(timeMs: number): void {
    const { sequencer } = this.renderer;
    this.soundingChannels.forEach((isSounding, channelIndex) => {
      const isRemoved = channelIndex >= sequencer.channels.length;
      if (isSounding && isRemoved) this.endNote(channelIndex, timeMs);
    });
    sequencer.channels.forEach(({ isTriggered }, channelIndex) => {
      const wasSounding = this.soundingChannels[channelIndex];
      if (!isTriggered && !wasSounding) return;
      const isSilenced = this.controls.mutedChannels[channelIndex] || sequencer.flow.isStopped;
      const note = isSilenced ? null : getChannelNote(sequencer, channelIndex);
      if (note && isTriggered) this.addNoteEvent({ timeMs, channelIndex, ...note });
      if (!note && wasSounding) this.endNote(channelIndex, timeMs);
    });
  }

  private endNote(channelIndex: number, timeMs: number): void {
    this.addNoteEvent({ timeMs, channelIndex, note: null, volume: 0 });
  }

  private addNoteEvent(event: NoteEvent): void {
    const isSounding = event.note !== null;
    this.soundingChannels = replaceElement(this.soundingChannels, event.channelIndex, isSounding);
    this.noteEvents.push(event);
  }
}
