import { createNanoEvents } from 'nanoevents';

import type { MidiMessage, MidiNote } from '../../src/core/midi/midiMessages';
import { MidiParser } from '../../src/core/midi/MidiParser';
import type { MidiDevice, MidiDirection, MidiPort } from '../../src/services/midi/MidiPort';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export const FAKE_MIDI_KEYBOARD = 'USB keyboard';
export const FAKE_MIDI_SYNTH = 'Desktop synthesizer MIDI 1';

type Events = { input: (bytes: Uint8Array, timeMs: number) => void; devices: () => void };
type TimedMessage = MidiMessage & { timeMs: number };

/** Starts without devices. A device's id is its name, and the clock is `performance.now`. */
export class FakeMidiPort implements MidiPort {
  /** Fails to open any device. */
  isRefusing = false;
  /** How long before its time a message is out of reach of a flush; negative for a late driver. */
  deliveryLeadMs = 0;
  private outputMessages: TimedMessage[] = [];
  private readonly devices: Record<MidiDirection, MidiDevice[]> = { input: [], output: [] };
  private readonly events = createNanoEvents<Events>();

  async getDevices(direction: MidiDirection): Promise<MidiDevice[]> {
    return this.devices[direction].map((device) => ({ ...device }));
  }

  async openDevice(direction: MidiDirection, deviceId: string): Promise<void> {
    const device = this.devices[direction].find(({ id }) => id === deviceId);
    if (!device || this.isRefusing) throw new Error(`device ${deviceId} cannot be opened`);
    device.isOpen = true;
  }

  async closeDevice(direction: MidiDirection): Promise<void> {
    for (const device of this.devices[direction]) device.isOpen = false;
  }

  sendMessage(bytes: Uint8Array, timeMs: number): void {
    if (!this.hasOpenDevice('output')) return;
    const [message] = new MidiParser().parseBytes(bytes);
    this.outputMessages.push({ ...message, timeMs: Math.max(timeMs, performance.now()) });
  }

  flushOutput(): void {
    const deliveredTimeMs = performance.now() + this.deliveryLeadMs;
    this.outputMessages = this.outputMessages.filter(({ timeMs }) => timeMs <= deliveredTimeMs);
  }

  addInputListener(listener: Events['input']): Unsubscribe {
    return this.events.on('input', listener);
  }

  addDevicesListener(listener: () => void): Unsubscribe {
    return this.events.on('devices', listener);
  }

  plugDevice(direction: MidiDirection, name: string): void {
    this.devices[direction].push({ id: name, name, isOpen: false });
    this.events.emit('devices');
  }

  unplugDevices(direction: MidiDirection): void {
    if (direction === 'output') this.flushOutput();
    this.devices[direction] = [];
    this.events.emit('devices');
  }

  /** Delivers bytes from the open input device. */
  receiveBytes(...bytes: number[]): void {
    if (!this.hasOpenDevice('input')) return;
    this.events.emit('input', Uint8Array.from(bytes), performance.now());
  }

  /** Returns what the output device has received so far, in order of arrival. */
  getDeliveredMessages(): TimedMessage[] {
    return this.outputMessages
      .filter(({ timeMs }) => timeMs <= performance.now())
      .sort((first, second) => first.timeMs - second.timeMs);
  }

  getSoundingNotes(): MidiNote[] {
    let notes: MidiNote[] = [];
    for (const message of this.getDeliveredMessages()) {
      notes = notes.filter(
        ({ channel, note }) =>
          channel !== message.channel || ('note' in message && note !== message.note),
      );
      if (message.kind === 'noteOn') notes.push({ channel: message.channel, note: message.note });
    }
    return notes;
  }

  private hasOpenDevice(direction: MidiDirection): boolean {
    return this.devices[direction].some(({ isOpen }) => isOpen);
  }
}
