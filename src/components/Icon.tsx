import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
