import { type ReactNode, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Sheet } from '../../components/overlays/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Touchable } from '../../components/Touchable';
import { CHANNEL_COUNTS, type ChannelCount } from '../../core/mod-format/Module';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../theme/createStyleHook';
import { getTint } from '../../theme/palettes';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useEditorNavigation } from './useEditorNavigation';

const CHANNEL_COUNT_DESCRIPTIONS: Record<ChannelCount, string> = {
  4: 'Classic Amiga',
  6: 'More room',
  8: 'Full band',
};

export function NewModuleSheet({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const defaultChannelCount = useAppStore('settings', (settings) => settings.defaultChannelCount);
  const [channelCount, setChannelCount] = useState(defaultChannelCount);
  const [hasPresetSamples, setHasPresetSamples] = useState(true);
  const [isCreating, setIsCreating] = useState(false);
  const { createModule } = useActions('library');
  const showEditorWhen = useEditorNavigation();

  async function submitForm(): Promise<void> {
    setIsCreating(true);
    await showEditorWhen(createModule({ channelCount, hasPresetSamples }));
    onClose();
  }

  return (
    <Sheet title="New module" onClose={onClose}>
      <HorizontalStack role="radiogroup">
        {CHANNEL_COUNTS.map((count) => (
          <ChannelCountTile
            key={count}
            channelCount={count}
            isChecked={count === channelCount}
            onPress={() => setChannelCount(count)}
          />
        ))}
      </HorizontalStack>
      <SwitchRow
        title="Starter sounds"
        subtitle="Drums, bass and leads in slots 01 to 08"
        isOn={hasPresetSamples}
        onChange={setHasPresetSamples}
        style={styles.switchRow}
      />
      <Button
        label="Create"
        variant="primary"
        shape="largePill"
        isBusy={isCreating}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}

type TileProps = { channelCount: ChannelCount; isChecked: boolean; onPress: () => void };

function ChannelCountTile({ channelCount, isChecked, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const color = isChecked ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={`${channelCount} channels`}
      aria-checked={isChecked}
      style={[styles.tile, isChecked && styles.checkedTile]}
      onPress={onPress}
    >
      <AppText variant="largeTitle" color={color} isCompact>
        {channelCount}
      </AppText>
      <AppText variant="button" color={color} isCompact>
        channels
      </AppText>
      <AppText variant="caption" color={isChecked ? 'accent' : 'textMuted'} isCompact>
        {CHANNEL_COUNT_DESCRIPTIONS[channelCount]}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: palette.surfaceRaised,
    backgroundColor: palette.surfaceRaised,
  },
  checkedTile: { borderColor: palette.accent, backgroundColor: getTint(palette.accent) },
  switchRow: { marginHorizontal: -SPACING.md },
}));
