import type { Unsubscribe } from '../Unsubscribe';

/** From the app's side: an input is a keyboard, an output is a synthesizer. */
export type MidiDirection = 'input' | 'output';

export type MidiDevice = {
  /** Stays the same when the device is plugged in again. */
  id: string;
  name: string;
  /** False again after the device was unplugged. */
  isOpen: boolean;
};

/** Moves MIDI 1.0 bytes. Every `timeMs` is on the clock of `AudioEngine.getTimeMs`. */
export interface MidiPort {
  getDevices(direction: MidiDirection): Promise<MidiDevice[]>;
  /** Call `closeDevice` first. Rejects when the device is missing or used by another app. */
  openDevice(direction: MidiDirection, deviceId: string): Promise<void>;
  /** Sends the messages that are due, then closes. Does nothing without an open device. */
  closeDevice(direction: MidiDirection): Promise<void>;
  /**
   * Schedules one three-byte channel message. Messages with the same time keep their order. Does
   * nothing without an open output.
   */
  sendMessage(bytes: Uint8Array, timeMs: number): void;
  /** Discards the scheduled messages that have not been handed to the device yet. */
  flushOutput(): void;
  /** `bytes` can hold several messages, or part of one. */
  addInputListener(listener: (bytes: Uint8Array, timeMs: number) => void): Unsubscribe;
  /** Fires when a device is plugged in or unplugged. */
  addDevicesListener(listener: () => void): Unsubscribe;
}
