/** Values of `Cell.effect`. */
export const Effect = {
  Arpeggio: 0x0,
  SlideUp: 0x1,
  SlideDown: 0x2,
  TonePortamento: 0x3,
  Vibrato: 0x4,
  TonePortamentoVolumeSlide: 0x5,
  VibratoVolumeSlide: 0x6,
  Tremolo: 0x7,
  SetPanning: 0x8,
  SampleOffset: 0x9,
  VolumeSlide: 0xa,
  PositionJump: 0xb,
  SetVolume: 0xc,
  PatternBreak: 0xd,
  Extended: 0xe,
  SetTempo: 0xf,
} as const;

/** High nibble of the parameter of `Effect.Extended`. */
export const ExtendedEffect = {
  SetLedFilter: 0x0,
  FineSlideUp: 0x1,
  FineSlideDown: 0x2,
  SetGlissando: 0x3,
  SetVibratoWaveform: 0x4,
  SetFinetune: 0x5,
  PatternLoop: 0x6,
  SetTremoloWaveform: 0x7,
  SetCoarsePanning: 0x8,
  Retrigger: 0x9,
  FineVolumeUp: 0xa,
  FineVolumeDown: 0xb,
  NoteCut: 0xc,
  NoteDelay: 0xd,
  PatternDelay: 0xe,
  InvertLoop: 0xf,
} as const;

/** `9xx` starts a note at byte `xx * SAMPLE_OFFSET_UNIT`. */
export const SAMPLE_OFFSET_UNIT = 256;

/** With `3xx` and `5xy`, a note is the target of a slide and does not restart the sample. */
export function isTonePortamento(effect: number): boolean {
  return effect === Effect.TonePortamento || effect === Effect.TonePortamentoVolumeSlide;
}
