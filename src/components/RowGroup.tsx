import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

type Props = { title: string; children: ReactNode };

/** A titled card with a divider between its children. */
export function RowGroup({ title, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.md },
});
