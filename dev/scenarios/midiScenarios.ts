import { encodeNoteOff, encodeNoteOn } from '../../src/core/midi/midiMessages';
import type { PreviewServices } from '../createPreviewServices';
import { FAKE_MIDI_KEYBOARD, FAKE_MIDI_SYNTH } from '../fakes/FakeMidiPort';
import { type Scenarios, storeSettings } from './Scenario';

const ARPEGGIO_NOTES = [48, 52, 55, 60];
const ARPEGGIO_VELOCITY = 96;
const NOTE_INTERVAL_MS = 600;

function selectDevices(services: PreviewServices): Promise<void> {
  return storeSettings(services, { midiIn: FAKE_MIDI_KEYBOARD, midiOut: FAKE_MIDI_SYNTH });
}

function connectDevices(services: PreviewServices): Promise<void> {
  services.midiPort.plugDevice('input', FAKE_MIDI_KEYBOARD);
  services.midiPort.plugDevice('input', FAKE_MIDI_SYNTH);
  services.midiPort.plugDevice('output', FAKE_MIDI_SYNTH);
  return selectDevices(services);
}

function startArpeggio({ midiPort }: PreviewServices): void {
  let stepIndex = 0;
  setInterval(() => {
    const note = { channel: 1, note: ARPEGGIO_NOTES[stepIndex++ % ARPEGGIO_NOTES.length] };
    midiPort.receiveBytes(...encodeNoteOn(note, ARPEGGIO_VELOCITY));
    setTimeout(() => midiPort.receiveBytes(...encodeNoteOff(note)), NOTE_INTERVAL_MS / 2);
  }, NOTE_INTERVAL_MS);
}

export const MIDI_SCENARIOS: Scenarios = {
  'midi-connected': connectDevices,
  'midi-disconnected': selectDevices,
  'midi-playing': (services) => {
    startArpeggio(services);
    return connectDevices(services);
  },
  'midi-refusing': (services) => {
    services.midiPort.isRefusing = true;
    return connectDevices(services);
  },
};
