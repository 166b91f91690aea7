import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { SampleThumbnail } from '../../../components/SampleThumbnail';
import { useActions } from '../../../hooks/useAppStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { getTint } from '../../../theme/palettes';
import { usePalette } from '../../../theme/ThemeProvider';
import { RADIUS } from '../../../theme/tokens';
import { describeSlot } from '../describeSample';
import { useCurrentSample } from '../useCurrentSample';
import { useSourceActions } from '../useSourceActions';
import type { OpenSheet } from './SampleSheetName';

type Props = { onOpenSheet: OpenSheet; onClose: () => void };

export function SlotSheet({ onOpenSheet, onClose }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { sampleNumber, sample } = useCurrentSample();
  const { copyToAudioClipboard, shareAsWav, clearSlot } = useActions('sampleEditor');
  const hasData = sample.data.length > 0;

  const actions: SheetAction[] = [
    ...useSourceActions(onOpenSheet),
    { label: 'Rename', icon: 'pencil-outline', onPress: () => onOpenSheet('rename') },
  ];
  if (hasData) {
    actions.push(
      {
        label: 'Copy to audio clipboard',
        icon: 'copy-outline',
        onPress: () => void copyToAudioClipboard(),
      },
      { label: 'Share as WAV', icon: 'share-outline', onPress: () => void shareAsWav() },
    );
  }
  if (hasData || sample.name !== '') {
    actions.push({
      label: 'Clear',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: clearSlot,
    });
  }

  return (
    <ActionSheet
      {...describeSlot(sample, sampleNumber)}
      leading={
        <View style={styles.artwork}>
          <SampleThumbnail sample={sample} width={33} height={26} color={palette.accent} />
        </View>
      }
      actions={actions}
      onClose={onClose}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  artwork: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.artwork,
    backgroundColor: getTint(palette.accent),
  },
}));
