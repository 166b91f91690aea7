import type { Settings, ThemeName } from '../store/settings/Settings';

/** While following the system, light mode is Paper and dark mode is the chosen dark theme. */
export function resolveThemeName(
  { themeName, followsSystemTheme }: Pick<Settings, 'themeName' | 'followsSystemTheme'>,
  isSystemDark: boolean,
): ThemeName {
  if (!followsSystemTheme) return themeName;
  if (!isSystemDark) return 'paper';
  return themeName === 'paper' ? 'phosphor' : themeName;
}
