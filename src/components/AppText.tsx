import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

const MAX_FONT_SCALE = 2;
const MAX_COMPACT_FONT_SCALE = 1.2;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For controls of fixed size: one line that grows only a little with the system's text size. */
  isCompact?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isCompact,
  style,
  ...textProps
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <Text
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
