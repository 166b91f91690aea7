import type { ReactNode } from 'react';

import type { Option } from '../../components/OptionList';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { CHANNEL_COUNTS } from '../../core/mod-format/Module';
import { useAppStore } from '../../hooks/useAppStore';
import type { Settings } from '../../store/settings/Settings';
import { OptionRow } from './OptionRow';
import { SoundRow } from './SoundRow';

const CHANNEL_COUNT_OPTIONS = CHANNEL_COUNTS.map((value) => ({
  value,
  label: `${value} channels`,
}));

const KEYBOARD_LAYOUT_OPTIONS: Option<Settings['keyboardLayout']>[] = [
  { value: 'tablet', label: 'Tablet', description: 'Needs no function keys' },
  { value: 'protracker', label: 'ProTracker', description: 'The shortcuts of the Amiga original' },
];

export function EditorSettings(): ReactNode {
  const { updateSettings, ...settings } = useAppStore('settings', (state) => state);
  return (
    <RowGroup title="Editor">
      <OptionRow
        icon="grid-outline"
        title="Default channels"
        subtitle="For new modules"
        options={CHANNEL_COUNT_OPTIONS}
        value={settings.defaultChannelCount}
        onChange={(defaultChannelCount) => updateSettings({ defaultChannelCount })}
      />
      <OptionRow
        icon="keypad-outline"
        title="Keyboard layout"
        subtitle="For hardware keyboards"
        options={KEYBOARD_LAYOUT_OPTIONS}
        value={settings.keyboardLayout}
        onChange={(keyboardLayout) => updateSettings({ keyboardLayout })}
      />
      <SwitchRow
        icon="layers-outline"
        title="Shadow rows"
        subtitle="Show the previous and next pattern"
        isOn={settings.shadowRows}
        onChange={(shadowRows) => updateSettings({ shadowRows })}
      />
      <SoundRow />
    </RowGroup>
  );
}
