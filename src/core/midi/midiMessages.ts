import { wrapNumber } from '../common/numbers';
import { MAX_VOLUME } from '../mod-format/Module';

/** Channels are numbered 1..16, as instruments show them. */
export const MIDI_CHANNEL_COUNT = 16;
export const MAX_DATA_BYTE = 0x7f;

/** The high nibble of a status byte. */
export const MessageType = {
  NoteOff: 0x80,
  NoteOn: 0x90,
  ControlChange: 0xb0,
  ProgramChange: 0xc0,
  ChannelPressure: 0xd0,
  System: 0xf0,
} as const;

export const Controller = { AllSoundOff: 120, AllNotesOff: 123 } as const;

/** The release velocity of an instrument that does not measure it. */
const DEFAULT_RELEASE_VELOCITY = 64;

export type MidiNote = { channel: number; note: number };

export type MidiMessage =
  | ({ kind: 'noteOn'; velocity: number } & MidiNote)
  | ({ kind: 'noteOff' } & MidiNote)
  | { kind: 'allNotesOff' | 'other'; channel: number };

export function encodeNoteOn({ channel, note }: MidiNote, velocity: number): Uint8Array {
  return Uint8Array.of(MessageType.NoteOn + channel - 1, note, velocity);
}

export function encodeNoteOff({ channel, note }: MidiNote): Uint8Array {
  return Uint8Array.of(MessageType.NoteOff + channel - 1, note, DEFAULT_RELEASE_VELOCITY);
}

export function encodeAllNotesOff(channel: number): Uint8Array {
  return Uint8Array.of(MessageType.ControlChange + channel - 1, Controller.AllNotesOff, 0);
}

/** Track 0 uses `baseChannel`; the following tracks wrap from channel 16 to 1. */
export function getTrackChannel(baseChannel: number, trackIndex: number): number {
  return wrapNumber(baseChannel - 1 + trackIndex, MIDI_CHANNEL_COUNT) + 1;
}

/** Maps a volume in 1..64 to a velocity in 2..127. */
export function getVolumeVelocity(volume: number): number {
  return Math.round((volume * MAX_DATA_BYTE) / MAX_VOLUME);
}
