import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Spacer } from '../../components/HorizontalStack';
import { formatTwoDigits } from '../../core/common/formatting';
import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { describePatternUse } from './describePatternUse';
import { usePositionActions } from './usePositionActions';

type Props = {
  onEditPosition: (position: number) => void;
  /** Shown at the bottom of the panel. */
  children: ReactNode;
};

/** The second pane of a wide window: the actions of the current position. */
export function PositionPanel({ onEditPosition, children }: Props): ReactNode {
  const orders = useAppStore('document', ({ module }) => module.orders);
  const position = useAppStore('editor', (editor) => editor.position);
  const { playAction, insertActions, deleteAction } = usePositionActions(position);

  return (
    <Card style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <View style={styles.heading}>
          <AppText variant="overline" color="textMuted">
            Position {formatTwoDigits(position)}
          </AppText>
          <AppText role="heading" variant="title">
            Pattern {formatTwoDigits(orders[position])}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describePatternUse(orders, position)}
          </AppText>
        </View>
        <Button
          label="Edit pattern"
          icon="create-outline"
          variant="primary"
          onPress={() => onEditPosition(position)}
        />
        {[playAction, ...insertActions, deleteAction].map(
          ({ label, icon, isDestructive, onPress }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              variant={isDestructive ? 'destructive' : 'secondary'}
              onPress={onPress}
            />
          ),
        )}
        <Spacer />
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { width: 284 },
  content: { flexGrow: 1, gap: 10, padding: SPACING.lg },
  heading: { gap: 6, paddingBottom: SPACING.xs },
});
