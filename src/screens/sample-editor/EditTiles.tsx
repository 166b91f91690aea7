import { memo, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { TileGrid } from '../../components/TileGrid';
import { useActions } from '../../hooks/useAppStore';
import type { OpenSheet } from './sheets/SampleSheetName';

type Props = { isCompact: boolean; onOpenSheet: OpenSheet };

export const EditTiles = memo(function EditTiles({ isCompact, onOpenSheet }: Props): ReactNode {
  const actions = useActions('sampleEditor');
  return (
    <TileGrid columnCount={isCompact ? 4 : 8}>
      <Button shape="tile" icon="cut-outline" label="Cut" onPress={actions.cutSelection} />
      <Button shape="tile" icon="copy-outline" label="Copy" onPress={actions.copySelection} />
      <Button
        shape="tile"
        icon="clipboard-outline"
        label="Paste"
        onPress={actions.pasteClipboard}
      />
      <Button shape="tile" icon="crop-outline" label="Trim" onPress={actions.trimSelection} />
      <Button
        shape="tile"
        icon="resize-outline"
        label="Normalize"
        onPress={actions.normalizeSelection}
      />
      <Button
        shape="tile"
        icon="swap-horizontal-outline"
        label="Reverse"
        onPress={actions.reverseSelection}
      />
      <Button
        shape="tile"
        icon="trending-down-outline"
        label="Fade"
        onPress={() => onOpenSheet('fade')}
      />
      <Button
        shape="tile"
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => onOpenSheet('tools')}
      />
    </TileGrid>
  );
});
