import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { EXTENDED_EFFECTS } from '../pattern-editor/effects/extendedEffects';
import { MAIN_EFFECTS } from '../pattern-editor/effects/mainEffects';

const EFFECT_GROUPS = [
  { title: 'Main effects', effects: MAIN_EFFECTS },
  { title: 'E commands', effects: EXTENDED_EFFECTS },
];

export function EffectReference(): ReactNode {
  return EFFECT_GROUPS.map(({ title, effects }) => (
    <RowGroup key={title} title={title}>
      {effects.map(({ notation, name, summary, color }) => (
        <ListRow
          key={notation}
          leading={
            <AppText variant="monoValue" color={color} isCompact>
              {notation}
            </AppText>
          }
          title={name}
          subtitle={summary}
          style={styles.row}
        />
      ))}
    </RowGroup>
  ));
}

const styles = StyleSheet.create({ row: { minHeight: 54 } });
