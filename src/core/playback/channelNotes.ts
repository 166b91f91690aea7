import { Effect, ExtendedEffect } from '../mod-format/Effect';
import { MAX_VOLUME } from '../mod-format/Module';
import { getPeriodNote } from '../mod-format/notes';
import { getFinetunedNote } from './periods';
import type { Sequencer } from './Sequencer';

type ChannelNote = Readonly<{ note: number; volume: number }>;

/**
 * Returns the note that a channel holds after the latest tick, or null while it is silent. An empty
 * slot has no volume of its own; it plays at full volume so that it can drive an external synth.
 */
export function getChannelNote(sequencer: Sequencer, channelIndex: number): ChannelNote | null {
  const { cell, period, finetune, volume, sampleNumber } = sequencer.channels[channelIndex];
  const note = cell.period === 0 ? getFinetunedNote(period, finetune) : getPeriodNote(cell.period);
  if (volume > 0) return { note, volume };

  const cutParameter = (ExtendedEffect.NoteCut << 4) + sequencer.playedTickCount - 1;
  const isCut =
    cell.effect === Effect.SetVolume ||
    (cell.effect === Effect.Extended && cell.parameter === cutParameter);
  const isEmptySlot = sequencer.samples[sampleNumber].data.length === 0;
  return isEmptySlot && !isCut ? { note, volume: MAX_VOLUME } : null;
}
