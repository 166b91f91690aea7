import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { ToastKind } from '../../store/toast/createToastStore';
import { createStyleHook } from '../../theme/createStyleHook';
import { applyOpacity, type ColorName } from '../../theme/palettes';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useToastPosition } from './useToastPosition';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const ICON_BY_KIND: Record<ToastKind, { name: IconName; color: ColorName }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'sampleNumber' },
  warning: { name: 'warning', color: 'warning' },
  error: { name: 'alert-circle', color: 'danger' },
};

export function ToastHost({ routeName }: { routeName: string }): ReactNode {
  const styles = useStyles();
  const position = useToastPosition(routeName);
  const toast = useAppStore('toast', (state) => state.currentToast);
  const { dismissToast } = useActions('toast');

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.message}. ${toast.detail ?? ''}`);
    const needsAttention = toast.action || toast.detail || toast.kind === 'error';
    const timeout = setTimeout(dismissToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <View style={[styles.layer, position]}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={styles.toast}
      >
        <Icon {...ICON_BY_KIND[toast.kind]} />
        <Touchable
          role="none"
          accessibilityHint="Dismisses this message"
          onPress={dismissToast}
          style={styles.texts}
        >
          <AppText variant="button">{toast.message}</AppText>
          {toast.detail !== undefined && (
            <AppText variant="caption" color="textMuted">
              {toast.detail}
            </AppText>
          )}
        </Touchable>
        {action && (
          <Button
            label={action.label}
            variant="tinted"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  layer: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.rail,
    borderWidth: 1,
    borderColor: palette.placeholder,
    backgroundColor: palette.surfaceRaised,
    boxShadow: `0 8px 24px ${applyOpacity(palette.scrim, 0.3)}`,
  },
  texts: { flexShrink: 1, maxWidth: 420, paddingVertical: 10, paddingRight: SPACING.md },
}));
