import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useCursorCell } from '../useCursorCell';
import { describeCursor } from './describeCursor';
import type { GridMetrics } from './gridMetrics';

/** Lies over the cursor row, so that a screen reader can hear the cell and move the cursor. */
export function AccessibleCursor({ metrics }: { metrics: GridMetrics }): ReactNode {
  const cursorCell = useCursorCell();
  const field = useAppStore('editor', (editor) => editor.cursor.field);
  const { moveCursorByRows, moveCursorByChannels, moveCursorByFields, extendSelection } =
    useActions('editor');

  const actions = [
    { name: 'increment', label: 'Next row', run: () => moveCursorByRows(1) },
    { name: 'decrement', label: 'Previous row', run: () => moveCursorByRows(-1) },
    { name: 'nextChannel', label: 'Next channel', run: () => moveCursorByChannels(1) },
    { name: 'previousChannel', label: 'Previous channel', run: () => moveCursorByChannels(-1) },
    { name: 'nextField', label: 'Next field', run: () => moveCursorByFields(1) },
    { name: 'previousField', label: 'Previous field', run: () => moveCursorByFields(-1) },
    { name: 'selectDown', label: 'Select down', run: () => extendSelection(1, 0) },
    { name: 'selectRight', label: 'Select right', run: () => extendSelection(0, 1) },
  ];

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={`Pattern, 64 rows, ${metrics.channelCount} channels`}
      aria-valuetext={cursorCell ? describeCursor(cursorCell, field) : 'Scrolling'}
      aria-live="polite"
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      style={[styles.cursorRow, { top: metrics.cursorRowTop, height: metrics.rowHeight }]}
    />
  );
}

const styles = StyleSheet.create({ cursorRow: { position: 'absolute', left: 0, right: 0 } });
