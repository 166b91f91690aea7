import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { ThemeName } from '../../store/settings/Settings';
import { PALETTES } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

const THEME_LABELS: Record<ThemeName, string> = {
  phosphor: 'Phosphor',
  workbench: 'Workbench',
  mono: 'Mono',
  paper: 'Paper',
};

const BARS = [
  { width: '40%', opacity: 0.4 },
  { width: '100%', opacity: 1 },
  { width: '60%', opacity: 0.6 },
] as const;

type Props = { themeName: ThemeName; onPress: () => void };

export function ThemeSwatch({ themeName, onPress }: Props): ReactNode {
  const activePalette = usePalette();
  const palette = PALETTES[themeName];
  const isActive = palette === activePalette;
  const borderColor = isActive ? activePalette.accent : activePalette.border;

  return (
    <Touchable role="radio" aria-checked={isActive} onPress={onPress} style={styles.swatch}>
      <View style={[styles.preview, { backgroundColor: palette.background, borderColor }]}>
        {BARS.map((bar) => (
          <View key={bar.width} style={[styles.bar, bar, { backgroundColor: palette.accent }]} />
        ))}
      </View>
      <AppText variant="label" color={isActive ? 'text' : 'textMuted'} isCentered isCompact>
        {THEME_LABELS[themeName]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatch: { flex: 1, gap: 6 },
  preview: { padding: 14, gap: SPACING.xs, borderRadius: RADIUS.tool, borderWidth: 2 },
  bar: { height: 7, borderRadius: RADIUS.pill },
});
