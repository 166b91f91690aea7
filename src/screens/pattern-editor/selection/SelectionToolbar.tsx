import { type ReactNode, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '../../../components/Button';
import { HorizontalStack, Spacer } from '../../../components/HorizontalStack';
import { IconButton } from '../../../components/IconButton';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { type Segment, SegmentedControl } from '../../../components/SegmentedControl';
import { TileGrid } from '../../../components/TileGrid';
import { getRangeKind, type RangeKind } from '../../../core/editing/cellRange';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useEditorDensity } from '../../module/useEditorDensity';
import { FieldTabs } from '../dock/FieldTabs';
import { SamplePickerSheet } from '../samples/SamplePickerSheet';
import type { Tool } from '../tools/Tool';
import { ToolButton } from '../tools/ToolButton';
import { FillSheet } from './FillSheet';
import { TransposeSheet } from './TransposeSheet';
import { type SelectionSheetName, useSelectionActions } from './useSelectionActions';

const TOOLBAR_ACTION_COUNT = 4;
const TILE_ACTION_COUNT = 7;

const RANGE_SEGMENTS: readonly Segment<RangeKind>[] = [
  { value: 'rows', label: 'Rows' },
  { value: 'track', label: 'Track' },
  { value: 'pattern', label: 'Pattern' },
];

type Props = {
  /** When set, the actions appear as tiles of this size under the toolbar. */
  tilesStyle?: ViewStyle;
};

export function SelectionToolbar({ tilesStyle }: Props): ReactNode {
  const isCompact = useEditorDensity() === 'compact';
  const channelCount = useAppStore('document', ({ module }) => module.channelCount);
  const rangeKind = useAppStore(
    'editor',
    ({ selection }) => selection && getRangeKind(selection, channelCount),
  );
  const { selectRange, clearSelection, changeSelectionSample } = useActions('editor');
  const [sheetName, setSheetName] = useState<SelectionSheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  const actions = useSelectionActions(setSheetName);
  const toolbarActions = isCompact ? [] : actions.slice(0, TOOLBAR_ACTION_COUNT);
  const tileActions = tilesStyle ? actions.slice(0, TILE_ACTION_COUNT) : [];
  const menuActions = actions.slice(toolbarActions.length + tileActions.length);
  const menuTool: Tool = {
    label: 'More',
    icon: 'ellipsis-horizontal',
    onPress: () => setSheetName('menu'),
  };

  return (
    <>
      <HorizontalStack gap={6}>
        {!isCompact && <FieldTabs />}
        {!isCompact && <Spacer />}
        <SegmentedControl
          segments={RANGE_SEGMENTS}
          value={rangeKind}
          onChange={selectRange}
          style={isCompact && styles.fill}
        />
        {toolbarActions.map(({ label, icon, onPress }) => (
          <ToolButton key={label} label={label} icon={icon} onPress={onPress} />
        ))}
        {!tilesStyle && <IconButton shape="tool" {...menuTool} />}
        <Button label="Done" shape="tool" variant="tinted" onPress={clearSelection} />
      </HorizontalStack>
      {tilesStyle && (
        <TileGrid columnCount={4} style={tilesStyle}>
          {[...tileActions, menuTool].map(({ label, icon, onPress }) => (
            <Button
              key={label}
              label={label}
              icon={icon}
              shape="tile"
              style={styles.fill}
              onPress={onPress}
            />
          ))}
        </TileGrid>
      )}

      {sheetName === 'menu' && (
        <ActionSheet title="Selection" actions={menuActions} onClose={closeSheet} />
      )}
      {sheetName === 'transpose' && <TransposeSheet onClose={closeSheet} />}
      {sheetName === 'fill' && <FillSheet onClose={closeSheet} />}
      {sheetName === 'sample' && (
        <SamplePickerSheet
          title="Change sample"
          subtitle="For every note in the selection"
          onSelect={changeSelectionSample}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
