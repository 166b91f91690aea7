import { Effect, ExtendedEffect, isTonePortamento } from '../mod-format/Effect';
import { type Cell, SAMPLE_SLOT_COUNT } from '../mod-format/Module';
import { decodeFinetune } from '../mod-format/sampleHeader';
import type { Channel, ChannelContext } from './Channel';
import { restartOscillator } from './Oscillator';
import { applyFinetune } from './periods';
import {
  applyArpeggio,
  applyTonePortamento,
  applyVibrato,
  setPeriod,
  slidePeriod,
} from './pitchEffects';
import {
  addSampleOffset,
  advanceLoopInversion,
  restartSample,
  selectSample,
  setInvertRate,
} from './sampleEffects';
import { applyTremolo, setPanning, setVolume, slideVolume } from './volumeEffects';

const MAX_COARSE_PANNING = 0x0f;

/** Plays the first tick of `cell`. */
export function startCell(channel: Channel, context: ChannelContext, cell: Cell): void {
  const { period, sampleNumber, effect, parameter } = cell;
  const { dialect } = context;
  channel.cell = cell;
  // In ProTracker, a note that was delayed past the end of its row changes the pitch now.
  if (channel.delayedPeriod !== 0 && dialect.isProTracker) channel.period = channel.delayedPeriod;
  channel.delayedPeriod = 0;
  if (sampleNumber !== 0 && sampleNumber <= SAMPLE_SLOT_COUNT) {
    selectSample(channel, context, sampleNumber);
  }
  resetModulation(channel);

  if (effect === Effect.SampleOffset) addSampleOffset(channel, parameter);
  if (period !== 0) readNote(channel, context);
  // ProTracker keeps the offset for later notes, and adds it a second time after a note.
  if (!dialect.isProTracker) channel.startOffset = 0;
  else if (period !== 0 && effect === Effect.SampleOffset) addSampleOffset(channel, parameter);

  if (effect === Effect.SetVolume) setVolume(channel, parameter);
  else if (effect === Effect.SetPanning) setPanning(channel, dialect, parameter);
  else if (effect === Effect.Extended) applyExtendedEffect(channel, context, 0);
}

/** Plays a later tick of the channel's cell. `tick` is 0 again on each repeat of `EEx`. */
export function continueCell(channel: Channel, context: ChannelContext, tick: number): void {
  const { effect, parameter } = channel.cell;
  resetModulation(channel);
  if (channel.invertRate !== 0) advanceLoopInversion(channel, context);
  if (effect === 0 && parameter === 0) return;

  const { dialect } = context;
  switch (effect) {
    case Effect.Arpeggio:
      return applyArpeggio(channel, dialect, tick);
    case Effect.SlideUp:
      return slidePeriod(channel, dialect, -parameter);
    case Effect.SlideDown:
      return slidePeriod(channel, dialect, parameter);
    case Effect.TonePortamento:
      return applyTonePortamento(channel, dialect, parameter);
    case Effect.Vibrato:
      return applyVibrato(channel, parameter);
    case Effect.TonePortamentoVolumeSlide:
      applyTonePortamento(channel, dialect, 0);
      return slideVolume(channel, parameter);
    case Effect.VibratoVolumeSlide:
      applyVibrato(channel, 0);
      return slideVolume(channel, parameter);
    case Effect.Tremolo:
      return applyTremolo(channel, parameter);
    case Effect.VolumeSlide:
      return slideVolume(channel, parameter);
    case Effect.Extended:
      return applyExtendedEffect(channel, context, tick);
  }
}

function resetModulation(channel: Channel): void {
  const { voice } = channel;
  channel.isTriggered = false;
  voice.period = channel.period;
  voice.volume = channel.volume;
}

function readNote(channel: Channel, context: ChannelContext): void {
  const { effect, parameter } = channel.cell;
  const command = effect === Effect.Extended ? parameter >> 4 : null;
  if (command === ExtendedEffect.SetFinetune) channel.finetune = decodeFinetune(parameter);
  const period = applyFinetune(channel.cell.period, channel.finetune, context.dialect);

  if (isTonePortamento(effect)) {
    channel.targetPeriod = period === channel.period ? 0 : period;
  } else if (command === ExtendedEffect.NoteDelay) {
    channel.delayedPeriod = period;
  } else {
    channel.vibrato = restartOscillator(channel.vibrato);
    channel.tremolo = restartOscillator(channel.tremolo);
    startNote(channel, context, period);
  }
}

function startNote(channel: Channel, context: ChannelContext, period: number): void {
  setPeriod(channel, period);
  restartSample(channel, context);
}

function applyExtendedEffect(channel: Channel, context: ChannelContext, tick: number): void {
  const { period, parameter } = channel.cell;
  const command = parameter >> 4;
  const value = parameter & 0x0f;
  if (command === ExtendedEffect.Retrigger) {
    const isStartedByNote = tick === 0 && period !== 0;
    if (value !== 0 && tick % value === 0 && !isStartedByNote) restartSample(channel, context);
  } else if (command === ExtendedEffect.NoteCut) {
    if (tick === value) setVolume(channel, 0);
  } else if (command === ExtendedEffect.NoteDelay) {
    if (tick === value && period !== 0) startNote(channel, context, channel.delayedPeriod);
  } else if (tick === 0) {
    applyFirstTickCommand(channel, context, command, value);
  }
}

function applyFirstTickCommand(
  channel: Channel,
  context: ChannelContext,
  command: number,
  value: number,
): void {
  switch (command) {
    case ExtendedEffect.SetLedFilter:
      context.isLedFilterOn = value % 2 === 0;
      return;
    case ExtendedEffect.FineSlideUp:
      return slidePeriod(channel, context.dialect, -value);
    case ExtendedEffect.FineSlideDown:
      return slidePeriod(channel, context.dialect, value);
    case ExtendedEffect.SetGlissando:
      channel.isGlissandoOn = value !== 0;
      return;
    case ExtendedEffect.SetVibratoWaveform:
      channel.vibrato = { ...channel.vibrato, waveform: value };
      return;
    case ExtendedEffect.SetFinetune:
      channel.finetune = decodeFinetune(value);
      return;
    case ExtendedEffect.SetTremoloWaveform:
      channel.tremolo = { ...channel.tremolo, waveform: value };
      return;
    case ExtendedEffect.SetCoarsePanning:
      return setPanning(channel, context.dialect, value, MAX_COARSE_PANNING);
    case ExtendedEffect.FineVolumeUp:
      return setVolume(channel, channel.volume + value);
    case ExtendedEffect.FineVolumeDown:
      return setVolume(channel, channel.volume - value);
    case ExtendedEffect.InvertLoop:
      return setInvertRate(channel, context, value);
  }
}
