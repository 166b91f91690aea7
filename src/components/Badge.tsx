import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, getTint } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { HorizontalStack } from './HorizontalStack';
import { Icon, type IconName } from './Icon';

type Props = { label: string; icon?: IconName; color?: ColorName };

export function Badge({ label, icon, color = 'textMuted' }: Props): ReactNode {
  const palette = usePalette();
  const backgroundColor = color === 'textMuted' ? palette.surfaceRaised : getTint(palette[color]);
  return (
    <HorizontalStack gap={SPACING.xs} style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="label" color={color} isCompact>
        {label}
      </AppText>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 24, paddingHorizontal: 10, borderRadius: RADIUS.pill },
});
