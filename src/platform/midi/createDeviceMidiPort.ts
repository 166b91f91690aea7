import { midiPortModule } from '../../../modules/midi-port';
import type { MidiPort } from '../../services/midi/MidiPort';

export function createDeviceMidiPort(): MidiPort {
  return {
    getDevices: (direction) => midiPortModule.getDevices(direction),
    openDevice: (direction, deviceId) => midiPortModule.openDevice(direction, deviceId),
    closeDevice: (direction) => midiPortModule.closeDevice(direction),
    sendMessage: (bytes, timeMs) => midiPortModule.sendMessage(bytes, timeMs),
    flushOutput: () => midiPortModule.flushOutput(),
    addInputListener(listener) {
      const subscription = midiPortModule.addListener('onMidiInput', ({ bytes, timeMs }) =>
        listener(bytes, timeMs),
      );
      return () => subscription.remove();
    },
    addDevicesListener(listener) {
      const subscription = midiPortModule.addListener('onMidiDevicesChange', listener);
      return () => subscription.remove();
    },
  };
}
