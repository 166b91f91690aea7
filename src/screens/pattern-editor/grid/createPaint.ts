import { Skia, type SkPaint } from '@shopify/react-native-skia';

export function createPaint(color: string, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}
