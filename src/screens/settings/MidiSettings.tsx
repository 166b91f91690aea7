import type { ReactNode } from 'react';

import type { Option } from '../../components/OptionList';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { createRange } from '../../core/common/numbers';
import { getTrackChannel, MIDI_CHANNEL_COUNT } from '../../core/midi/midiMessages';
import { CHANNEL_COUNTS } from '../../core/mod-format/Module';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { MidiDirection } from '../../services/midi/MidiPort';
import { DEVICE_SETTING_NAMES, type MidiConnection } from '../../store/midi/createMidiStore';
import { MidiActivityTile } from './MidiActivityTile';
import { OptionRow } from './OptionRow';

const LAST_TRACK_INDEX = Math.max(...CHANNEL_COUNTS) - 1;

const CHANNEL_OPTIONS = createRange(MIDI_CHANNEL_COUNT).map((index) => ({
  value: index + 1,
  label: `Channel ${index + 1}`,
}));
const INPUT_CHANNEL_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'All' },
  ...CHANNEL_OPTIONS,
];

const TEXTS_BY_DIRECTION = {
  input: { title: 'MIDI in', purpose: 'Play and record notes', example: 'keyboard' },
  output: { title: 'MIDI out', purpose: 'Send notes during playback', example: 'instrument' },
};

const WARNING_BY_STATUS: Partial<Record<MidiConnection['status'], string>> = {
  disconnected: 'Plug the device in again, or choose another',
  refused: 'Can’t connect. Close other MIDI apps',
};

export function MidiSettings(): ReactNode {
  const { updateSettings, ...settings } = useAppStore('settings', (state) => state);
  return (
    <RowGroup title="MIDI">
      <DeviceRow direction="input" />
      <OptionRow
        icon="funnel-outline"
        title="Input channel"
        subtitle="Which notes to listen to"
        options={INPUT_CHANNEL_OPTIONS}
        value={settings.midiInChannel}
        onChange={(midiInChannel) => updateSettings({ midiInChannel })}
      />
      <SwitchRow
        icon="speedometer-outline"
        title="Record velocity"
        subtitle="Writes how hard you play as Cxx"
        isOn={settings.midiVelocityEnabled}
        onChange={(midiVelocityEnabled) => updateSettings({ midiVelocityEnabled })}
      />
      <DeviceRow direction="output" />
      <OptionRow
        icon="git-branch-outline"
        title="Output channel"
        subtitle={describeTrackChannels(settings.midiChannel)}
        options={CHANNEL_OPTIONS}
        value={settings.midiChannel}
        onChange={(midiChannel) => updateSettings({ midiChannel })}
      />
    </RowGroup>
  );
}

function DeviceRow({ direction }: { direction: MidiDirection }): ReactNode {
  const { selectDevice } = useActions('midi');
  const devices = useAppStore('midi', (state) => state[direction].devices);
  const status = useAppStore('midi', (state) => state[direction].status);
  const selectedId = useAppStore('settings', (state) => state[DEVICE_SETTING_NAMES[direction]]);
  const { title, purpose, example } = TEXTS_BY_DIRECTION[direction];
  const hint = devices.length > 0 ? purpose : `No devices found. Plug in a MIDI ${example}`;
  const warning = WARNING_BY_STATUS[status];

  const options: Option<string | null>[] = [
    { value: null, label: 'None' },
    ...devices.map(({ id, name }) => ({ value: id, label: name || 'MIDI device' })),
  ];
  if (!options.some(({ value }) => value === selectedId)) {
    options.push({ value: selectedId, label: 'Disconnected', description: 'Your last device' });
  }

  return (
    <OptionRow
      leading={<MidiActivityTile direction={direction} />}
      title={title}
      subtitle={warning ?? hint}
      subtitleColor={warning ? 'warning' : undefined}
      options={options}
      value={selectedId}
      onChange={(deviceId) => selectDevice(direction, deviceId)}
    />
  );
}

function describeTrackChannels(baseChannel: number): string {
  const lastChannel = getTrackChannel(baseChannel, LAST_TRACK_INDEX);
  const wrapNote = lastChannel < baseChannel ? `, wrapping after ${MIDI_CHANNEL_COUNT}` : '';
  return `Tracks use channels ${baseChannel} to ${lastChannel}${wrapNote}`;
}
