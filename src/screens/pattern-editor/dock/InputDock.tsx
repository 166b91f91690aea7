import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Piano } from '../../../components/piano/Piano';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { SPACING } from '../../../theme/tokens';
import { type EditorDensity, useEditorDensity } from '../../module/useEditorDensity';
import { EffectPad } from '../effects/EffectPad';
import { SelectionToolbar } from '../selection/SelectionToolbar';
import { EntryToolbar } from './EntryToolbar';
import { SamplePad } from './SamplePad';
import { usePianoRange } from './usePianoRange';

const PAD_HEIGHTS: Record<EditorDensity, number> = { compact: 144, medium: 200, full: 124 };

const PAD_BY_FIELD = { note: NotePad, sample: SamplePad, effect: EffectPad };

/** The toolbar and the pad for the cursor's field. Its height is the same for every pad. */
export const InputDock = memo(function InputDock(): ReactNode {
  const density = useEditorDensity();
  const field = useAppStore('editor', (editor) => editor.cursor.field);
  const hasSelection = useAppStore('editor', (editor) => editor.selection !== null);
  const isCollapsed = useAppStore('settings', (settings) => settings.isDockCollapsed);
  const Pad = PAD_BY_FIELD[field];
  const padStyle = { height: PAD_HEIGHTS[density] };
  const hasSelectionTiles = hasSelection && density === 'compact' && !isCollapsed;

  return (
    <View style={styles.dock}>
      {hasSelection ? (
        <SelectionToolbar tilesStyle={hasSelectionTiles ? padStyle : undefined} />
      ) : (
        <EntryToolbar />
      )}
      {!isCollapsed && !hasSelectionTiles && (
        <View style={padStyle}>
          <Pad />
        </View>
      )}
    </View>
  );
});

function NotePad(): ReactNode {
  const { pressNote, releaseNote } = useActions('editor');
  return (
    <Piano {...usePianoRange()} onNoteOn={pressNote} onNoteOff={releaseNote} style={styles.piano} />
  );
}

const styles = StyleSheet.create({ dock: { gap: SPACING.sm }, piano: { flex: 1 } });
