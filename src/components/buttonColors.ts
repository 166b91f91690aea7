import { type ColorName, getTint, type Palette } from '../theme/palettes';

export type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger' | 'destructive';

type ButtonColors = { backgroundColor: string; contentColor: ColorName };

export function getButtonColors(variant: ButtonVariant, palette: Palette): ButtonColors {
  switch (variant) {
    case 'primary':
      return { backgroundColor: palette.accent, contentColor: 'onAccent' };
    case 'secondary':
      return { backgroundColor: palette.surfaceRaised, contentColor: 'text' };
    case 'tinted':
      return { backgroundColor: getTint(palette.accent), contentColor: 'accent' };
    case 'plain':
      return { backgroundColor: 'transparent', contentColor: 'text' };
    case 'danger':
      return { backgroundColor: palette.danger, contentColor: 'onAccent' };
    case 'destructive':
      return { backgroundColor: palette.surfaceRaised, contentColor: 'danger' };
  }
}
