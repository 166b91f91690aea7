export const FormatTag = {
  pcm: 0x01,
  microsoftAdpcm: 0x02,
  float: 0x03,
  aLaw: 0x06,
  muLaw: 0x07,
  imaAdpcm: 0x11,
  /** The actual tag is at `FORMAT_CHUNK.subformatOffset`. */
  extensible: 0xfffe,
} as const;

/** The body of a WAV `fmt ` chunk. */
export const FORMAT_CHUNK = {
  size: 16,
  formatTagOffset: 0,
  channelCountOffset: 2,
  sampleRateOffset: 4,
  byteRateOffset: 8,
  blockSizeOffset: 12,
  bitDepthOffset: 14,
  subformatOffset: 24,
} as const;

/** The body of a WAV `smpl` chunk with one loop. Every field is a 32-bit integer. */
export const SAMPLER_CHUNK = {
  size: 60,
  frameNanosecondsOffset: 8,
  rootNoteOffset: 12,
  loopCountOffset: 28,
  firstFrameOffset: 44,
  /** The loop includes this frame. */
  lastFrameOffset: 48,
} as const;
