/** Non-interleaved audio with samples in -1..1. All channels have the same length. */
export type PcmAudio = { sampleRate: number; channelData: Float32Array[] };
