import { midiPortModule } from '../../../modules/midi-port';
import { createDeviceMidiPort } from './createDeviceMidiPort';

jest.mock('../../../modules/midi-port', () => {
  const events = require('nanoevents').createNanoEvents();
  return {
    midiPortModule: {
      getDevices: jest.fn(),
      openDevice: jest.fn(),
      closeDevice: jest.fn(),
      sendMessage: jest.fn(),
      flushOutput: jest.fn(),
      addListener: (name, listener) => ({ remove: events.on(name, listener) }),
      emit: (name, event) => events.emit(name, event),
    },
  };
});

const NOTE_ON = Uint8Array.of(0x90, 60, 100);
const port = createDeviceMidiPort();

test.each([
  ['getDevices', ['input']],
  ['openDevice', ['output', '42']],
  ['closeDevice', ['output']],
  ['sendMessage', [NOTE_ON, 12.5]],
  ['flushOutput', []],
])('%s reaches the native module', (methodName, parameters) => {
  port[methodName](...parameters);
  expect(midiPortModule[methodName]).toHaveBeenCalledWith(...parameters);
});

test('input arrives with its timestamp', () => {
  const listener = jest.fn();
  port.addInputListener(listener);
  midiPortModule.emit('onMidiInput', { bytes: NOTE_ON, timeMs: 12.5 });
  expect(listener).toHaveBeenCalledWith(NOTE_ON, 12.5);
});

test('device changes are reported until the listener is removed', () => {
  const listener = jest.fn();
  const removeListener = port.addDevicesListener(listener);
  midiPortModule.emit('onMidiDevicesChange');
  removeListener();
  midiPortModule.emit('onMidiDevicesChange');
  expect(listener).toHaveBeenCalledTimes(1);
});
