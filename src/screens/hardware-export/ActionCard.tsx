import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HorizontalStack } from '../../components/HorizontalStack';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useLayout } from '../../hooks/useLayout';
import type { ColorName } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';

type Props = {
  status: string;
  statusColor?: ColorName;
  /** The card's main figure, such as `46%`. */
  figure?: string;
  /** Shown instead of `figure` in a wide window. */
  icon?: IconName;
  buttons: ReactNode;
  children: ReactNode;
};

/** The frame of an export's summary, progress and result. */
export function ActionCard({
  status,
  statusColor = 'textMuted',
  figure,
  icon,
  buttons,
  children,
}: Props): ReactNode {
  const { isWide } = useLayout();
  return (
    <Card isPadded style={[styles.card, !isWide && styles.compactCard]}>
      <HorizontalStack style={styles.statusRow}>
        <AppText role="heading" aria-live="polite" variant="overline" color={statusColor}>
          {status}
        </AppText>
        {!isWide && figure !== undefined && <AppText variant="mono">{figure}</AppText>}
      </HorizontalStack>
      <ScrollView
        contentContainerStyle={[styles.body, isWide && styles.wideBody]}
        alwaysBounceVertical={false}
      >
        {isWide && figure !== undefined && (
          <AppText variant="monoDisplay" isCompact>
            {figure}
          </AppText>
        )}
        {isWide && icon && <IconTile icon={icon} color={statusColor} size={56} />}
        {children}
      </ScrollView>
      <HorizontalStack>{buttons}</HorizontalStack>
    </Card>
  );
}

/** A button that takes the free width of the card's button row. */
export function WideButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button style={styles.wideButton} {...props} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  compactCard: { flexShrink: 1, paddingVertical: SPACING.md, gap: SPACING.sm },
  statusRow: { justifyContent: 'space-between' },
  body: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
  wideBody: { gap: SPACING.sm },
  wideButton: { flexGrow: 1 },
});
