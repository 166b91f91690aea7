import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../theme/createStyleHook';
import { applyOpacity, type ColorName } from '../../theme/palettes';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { ButtonVariant } from '../buttonColors';
import { Card } from '../Card';
import { HorizontalStack } from '../HorizontalStack';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Overlay } from './Overlay';

export type DialogButton = { label: string; variant?: ButtonVariant; onPress: () => void };

export type DialogProps = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message?: string;
  buttons: readonly DialogButton[];
  /** The dialog is open while it is mounted, so this must unmount it. */
  onClose: () => void;
  children?: ReactNode;
};

export function Dialog({
  icon,
  iconColor = 'accent',
  title,
  message,
  buttons,
  onClose,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { isShort } = useLayout();

  const card = (
    <Card role="dialog" aria-label={title} style={styles.card}>
      <View style={styles.heading}>
        {!isShort && <IconTile icon={icon} color={iconColor} size={64} />}
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
      <HorizontalStack style={styles.buttons}>
        {buttons.map((button) => (
          <Button key={button.label} style={styles.button} {...button} />
        ))}
      </HorizontalStack>
    </Card>
  );

  return (
    <Overlay onDismiss={onClose}>
      <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.fill}>
            <ScrollView
              contentContainerStyle={styles.centered}
              keyboardShouldPersistTaps="always"
              alwaysBounceVertical={false}
            >
              {card}
            </ScrollView>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { flex: 1, backgroundColor: applyOpacity(palette.scrim, 0.6) },
  fill: { flex: 1 },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: {
    width: '100%',
    maxWidth: 380,
    padding: SPACING.xxl,
    gap: SPACING.xl,
    borderRadius: RADIUS.sheet,
  },
  heading: { alignItems: 'center', gap: SPACING.md },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: 120, minHeight: 52 },
}));
