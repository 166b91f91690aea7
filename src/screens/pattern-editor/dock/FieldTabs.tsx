import type { ReactNode } from 'react';

import { type Segment, SegmentedControl } from '../../../components/SegmentedControl';
import { useAppStore } from '../../../hooks/useAppStore';
import type { CursorField } from '../../../store/editor/EditorState';
import { useShowPad } from './useShowPad';

const SEGMENTS: readonly Segment<CursorField>[] = [
  { value: 'note', label: 'Notes' },
  { value: 'effect', label: 'Effects' },
];

export function FieldTabs(): ReactNode {
  const cursorField = useAppStore('editor', (editor) => editor.cursor.field);
  const showPad = useShowPad();
  return <SegmentedControl segments={SEGMENTS} value={cursorField} onChange={showPad} />;
}
