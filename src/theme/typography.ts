import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { StyleSheet, type TextStyle } from 'react-native';

/** Each weight is its own family; `fontWeight` would make Android fall back to the system font. */
export const FONT_FILES = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
};

const MEDIUM: TextStyle = { fontFamily: 'PlusJakartaSans_500Medium' };
const SEMIBOLD: TextStyle = { fontFamily: 'PlusJakartaSans_600SemiBold' };
const BOLD: TextStyle = { fontFamily: 'PlusJakartaSans_700Bold' };
const MONO: TextStyle = { fontFamily: 'JetBrainsMono_500Medium' };
const MONO_BOLD: TextStyle = { fontFamily: 'JetBrainsMono_700Bold' };

export const TEXT_STYLES = StyleSheet.create({
  largeTitle: { ...BOLD, fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  title: { ...BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  header: { ...BOLD, fontSize: 17, lineHeight: 22 },
  row: { ...SEMIBOLD, fontSize: 15, lineHeight: 20 },
  button: { ...BOLD, fontSize: 14, lineHeight: 20 },
  body: { ...MEDIUM, fontSize: 14, lineHeight: 20 },
  tool: { ...SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { ...MEDIUM, fontSize: 12, lineHeight: 17 },
  label: { ...SEMIBOLD, fontSize: 11, lineHeight: 14 },
  overline: {
    ...SEMIBOLD,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  monoCaption: { ...MONO, fontSize: 12, lineHeight: 16 },
  mono: { ...MONO_BOLD, fontSize: 13, lineHeight: 18 },
  monoValue: { ...MONO_BOLD, fontSize: 16, lineHeight: 20 },
  monoTitle: { ...MONO_BOLD, fontSize: 28, lineHeight: 36 },
  monoDisplay: { ...MONO_BOLD, fontSize: 52, lineHeight: 64 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
