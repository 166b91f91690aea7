import { MidiNoteReceiver } from './MidiNoteReceiver';

let target, receiver;

beforeEach(() => {
  target = { pressNote: jest.fn(), releaseNote: jest.fn() };
  receiver = new MidiNoteReceiver(target);
  receiver.receiveBytes(Uint8Array.of(0x90, 60, 100), 1234, 1);
});

test('a press carries its velocity and time', () => {
  expect(target.pressNote).toHaveBeenCalledWith(60, { velocity: 100, timeMs: 1234 });
});

test('a note on another channel counts as activity but is not pressed', () => {
  expect(receiver.receiveBytes(Uint8Array.of(0x91, 62, 100), 0, 1)).toBe(true);
  expect(target.pressNote).toHaveBeenCalledTimes(1);
});

test('a held note is released after the input channel has changed', () => {
  receiver.receiveBytes(Uint8Array.of(0x80, 60, 0), 0, 2);
  expect(target.releaseNote).toHaveBeenCalledWith(60);
});

test('other notes, channels and controllers do not release a held note', () => {
  receiver.receiveBytes(Uint8Array.of(0x80, 62, 0, 0x81, 60, 0, 0xb0, 60, 0), 0, null);
  expect(target.releaseNote).not.toHaveBeenCalled();
});

test('All Notes Off releases a held note', () => {
  receiver.receiveBytes(Uint8Array.of(0xb0, 123, 0), 0, 1);
  expect(target.releaseNote).toHaveBeenCalledWith(60);
});

test('a reset releases a held note', () => {
  receiver.resetInput();
  expect(target.releaseNote).toHaveBeenCalledWith(60);
});
