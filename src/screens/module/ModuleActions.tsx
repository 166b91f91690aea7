import { type ReactNode, useState } from 'react';

import { HorizontalStack } from '../../components/HorizontalStack';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/overlays/Sheet';
import { useActions, useAppStore, useStores } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../navigation/routes';
import type { ModuleTab } from '../../store/keyboard/KeyCommand';
import { ModulePropertiesSheet } from '../module-properties/ModulePropertiesSheet';
import { PatternOptions } from '../pattern-editor/tools/PatternOptions';
import { PatternTools } from '../pattern-editor/tools/PatternTools';
import type { Tool } from '../pattern-editor/tools/Tool';
import { ToolTiles } from '../pattern-editor/tools/ToolTiles';
import { ReferenceSheet } from '../reference/ReferenceSheet';
import { usePlayOnC64 } from '../retro-browser/usePlayOnC64';
import { ShareSheet } from '../share/ShareSheet';
import { HistoryButtons } from './HistoryButtons';
import { useModuleDisplayName } from './useModuleDisplayName';
import { useModuleLayout } from './useModuleLayout';

type SheetName = 'menu' | 'share' | 'properties' | 'reference';

/** The buttons at the end of the header, and the sheets that they open. */
export function ModuleActions({ tab }: { tab: ModuleTab }): ReactNode {
  const navigation = useStackNavigation();
  const { isNarrow } = useLayout();
  const { isHeaderCompact } = useModuleLayout();
  const name = useModuleDisplayName();
  const { document } = useStores();
  const { saveNow } = useActions('autosave');
  const { showToast } = useActions('toast');
  const playOnC64 = usePlayOnC64();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  async function saveModule(): Promise<void> {
    if (await saveNow()) showToast({ kind: 'success', message: `${name} is saved` });
  }

  const shareTool: Tool = {
    label: 'Share',
    icon: 'share-outline',
    onPress: () => setSheetName('share'),
  };
  const settingsTool: Tool = {
    label: 'Settings',
    icon: 'settings-outline',
    onPress: () => navigation.navigate('EditorSettings'),
  };
  const moduleTools: Tool[] = [
    { label: 'Save', icon: 'save-outline', onPress: () => void saveModule() },
    { label: 'Properties', icon: 'options-outline', onPress: () => setSheetName('properties') },
    shareTool,
    {
      label: 'Play on C64',
      icon: 'desktop-outline',
      onPress: () => playOnC64(document.getState().module, name),
    },
    { label: 'Reference', icon: 'book-outline', onPress: () => setSheetName('reference') },
    settingsTool,
  ];

  return (
    <HorizontalStack gap={0}>
      {isNarrow && tab !== 'samples' && <HistoryButtons variant="plain" />}
      {!isHeaderCompact && <IconButton variant="plain" {...shareTool} />}
      {!isHeaderCompact && <IconButton variant="plain" {...settingsTool} />}
      <IconButton
        icon="ellipsis-horizontal"
        label="Menu"
        variant="plain"
        onPress={() => setSheetName('menu')}
      />

      {sheetName === 'menu' && (
        <Sheet title={name} onClose={closeSheet}>
          {tab === 'pattern' && <PatternTools onClose={closeSheet} />}
          <ToolTiles title="Module" tools={moduleTools} onClose={closeSheet} />
          {tab === 'pattern' && <PatternOptions />}
        </Sheet>
      )}
      {sheetName === 'share' && <DocumentShareSheet name={name} onClose={closeSheet} />}
      {sheetName === 'properties' && <ModulePropertiesSheet onClose={closeSheet} />}
      {sheetName === 'reference' && <ReferenceSheet onClose={closeSheet} />}
    </HorizontalStack>
  );
}

function DocumentShareSheet(props: { name: string; onClose: () => void }): ReactNode {
  const module = useAppStore('document', (document) => document.module);
  const patternIndex = useAppStore('editor', (editor) => editor.patternIndex);
  return <ShareSheet module={module} patternIndex={patternIndex} {...props} />;
}
