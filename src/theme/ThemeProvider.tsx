import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { type Palette, PALETTES } from './palettes';
import { resolveThemeName } from './resolveThemeName';

const PaletteContext = createContext<Palette>(PALETTES.phosphor);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isSystemDark = useColorScheme() === 'dark';
  const themeName = useAppStore('settings', (settings) => resolveThemeName(settings, isSystemDark));
  return <PaletteContext value={PALETTES[themeName]}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useIsDarkTheme(): boolean {
  return usePalette() !== PALETTES.paper;
}
