import { clampNumber } from '../../core/common/numbers';
import {
  encodeAllNotesOff,
  encodeNoteOff,
  encodeNoteOn,
  getTrackChannel,
  getVolumeVelocity,
  MAX_DATA_BYTE,
  type MidiNote,
} from '../../core/midi/midiMessages';
import type { AudioEngine } from '../audio/AudioEngine';
import type { NoteEvent } from '../audio/playbackEvents';
import type { MidiPort } from './MidiPort';

/** A driver can take a message this long before its time, out of reach of a flush. */
export const MAX_EARLY_DELIVERY_MS = 20;

/** A message can still be queued this long after its time, so that a flush discards it. */
const MAX_LATE_DELIVERY_MS = 100;

type ScheduledNote = MidiNote & {
  trackIndex: number;
  velocity: number;
  startTimeMs: number;
  /** Infinity until the note-off is scheduled. */
  endTimeMs: number;
};

/** Schedules the song's notes on the port, and ensures that every note-on gets its note-off. */
export class MidiNoteSender {
  /** In order of scheduling. A note stays until its note-off has certainly been delivered. */
  private notes: ScheduledNote[] = [];
  private readonly usedChannels = new Set<number>();

  constructor(
    private readonly port: Pick<MidiPort, 'sendMessage' | 'flushOutput'>,
    private readonly clock: Pick<AudioEngine, 'getTimeMs'>,
  ) {}

  /** Ends the track's previous note and starts the event's note, if it has one. */
  sendNoteEvent({ timeMs, channelIndex, note, volume }: NoteEvent, baseChannel: number): void {
    const deliveredTimeMs = this.clock.getTimeMs() - MAX_LATE_DELIVERY_MS;
    this.notes = this.notes.filter(({ endTimeMs }) => endTimeMs >= deliveredTimeMs);
    const trackNotes = this.notes.filter(({ trackIndex }) => trackIndex === channelIndex);
    this.endNotes(trackNotes, timeMs);
    if (note === null) return;
    this.startNote({
      trackIndex: channelIndex,
      channel: getTrackChannel(baseChannel, channelIndex),
      note: clampNumber(note, 0, MAX_DATA_BYTE),
      velocity: getVolumeVelocity(volume),
      startTimeMs: timeMs,
      endTimeMs: Infinity,
    });
  }

  /** Withdraws the events at or after `timeMs`. The port can only flush all, so others are resent. */
  withdrawEvents(timeMs: number): void {
    if (this.notes.length === 0) return;
    this.port.flushOutput();
    const nowMs = this.clock.getTimeMs();
    this.notes = this.notes.filter(
      ({ startTimeMs }) => startTimeMs < timeMs || startTimeMs <= nowMs + MAX_EARLY_DELIVERY_MS,
    );
    for (const note of this.notes) {
      if (note.startTimeMs >= timeMs) note.endTimeMs = note.startTimeMs;
      else if (note.endTimeMs >= timeMs) note.endTimeMs = Infinity;
      this.resendNote(note, nowMs);
    }
  }

  stopNotes(): void {
    const nowMs = this.clock.getTimeMs();
    this.withdrawEvents(nowMs);
    this.endNotes(this.notes, nowMs);
  }

  /** Ends the notes of an instrument that was unplugged before their note-offs reached it. */
  silenceUsedChannels(): void {
    const nowMs = this.clock.getTimeMs();
    for (const channel of this.usedChannels)
      this.port.sendMessage(encodeAllNotesOff(channel), nowMs);
  }

  private startNote(note: ScheduledNote): void {
    // A later note-off for the same key, left from before a rewind, would cut the new note.
    for (const otherNote of this.getNotesWithSameKey(note)) {
      if (otherNote.endTimeMs === Infinity) continue;
      note.startTimeMs = Math.max(note.startTimeMs, otherNote.endTimeMs);
    }
    this.notes.push(note);
    this.usedChannels.add(note.channel);
    this.port.sendMessage(encodeNoteOn(note, note.velocity), note.startTimeMs);
  }

  private endNotes(notes: readonly ScheduledNote[], timeMs: number): void {
    for (const note of notes) {
      if (note.endTimeMs !== Infinity) continue;
      // Clock corrections must not move a note-off before its note-on.
      note.endTimeMs = Math.max(timeMs, note.startTimeMs);
      this.port.sendMessage(encodeNoteOff(note), note.endTimeMs);
    }
  }

  private resendNote(note: ScheduledNote, nowMs: number): void {
    const { startTimeMs, endTimeMs, velocity } = note;
    if (startTimeMs > nowMs && endTimeMs > startTimeMs) {
      this.port.sendMessage(encodeNoteOn(note, velocity), startTimeMs);
    }
    const hasKeyRestarted = this.getNotesWithSameKey(note).some(
      (otherNote) => otherNote.startTimeMs > startTimeMs && otherNote.startTimeMs <= nowMs,
    );
    if (endTimeMs !== Infinity && !hasKeyRestarted) {
      this.port.sendMessage(encodeNoteOff(note), endTimeMs);
    }
  }

  private getNotesWithSameKey({ channel, note }: MidiNote): ScheduledNote[] {
    return this.notes.filter((other) => other.channel === channel && other.note === note);
  }
}
