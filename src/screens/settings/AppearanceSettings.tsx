import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { HorizontalStack } from '../../components/HorizontalStack';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { THEME_NAMES, type ThemeName } from '../../store/settings/Settings';
import { resolveThemeName } from '../../theme/resolveThemeName';
import { SPACING } from '../../theme/tokens';
import { ThemeSwatch } from './ThemeSwatch';

export function AppearanceSettings(): ReactNode {
  const followsSystemTheme = useAppStore('settings', (settings) => settings.followsSystemTheme);
  const { updateSettings } = useActions('settings');
  const isSystemDark = useColorScheme() === 'dark';

  /** A theme that the system's mode would override stops following the system. */
  function selectTheme(themeName: ThemeName): void {
    const isApplied =
      resolveThemeName({ themeName, followsSystemTheme }, isSystemDark) === themeName;
    updateSettings({ themeName, followsSystemTheme: followsSystemTheme && isApplied });
  }

  return (
    <RowGroup title="Appearance">
      <HorizontalStack role="radiogroup" style={styles.swatches}>
        {THEME_NAMES.map((themeName) => (
          <ThemeSwatch
            key={themeName}
            themeName={themeName}
            onPress={() => selectTheme(themeName)}
          />
        ))}
      </HorizontalStack>
      <SwitchRow
        icon="contrast-outline"
        title="Follow system"
        subtitle="Paper in light mode, dark otherwise"
        isOn={followsSystemTheme}
        onChange={(isOn) => updateSettings({ followsSystemTheme: isOn })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ swatches: { padding: SPACING.lg, paddingBottom: SPACING.md } });
