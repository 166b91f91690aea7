import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createRange } from '../core/common/numbers';

const GAP = 6;

type Props = { columnCount: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Arranges its children in equal columns. */
export function TileGrid({ columnCount, style, children }: Props): ReactNode {
  const tiles = Children.toArray(children);
  return (
    <View style={[styles.grid, style]}>
      {createRange(Math.ceil(tiles.length / columnCount)).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {createRange(columnCount).map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {tiles[rowIndex * columnCount + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: GAP },
  cell: { flex: 1 },
});
