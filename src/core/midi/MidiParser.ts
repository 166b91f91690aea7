import { Controller, MAX_DATA_BYTE, MessageType, type MidiMessage } from './midiMessages';

const FIRST_REAL_TIME_BYTE = 0xf8;
const TYPE_MASK = 0xf0;
const CHANNEL_MASK = 0x0f;

/** Extracts the channel messages from a MIDI 1.0 byte stream that arrives in arbitrary pieces. */
export class MidiParser {
  /** Null before the first status byte and after a system message, whose data is skipped. */
  private runningStatus: number | null = null;
  private dataBytes: number[] = [];

  /** Returns the messages that `bytes` completes. */
  parseBytes(bytes: Uint8Array): MidiMessage[] {
    const messages: MidiMessage[] = [];
    for (const byte of bytes) {
      const message = this.parseByte(byte);
      if (message) messages.push(message);
    }
    return messages;
  }

  private parseByte(byte: number): MidiMessage | null {
    // A real-time byte can appear anywhere, even inside another message.
    if (byte >= FIRST_REAL_TIME_BYTE) return null;
    if (byte > MAX_DATA_BYTE) {
      this.runningStatus = byte < MessageType.System ? byte : null;
      this.dataBytes = [];
      return null;
    }
    if (this.runningStatus === null) return null;
    this.dataBytes.push(byte);
    if (this.dataBytes.length < getDataByteCount(this.runningStatus)) return null;
    return decodeMessage(this.runningStatus, this.dataBytes.splice(0));
  }
}

function getDataByteCount(status: number): number {
  const type = status & TYPE_MASK;
  return type === MessageType.ProgramChange || type === MessageType.ChannelPressure ? 1 : 2;
}

function decodeMessage(status: number, dataBytes: number[]): MidiMessage {
  const type = status & TYPE_MASK;
  const channel = (status & CHANNEL_MASK) + 1;
  if (type === MessageType.NoteOn || type === MessageType.NoteOff) {
    const [note, velocity] = dataBytes;
    const isNoteOn = type === MessageType.NoteOn && velocity > 0;
    return isNoteOn
      ? { kind: 'noteOn', channel, note, velocity }
      : { kind: 'noteOff', channel, note };
  }
  const controller = type === MessageType.ControlChange ? dataBytes[0] : null;
  const endsNotes = controller === Controller.AllNotesOff || controller === Controller.AllSoundOff;
  return { kind: endsNotes ? 'allNotesOff' : 'other', channel };
}
