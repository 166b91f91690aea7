import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { HorizontalStack } from '../../../components/HorizontalStack';
import { formatCellEffect } from '../../../core/mod-format/formatCell';
import { type Cell, hasEffect } from '../../../core/mod-format/Module';
import { SPACING } from '../../../theme/tokens';
import { describeEffect, getEffectDefinition } from './effectCatalog';

export function EffectSummary({ cell }: { cell: Cell }): ReactNode {
  const definition = hasEffect(cell) ? getEffectDefinition(cell) : undefined;
  return (
    <HorizontalStack accessible gap={SPACING.md} style={styles.summary}>
      <AppText variant="monoValue" color={definition?.color ?? 'textMuted'} isCompact>
        {formatCellEffect(cell)}
      </AppText>
      <View style={styles.texts}>
        <AppText variant="row" isCompact>
          {definition?.name ?? 'No effect'}
        </AppText>
        <AppText variant="caption" color="textMuted" isCompact>
          {definition ? describeEffect(cell) : 'Pick one for this cell'}
        </AppText>
      </View>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: SPACING.sm },
  texts: { flex: 1 },
});
