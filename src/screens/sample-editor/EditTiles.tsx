import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { TileGrid } from '../../components/TileGrid';
import { useActions } from '../../hooks/useAppStore';
import type { OpenSheet } from './sheets/SampleSheetName';

type Props = { isCompact: boolean; isDense: boolean; onOpenSheet: OpenSheet };

export function EditTiles({ isCompact, isDense, onOpenSheet }: Props): ReactNode {
  const actions = useActions('sampleEditor');
  const tiles = [
    { icon: 'cut-outline', label: 'Cut', onPress: actions.cutSelection },
    { icon: 'copy-outline', label: 'Copy', onPress: actions.copySelection },
    { icon: 'clipboard-outline', label: 'Paste', onPress: actions.pasteClipboard },
    { icon: 'crop-outline', label: 'Trim', onPress: actions.trimSelection },
    { icon: 'resize-outline', label: 'Normalize', onPress: actions.normalizeSelection },
    { icon: 'swap-horizontal-outline', label: 'Reverse', onPress: actions.reverseSelection },
    { icon: 'trending-down-outline', label: 'Fade', onPress: () => onOpenSheet('fade') },
    { icon: 'ellipsis-horizontal', label: 'More', onPress: () => onOpenSheet('tools') },
  ] as const;

  return (
    <TileGrid columnCount={isCompact ? 4 : 8}>
      {tiles.map((tile) => (
        <Button key={tile.label} shape="tile" style={isDense && styles.denseTile} {...tile} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({ denseTile: { minHeight: 48 } });
