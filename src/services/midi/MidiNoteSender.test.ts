import fc from 'fast-check';

import { FAKE_MIDI_SYNTH, FakeMidiPort } from '../../../dev/fakes/FakeMidiPort';
import { MAX_EARLY_DELIVERY_MS, MidiNoteSender } from './MidiNoteSender';

let port, sender;

function createSender() {
  jest.useFakeTimers();
  port = new FakeMidiPort();
  port.plugDevice('output', FAKE_MIDI_SYNTH);
  void port.openDevice('output', FAKE_MIDI_SYNTH);
  sender = new MidiNoteSender(port, { getTimeMs: () => performance.now() });
}

function sendNote(timeMs, note, { channelIndex = 0, volume = 64, baseChannel = 1 } = {}) {
  sender.sendNoteEvent({ timeMs, channelIndex, note, volume }, baseChannel);
}

/** Lets every scheduled message arrive, and returns lines such as `100 noteOn 60`. */
function getMessageLog() {
  jest.advanceTimersByTime(1000);
  return port.getDeliveredMessages().map(({ timeMs, kind, note }) => `${timeMs} ${kind} ${note}`);
}

beforeEach(createSender);
afterEach(() => jest.useRealTimers());

test("a note ends when the track's next note starts", () => {
  sendNote(100, 60);
  sendNote(200, 62);
  expect(getMessageLog()).toEqual(['100 noteOn 60', '200 noteOff 60', '200 noteOn 62']);
});

test('channels wrap after 16', () => {
  for (const channelIndex of [0, 1, 2]) sendNote(0, 60, { channelIndex, baseChannel: 15 });
  expect(port.getSoundingNotes().map(({ channel }) => channel)).toEqual([15, 16, 1]);
});

test.each([
  [1, 2],
  [64, 127],
])('volume %i is velocity %i', (volume, velocity) => {
  sendNote(0, 60, { volume });
  expect(port.getDeliveredMessages()).toMatchObject([{ velocity }]);
});

test('a note ends on its own channel after the base channel has changed', () => {
  sendNote(0, 60, { baseChannel: 1 });
  sendNote(0, 62, { baseChannel: 9 });
  expect(port.getSoundingNotes()).toEqual([{ channel: 9, note: 62 }]);
});

test('a rewind keeps earlier events and withdraws later ones', () => {
  sendNote(100, 60);
  sendNote(300, 62);
  sender.withdrawEvents(200);
  sendNote(400, 64);
  expect(getMessageLog()).toEqual(['100 noteOn 60', '400 noteOff 60', '400 noteOn 64']);
});

test('a rewind does not cut a repeated note that has just started', () => {
  sendNote(0, 60);
  sendNote(100, 60);
  jest.advanceTimersByTime(110);
  sender.withdrawEvents(150);
  expect(port.getSoundingNotes()).toHaveLength(1);
});

test('stopping ends the sounding note and drops the queued one', () => {
  sendNote(0, 60);
  sendNote(300, 62);
  jest.advanceTimersByTime(50);
  sender.stopNotes();
  expect(getMessageLog()).toEqual(['0 noteOn 60', '50 noteOff 60']);
});

test('no sequence of notes, rewinds and stops leaves a note sounding', () => {
  const step = fc.record({
    action: fc.constantFrom('note', 'note', 'note', 'wait', 'rewind', 'stop'),
    durationMs: fc.integer({ min: 0, max: 120 }),
    clockErrorMs: fc.integer({ min: -2, max: 2 }),
    note: fc.constantFrom(null, 60, 62),
    channelIndex: fc.integer({ min: 0, max: 1 }),
    baseChannel: fc.integer({ min: 1, max: 2 }),
  });
  const steps = fc.array(step, { maxLength: 40, size: 'max' });
  const deliveryLeadMs = fc.integer({ min: -10, max: MAX_EARLY_DELIVERY_MS });

  const property = fc.property(steps, deliveryLeadMs, (stepList, leadMs) => {
    createSender();
    port.deliveryLeadMs = leadMs;
    let queueTimeMs = 0;
    for (const { action, durationMs, clockErrorMs, note, ...options } of stepList) {
      const nowMs = performance.now();
      if (action === 'wait') jest.advanceTimersByTime(durationMs);
      else queueTimeMs = (action === 'note' ? Math.max(queueTimeMs, nowMs) : nowMs) + durationMs;
      if (action === 'note') sendNote(queueTimeMs + clockErrorMs, note, options);
      if (action === 'rewind') sender.withdrawEvents(queueTimeMs);
      if (action === 'stop') sender.stopNotes();
    }
    sender.stopNotes();
    jest.advanceTimersByTime(10_000);
    expect(port.getSoundingNotes()).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
