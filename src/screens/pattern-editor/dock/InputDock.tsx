import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Piano } from '../../../components/piano/Piano';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { SPACING } from '../../../theme/tokens';
import { useEditorDensity } from '../../module/useEditorDensity';
import { useModuleLayout } from '../../module/useModuleLayout';
import { EffectPad } from '../effects/EffectPad';
import { SelectionToolbar } from '../selection/SelectionToolbar';
import { EntryToolbar } from './EntryToolbar';
import { SamplePad } from './SamplePad';
import { usePianoRange } from './usePianoRange';

const PAD_BY_FIELD = { note: NotePad, sample: SamplePad, effect: EffectPad };

/** Half a phone's screen is too short for the grid above a full pad, and too narrow beside it. */
const SPLIT_SCREEN_PAD_HEIGHT = 64;

/** The effect pad sets the height: its keys are beside, or in one or two rows above, its inputs. */
function getPadHeight(isWide: boolean, isCompact: boolean): number {
  if (isWide) return 124;
  return isCompact ? 144 : 200;
}

/** The toolbar and the pad for the cursor's field. */
export const InputDock = memo(function InputDock(): ReactNode {
  const { isWide, isShort } = useLayout();
  const { hasSideDock } = useModuleLayout();
  const isCompact = useEditorDensity() === 'compact';
  const field = useAppStore('editor', (editor) => editor.cursor.field);
  const hasSelection = useAppStore('editor', (editor) => editor.selection !== null);
  const isCollapsed = useAppStore('settings', (settings) => settings.isDockCollapsed);
  const Pad = PAD_BY_FIELD[field];
  const padHeight =
    isShort && field !== 'effect' ? SPLIT_SCREEN_PAD_HEIGHT : getPadHeight(isWide, isCompact);
  const padStyle = hasSideDock ? styles.fill : { height: padHeight };
  const hasSelectionTiles = hasSelection && isCompact && (isShort ? hasSideDock : !isCollapsed);

  return (
    <View style={[styles.dock, hasSideDock && styles.fill]}>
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
    <Piano {...usePianoRange()} onNoteOn={pressNote} onNoteOff={releaseNote} style={styles.fill} />
  );
}

const styles = StyleSheet.create({ dock: { gap: SPACING.sm }, fill: { flex: 1 } });
