import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TileGrid } from '../../../components/TileGrid';
import { SPACING } from '../../../theme/tokens';
import type { Tool } from './Tool';

type Props = {
  title: string;
  tools: readonly Tool[];
  /** Closes the sheet that holds the tiles. Called before the tool. */
  onClose: () => void;
};

export function ToolTiles({ title, tools, onClose }: Props): ReactNode {
  return (
    <>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      <TileGrid columnCount={3}>
        {tools.map(({ label, icon, onPress }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            shape="tile"
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACING.md } });
