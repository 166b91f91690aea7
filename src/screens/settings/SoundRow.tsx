import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { DisclosureRow } from '../../components/DisclosureRow';
import { type Option, OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/overlays/Sheet';
import { SliderField } from '../../components/SliderField';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { Settings } from '../../store/settings/Settings';
import { SPACING } from '../../theme/tokens';

const SOUND_MODEL_OPTIONS: Option<Settings['soundModel']>[] = [
  { value: 'a500', label: 'Amiga 500', description: 'Warm, with softened highs' },
  { value: 'a1200', label: 'Amiga 1200', description: 'Bright and crunchy' },
  { value: 'linear', label: 'Smooth', description: 'Clean, like a PC tracker' },
];

export function SoundRow(): ReactNode {
  const soundModel = useAppStore('settings', (settings) => settings.soundModel);
  const stereoWidth = useAppStore('settings', (settings) => settings.stereoWidth);
  const { updateSettings } = useActions('settings');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <DisclosureRow
        icon="headset-outline"
        title="Sound"
        subtitle="Filter and stereo width"
        value={SOUND_MODEL_OPTIONS.find((option) => option.value === soundModel)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Sound"
          subtitle="For playback and exported audio"
          contentLayout="rows"
          onClose={() => setIsSheetOpen(false)}
        >
          <OptionList
            options={SOUND_MODEL_OPTIONS}
            value={soundModel}
            onChange={(value) => updateSettings({ soundModel: value })}
          />
          <SliderField
            label="Stereo width"
            value={Math.round(stereoWidth * 100)}
            minimum={0}
            maximum={100}
            step={5}
            formatValue={(percent) => (percent === 0 ? 'Mono' : `${percent}%`)}
            onChange={(percent) => updateSettings({ stereoWidth: percent / 100 })}
            style={styles.slider}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
