import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { HorizontalStack } from './HorizontalStack';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type Props = {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  isLoading?: boolean;
  /** The buttons that get the user out of this state. */
  children?: ReactNode;
};

/** Fills its parent with a loading, empty, error, offline or permission state. */
export function StateMessage({
  icon,
  iconColor = 'accent',
  title,
  message,
  isLoading,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const { isShort } = useLayout();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <IconTile icon={icon} color={iconColor} size={isShort ? 48 : 76} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      {isLoading && <ActivityIndicator color={palette.accent} />}
      <HorizontalStack style={styles.actions}>{children}</HorizontalStack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  message: { maxWidth: 340 },
  actions: { flexWrap: 'wrap', justifyContent: 'center', marginTop: SPACING.xs },
});
