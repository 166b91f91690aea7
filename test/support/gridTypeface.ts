import { readFileSync } from 'node:fs';

const FONT_PATH =
  'node_modules/@expo-google-fonts/jetbrains-mono/500Medium/JetBrainsMono_500Medium.ttf';

/** Skia's Jest mock loads no fonts, and the grid draws nothing without one. */
export function loadGridTypeface() {
  const skiaMock = jest.requireMock('@shopify/react-native-skia');
  const { Data, Typeface } = skiaMock.Skia;
  const fontData = Data.fromBytes(new Uint8Array(readFileSync(FONT_PATH)));
  jest.spyOn(skiaMock, 'useTypeface').mockReturnValue(Typeface.MakeFreeTypeFaceFromData(fontData));
}
