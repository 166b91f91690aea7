import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HorizontalStack } from '../../../components/HorizontalStack';
import { IconButton } from '../../../components/IconButton';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { useEditorDensity } from '../../module/useEditorDensity';
import { ToolButton } from '../tools/ToolButton';
import { useDockTool } from '../tools/useDockTool';
import { useMainTools } from '../tools/useMainTools';
import { AutoChordButton } from './AutoChordButton';
import { CurrentSampleButton } from './CurrentSampleButton';
import { EditStepControl } from './EditStepControl';
import { EntryModeLabel } from './EntryModeLabel';
import { FieldTabs } from './FieldTabs';
import { OctaveButton } from './OctaveButton';

export function EntryToolbar(): ReactNode {
  const isCompact = useEditorDensity() === 'compact';
  const { clearField } = useActions('editor');
  const dockTool = useDockTool();
  return (
    <HorizontalStack gap={6}>
      {isCompact ? <CompactTools /> : <RegularTools />}
      <ToolButton label="Clear" icon="backspace-outline" onPress={clearField} />
      {!isCompact && <IconButton shape="tool" {...dockTool} />}
    </HorizontalStack>
  );
}

function CompactTools(): ReactNode {
  const isNoteField = useAppStore('editor', (editor) => editor.cursor.field === 'note');
  return (
    <>
      <View style={styles.fill}>{isNoteField ? <CurrentSampleButton /> : <FieldTabs />}</View>
      {isNoteField && <OctaveButton />}
      <EditStepControl />
      {isNoteField && <AutoChordButton />}
    </>
  );
}

function RegularTools(): ReactNode {
  const { isWide } = useLayout();
  const mainTools = useMainTools();
  return (
    <>
      <FieldTabs />
      {!isWide && <OctaveButton />}
      <EditStepControl />
      <AutoChordButton />
      <View style={styles.fill}>{isWide ? <EntryModeLabel /> : <CurrentSampleButton />}</View>
      {mainTools.map((tool) => (
        <ToolButton key={tool.label} {...tool} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 84 } });
