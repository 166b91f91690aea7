import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { TileGrid } from '../../../components/TileGrid';
import { formatTwoDigits } from '../../../core/common/formatting';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useShowPad } from '../dock/useShowPad';
import type { Tool } from './Tool';
import { ToolTiles } from './ToolTiles';
import { useDockTool } from './useDockTool';
import { useMainTools } from './useMainTools';

const JUMP_ROW_INDEXES = [0, 16, 32, 48];

/** The pattern commands of the module's menu. */
export function PatternTools({ onClose }: { onClose: () => void }): ReactNode {
  const channelIndex = useAppStore('editor', (editor) => editor.cursor.channelIndex);
  const { clearCell, clearSelection, insertRow, deleteRow, playFromCursor, setCursor } =
    useActions('editor');
  const { toggleSolo, unmuteAllChannels } = useActions('playback');
  const hasMutedChannel = useAppStore('playback', ({ mutedChannels }) =>
    mutedChannels.includes(true),
  );
  const showPad = useShowPad();

  function showEffectPad(): void {
    // A compact dock shows the selection's actions instead of the pad.
    clearSelection();
    showPad('effect');
  }

  const tools: Tool[] = [
    { label: 'Effect pad', icon: 'color-wand-outline', onPress: showEffectPad },
    ...useMainTools(),
    { label: 'Delete row', icon: 'return-up-back-outline', onPress: () => deleteRow('track') },
    { label: 'Clear cell', icon: 'close-circle-outline', onPress: clearCell },
    {
      label: 'Insert full row',
      icon: 'add-circle-outline',
      onPress: () => insertRow('allChannels'),
    },
    {
      label: 'Delete full row',
      icon: 'remove-circle-outline',
      onPress: () => deleteRow('allChannels'),
    },
    { label: 'Play from here', icon: 'play-skip-forward-outline', onPress: playFromCursor },
    hasMutedChannel
      ? { label: 'Unmute all', icon: 'volume-high-outline', onPress: unmuteAllChannels }
      : { label: 'Solo channel', icon: 'headset-outline', onPress: () => toggleSolo(channelIndex) },
    useDockTool(),
  ];

  function jumpToRow(rowIndex: number): void {
    onClose();
    setCursor({ rowIndex });
  }

  return (
    <>
      <ToolTiles title="Pattern" tools={tools} onClose={onClose} />
      <TileGrid columnCount={JUMP_ROW_INDEXES.length}>
        {JUMP_ROW_INDEXES.map((rowIndex) => (
          <Button
            key={rowIndex}
            label={`Row ${formatTwoDigits(rowIndex)}`}
            shape="tool"
            onPress={() => jumpToRow(rowIndex)}
          />
        ))}
      </TileGrid>
    </>
  );
}
