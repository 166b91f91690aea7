import { Effect, isTonePortamento, SAMPLE_OFFSET_UNIT } from '../mod-format/Effect';
import { type Cell, MAX_VOLUME, type Row, type Sample } from '../mod-format/Module';
import { BASE_NOTE, getPeriodNote, shiftNoteIntoRange } from '../mod-format/notes';
import { MAX_PARAMETER_VALUE, NEUTRAL_SPEED } from './VolcaPattern';

const MAX_SEMITONE_COUNT = 24;

/** The values that a part has from one row on. */
export type StepEvent = Readonly<{
  isTriggered: boolean;
  speed: number;
  level: number;
  startPoint: number;
}>;

/** The notes of one sample. `events` is indexed by row. */
export type Voice = Readonly<{ sampleNumber: number; events: (StepEvent | undefined)[] }>;

type ChannelState = {
  sampleNumber: number;
  volume: number;
  offsetParameter: number;
  sounding?: { voice: Voice; event: StepEvent };
};

/** The device can only loop a sample from start to end. */
export function isLoopedWhole({ data, loopLength }: Sample): boolean {
  return loopLength === data.length;
}

export function isNoteInSpeedRange(note: number): boolean {
  return Math.abs(note - BASE_NOTE) <= MAX_SEMITONE_COUNT;
}

function convertPeriod(period: number): number {
  const note = getPeriodNote(period);
  return NEUTRAL_SPEED + (isNoteInSpeedRange(note) ? note : shiftNoteIntoRange(note)) - BASE_NOTE;
}

function convertFraction(fraction: number): number {
  return Math.round(Math.min(fraction, 1) * MAX_PARAMETER_VALUE);
}

/** Follows each channel through a pattern and sorts its notes into one voice per sample. */
class VoiceCollector {
  readonly voicesByKey = new Map<string, Voice>();
  silentNoteCount = 0;

  constructor(
    private readonly samples: readonly Sample[],
    private readonly channels: ChannelState[],
    private readonly rowCount: number,
  ) {}

  updateChannel(cell: Cell, channelIndex: number): void {
    const channel = this.channels[channelIndex];
    const sample: Sample | undefined = this.samples[cell.sampleNumber - 1];
    if (sample) {
      channel.sampleNumber = cell.sampleNumber;
      channel.volume = sample.volume;
    }
    if (cell.effect === Effect.SetVolume) channel.volume = cell.parameter;
    if (cell.effect === Effect.SampleOffset && cell.parameter > 0) {
      channel.offsetParameter = cell.parameter;
    }
  }

  collectCell(cell: Cell, channelIndex: number, rowIndex: number): void {
    this.updateChannel(cell, channelIndex);
    const { sounding, volume } = this.channels[channelIndex];
    const hasNote = cell.period > 0;
    if (hasNote && !(sounding && isTonePortamento(cell.effect))) {
      this.triggerNote(cell, channelIndex, rowIndex);
    } else if (sounding && (hasNote || cell.sampleNumber > 0 || cell.effect === Effect.SetVolume)) {
      const speed = hasNote ? convertPeriod(cell.period) : sounding.event.speed;
      const level = convertFraction(volume / MAX_VOLUME);
      sounding.event = { ...sounding.event, isTriggered: false, speed, level };
      sounding.voice.events[rowIndex] = sounding.event;
    }
  }

  private triggerNote(cell: Cell, channelIndex: number, rowIndex: number): void {
    const channel = this.channels[channelIndex];
    this.endNote(channel, rowIndex);
    const frameCount = this.samples[channel.sampleNumber - 1]?.data.length;
    if (!frameCount) {
      this.silentNoteCount++;
      return;
    }
    const offsetParameter = cell.effect === Effect.SampleOffset ? channel.offsetParameter : 0;
    const event = {
      isTriggered: true,
      speed: convertPeriod(cell.period),
      level: convertFraction(channel.volume / MAX_VOLUME),
      startPoint: convertFraction((offsetParameter * SAMPLE_OFFSET_UNIT) / frameCount),
    };
    const voice = this.getVoice(channelIndex, channel.sampleNumber);
    voice.events[rowIndex] = event;
    channel.sounding = { voice, event };
  }

  /** Parts do not cut each other off, so a looping part is silenced by its level. */
  private endNote(channel: ChannelState, rowIndex: number): void {
    const { sounding } = channel;
    channel.sounding = undefined;
    if (sounding && isLoopedWhole(this.samples[sounding.voice.sampleNumber - 1])) {
      sounding.voice.events[rowIndex] = { ...sounding.event, isTriggered: false, level: 0 };
    }
  }

  private getVoice(channelIndex: number, sampleNumber: number): Voice {
    const key = `${channelIndex}:${sampleNumber}`;
    const voice = this.voicesByKey.get(key) ?? {
      sampleNumber,
      events: new Array<StepEvent | undefined>(this.rowCount).fill(undefined),
    };
    this.voicesByKey.set(key, voice);
    return voice;
  }
}

/**
 * Returns one voice per pair of channel and sample, in order of first use, and the count of notes
 * that have no sample to play. `precedingRows` supply the sample that each channel starts with.
 */
export function collectVoices(
  rows: readonly Row[],
  precedingRows: readonly Row[],
  samples: readonly Sample[],
): { voices: Voice[]; silentNoteCount: number } {
  const channels = rows[0].map(() => ({ sampleNumber: 0, volume: 0, offsetParameter: 0 }));
  const collector = new VoiceCollector(samples, channels, rows.length);
  for (const row of precedingRows) {
    row.forEach((cell, channelIndex) => collector.updateChannel(cell, channelIndex));
  }
  rows.forEach((row, rowIndex) => {
    row.forEach((cell, channelIndex) => collector.collectCell(cell, channelIndex, rowIndex));
  });
  return {
    voices: [...collector.voicesByKey.values()],
    silentNoteCount: collector.silentNoteCount,
  };
}
