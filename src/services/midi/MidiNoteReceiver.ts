import type { MidiMessage } from '../../core/midi/midiMessages';
import { MidiParser } from '../../core/midi/MidiParser';

type NoteTarget = {
  pressNote(note: number, options: { velocity: number; timeMs: number }): void;
  releaseNote(note: number): void;
};

/** Turns incoming bytes into key presses, and ensures that every press is released. */
export class MidiNoteReceiver {
  private parser = new MidiParser();
  private readonly channelByHeldNote = new Map<number, number>();

  constructor(private readonly target: NoteTarget) {}

  /** A null `channel` accepts every channel. Returns whether a message arrived on any channel. */
  receiveBytes(bytes: Uint8Array, timeMs: number, channel: number | null): boolean {
    const messages = this.parser.parseBytes(bytes);
    for (const message of messages) {
      // Releases are not filtered, because `channel` can change while a key is held.
      if (message.kind !== 'noteOn') this.applyRelease(message);
      else if (channel === null || message.channel === channel) {
        this.channelByHeldNote.set(message.note, message.channel);
        this.target.pressNote(message.note, { velocity: message.velocity, timeMs });
      }
    }
    return messages.length > 0;
  }

  /** Releases the held notes and discards a partial message, for when the device changes. */
  resetInput(): void {
    for (const note of this.channelByHeldNote.keys()) this.releaseNote(note);
    this.parser = new MidiParser();
  }

  private applyRelease(message: MidiMessage): void {
    for (const [note, channel] of this.channelByHeldNote) {
      const endsNote =
        message.kind === 'noteOff' ? message.note === note : message.kind === 'allNotesOff';
      if (endsNote && message.channel === channel) this.releaseNote(note);
    }
  }

  private releaseNote(note: number): void {
    this.channelByHeldNote.delete(note);
    this.target.releaseNote(note);
  }
}
