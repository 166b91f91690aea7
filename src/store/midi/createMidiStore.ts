import debounce from 'lodash.debounce';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SerialQueue } from '../../services/jobs/SerialQueue';
import { MidiNoteReceiver } from '../../services/midi/MidiNoteReceiver';
import { MidiNoteSender } from '../../services/midi/MidiNoteSender';
import type { MidiDevice, MidiDirection } from '../../services/midi/MidiPort';
import type { Services } from '../../services/Services';
import type { NoteInputStore } from '../note-input/createNoteInputStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import type { SettingsStore } from '../settings/createSettingsStore';

/** The setting that holds the id of the selected device. */
export const DEVICE_SETTING_NAMES = { input: 'midiIn', output: 'midiOut' } as const;

export type MidiConnection = {
  devices: readonly MidiDevice[];
  /** The selected device is `disconnected` while it is missing, `refused` if it did not open. */
  status: 'closed' | 'open' | 'disconnected' | 'refused';
  /** True until `ACTIVITY_DURATION_MS` after the latest message. */
  isActive: boolean;
};

export type MidiState = Record<MidiDirection, MidiConnection> & {
  /** Saves the choice. Selecting a refused device again retries it. */
  selectDevice(direction: MidiDirection, deviceId: string | null): void;
};

export type MidiStore = StoreApi<MidiState>;

type Dependencies = {
  services: Pick<Services, 'midiPort' | 'audioEngine' | 'system'>;
  settings: SettingsStore;
  playback: PlaybackStore;
  noteInput: NoteInputStore;
};

const INITIAL_CONNECTION: MidiConnection = { devices: [], status: 'closed', isActive: false };
const ACTIVITY_DURATION_MS = 350;

export function createMidiStore({
  services,
  settings,
  playback,
  noteInput,
}: Dependencies): MidiStore {
  const { midiPort, audioEngine, system } = services;
  const receiver = new MidiNoteReceiver(noteInput.getState());
  const sender = new MidiNoteSender(midiPort, audioEngine);
  const queue = new SerialQueue();
  const store = createStore<MidiState>()(() => ({
    input: INITIAL_CONNECTION,
    output: INITIAL_CONNECTION,
    selectDevice(direction, deviceId) {
      settings.getState().updateSettings({ [DEVICE_SETTING_NAMES[direction]]: deviceId });
      updateDevices();
    },
  }));

  function updateConnection(direction: MidiDirection, changes: Partial<MidiConnection>): void {
    store.setState((state) => ({ [direction]: { ...state[direction], ...changes } }));
  }

  function createActivityReporter(direction: MidiDirection): () => void {
    const scheduleIdle = debounce(
      () => updateConnection(direction, { isActive: false }),
      ACTIVITY_DURATION_MS,
    );
    return () => {
      if (!store.getState()[direction].isActive) updateConnection(direction, { isActive: true });
      scheduleIdle();
    };
  }

  async function openSelectedDevice(direction: MidiDirection): Promise<void> {
    const devices = await midiPort.getDevices(direction);
    const selectedId = settings.getState()[DEVICE_SETTING_NAMES[direction]];
    const device = devices.find(({ id }) => id === selectedId);
    if (device?.isOpen) return updateConnection(direction, { devices, status: 'open' });

    if (direction === 'input') receiver.resetInput();
    else sender.stopNotes();
    const isMissing = selectedId !== null && !device;
    updateConnection(direction, { devices, status: isMissing ? 'disconnected' : 'closed' });
    await midiPort.closeDevice(direction);
    if (!device) return;

    await midiPort.openDevice(direction, device.id);
    if (direction === 'output') sender.silenceUsedChannels();
    updateConnection(direction, { status: 'open' });
  }

  function updateDevices(): void {
    for (const direction of ['input', 'output'] as const) {
      queue
        .runTask(() => openSelectedDevice(direction))
        .catch(() => updateConnection(direction, { status: 'refused' }));
    }
  }

  midiPort.addDevicesListener(updateDevices);
  settings.subscribe((state, previousState) => {
    if (state.isLoaded && !previousState.isLoaded) updateDevices();
  });
  // Another app may have released a refused device in the meantime.
  system.addForegroundListener((isForeground) => {
    if (isForeground) updateDevices();
  });

  const reportInputActivity = createActivityReporter('input');
  midiPort.addInputListener((bytes, timeMs) => {
    const hasMessage = receiver.receiveBytes(bytes, timeMs, settings.getState().midiInChannel);
    if (hasMessage) reportInputActivity();
  });

  const reportOutputActivity = createActivityReporter('output');
  const { addPlaybackListener } = playback.getState();
  addPlaybackListener('rewind', (timeMs) => sender.withdrawEvents(timeMs));
  addPlaybackListener('stop', () => sender.stopNotes());
  addPlaybackListener('note', (event) => {
    if (store.getState().output.status !== 'open') return;
    sender.sendNoteEvent(event, settings.getState().midiChannel);
    reportOutputActivity();
  });

  return store;
}
