import type { Sample } from '../../core/mod-format/Module';
import { BASE_NOTE } from '../../core/mod-format/notes';
import { PROTRACKER_CHANNEL_COUNT } from '../../core/playback/dialect';
import {
  beginBlock,
  createMixer,
  finishBlock,
  getChannelGain,
  type Mixer,
  mixVoice,
  type SoundSettings,
} from '../../core/playback/Mixer';
import { getFinetunedPeriod } from '../../core/playback/periods';
import type { StereoFrames } from '../../core/playback/stereoFrames';
import {
  advanceVoice,
  CENTER_PANNING,
  createVoice,
  startVoice,
  type Voice,
} from '../../core/playback/Voice';
import type { BlockSource } from './RewindableStream';

export type PreviewNote = Readonly<{
  sample: Sample;
  /** MIDI note; defaults to C-3. */
  note?: number;
  /** 0..64; defaults to the sample's volume. */
  volume?: number;
  /** Plays the bytes `start <= index < end` once, instead of the whole sample with its loop. */
  range?: Readonly<{ start: number; end: number }>;
}>;

/** One press of a key. Its identity names a voice, so `note` can change without a restart. */
type HeldNote = { note: PreviewNote };

/** Each block is rendered with the latest values. */
export type PreviewControls = {
  readonly heldNotes: Map<string, HeldNote>;
  sound: SoundSettings;
  /** The open module's, so that a preview has the level and the loop rule of its tracks. */
  channelCount: number;
};

function getPlayedSample({ sample, range }: PreviewNote): Sample {
  if (!range) return sample;
  return { ...sample, data: sample.data.subarray(0, range.end), loopStart: 0, loopLength: 0 };
}

export class PreviewSource implements BlockSource<PreviewSource> {
  readonly voices = new Map<HeldNote, Voice>();
  isFinished = false;

  constructor(
    private readonly mixer: Mixer,
    private readonly controls: Readonly<PreviewControls>,
  ) {}

  renderBlock(output: StereoFrames): PreviewSource {
    const { heldNotes, sound, channelCount } = this.controls;
    // The last block was faded out; the level that it left in the filters would return as a click.
    const mixer = this.isFinished ? createMixer(this.mixer.sampleRate, sound) : { ...this.mixer };
    const next = new PreviewSource(mixer, this.controls);
    next.isFinished = true;
    beginBlock(next.mixer, sound);
    for (const heldNote of heldNotes.values()) {
      const samples = [getPlayedSample(heldNote.note)];
      const voice = this.continueVoice(heldNote, samples);
      if (voice.isActive) next.isFinished = false;
      mixVoice(next.mixer, voice, samples, getChannelGain(channelCount), 0, output.left.length);
      next.voices.set(heldNote, voice);
    }
    finishBlock(next.mixer, output, false);
    return next;
  }

  /** Returns a copy of the note's voice, or a new voice, that fits the note's current sample. */
  private continueVoice(heldNote: HeldNote, samples: readonly Sample[]): Voice {
    const { sample, range, note = BASE_NOTE, volume = sample.volume } = heldNote.note;
    const previousVoice = this.voices.get(heldNote);
    const voice = previousVoice ? { ...previousVoice } : createVoice(CENTER_PANNING);
    if (!previousVoice) {
      startVoice(voice, samples, 0, this.controls.channelCount === PROTRACKER_CHANNEL_COUNT);
      voice.position = range?.start ?? 0;
    }
    voice.period = getFinetunedPeriod(note, sample.finetune);
    voice.volume = volume;
    advanceVoice(voice, samples, 0);
    return voice;
  }
}
