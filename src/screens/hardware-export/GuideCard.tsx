import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HorizontalStack } from '../../components/HorizontalStack';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { isCableRoute } from '../../store/hardware/HardwareState';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { CABLE_INSTRUCTION } from './hardwareMessages';

type Guide = { icon: IconName; title: string; message: string };

const SAMPLER_GUIDE: Guide = {
  icon: 'tablet-landscape-outline',
  title: CABLE_INSTRUCTION,
  message:
    'Use a stereo cable, high volume and Do Not Disturb. Turn off mono audio and any equalizer.',
};

const SYNTH_GUIDE: Guide = {
  icon: 'laptop-outline',
  title: 'Load the file from a computer',
  message:
    'Add it as a user oscillator in Korg’s Librarian app. It fits only the model you choose here. The NTS-1 mkII is not supported.',
};

const CABLE_WIDTH = 3;

/** Says how the export reaches the device. */
export function GuideCard(): ReactNode {
  const palette = usePalette();
  const { isWide, isPhoneSized } = useLayout();
  const isSynth = useAppStore('hardware', (state) => state.target === 'synth');
  const isPattern = useAppStore('hardware', (state) => state.mapping !== null);
  const hasCable = useAppStore('hardware', (state) => isCableRoute(state.outputRoute));
  const { icon, title, message } = isSynth ? SYNTH_GUIDE : SAMPLER_GUIDE;

  // A pattern has more options, which take the illustration's space.
  if (!isWide || isPattern) {
    return (
      <Card style={styles.compactCard}>
        <ListRow
          icon={isPhoneSized ? undefined : 'hardware-chip-outline'}
          title={title}
          subtitle={message}
        />
      </Card>
    );
  }
  return (
    <Card isPadded>
      <HorizontalStack style={styles.illustration}>
        <IconTile icon={icon} size={64} />
        <View style={styles.cable}>
          <Svg width="100%" height={CABLE_WIDTH}>
            <Line
              x2="100%"
              y1="50%"
              y2="50%"
              stroke={isSynth || hasCable ? palette.accent : palette.placeholder}
              strokeWidth={CABLE_WIDTH}
              strokeDasharray={[CABLE_WIDTH, CABLE_WIDTH]}
            />
          </Svg>
        </View>
        <IconTile icon="hardware-chip-outline" size={64} />
      </HorizontalStack>
      <View style={styles.texts}>
        <AppText variant="header">{title}</AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { paddingVertical: SPACING.xs },
  illustration: { padding: SPACING.md },
  cable: { flex: 1 },
  texts: { gap: SPACING.xs },
});
