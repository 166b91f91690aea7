import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useAppStore } from '../../hooks/useAppStore';
import type { Connection } from '../../store/retro/RetroState';
import { createStyleHook } from '../../theme/createStyleHook';
import type { ColorName } from '../../theme/palettes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const OFFLINE = { label: 'Offline', color: 'danger' } as const;

const STYLE_BY_STATE: Record<Connection['state'], { label: string; color: ColorName }> = {
  unknown: { label: 'Not connected', color: 'textMuted' },
  connecting: { label: 'Connecting', color: 'warning' },
  online: { label: 'Online', color: 'success' },
  offline: OFFLINE,
  refused: { label: 'Refused', color: 'warning' },
  'access-denied': OFFLINE,
  'wrong-password': { label: 'Locked', color: 'warning' },
};

type Props = TouchableProps & { host: string };

export function ConnectionPill({ host, style, ...touchableProps }: Props): ReactNode {
  const styles = useStyles();
  const { label, color } = useAppStore('retro', (state) => STYLE_BY_STATE[state.connection.state]);
  return (
    <Touchable
      aria-label={`${label}, ${host}`}
      accessibilityHint="Changes the device address"
      style={[styles.pill, style]}
      {...touchableProps}
    >
      <Icon name="ellipse" size={9} color={color} />
      <AppText variant="row" isCompact>
        {label}
      </AppText>
      <AppText variant="monoCaption" color="textMuted" isCompact style={styles.host}>
        {host}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  host: { flexShrink: 1, maxWidth: 130 },
}));
