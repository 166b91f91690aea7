import type { ReactNode } from 'react';

import { type Segment, SegmentedControl } from '../../../components/SegmentedControl';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import type { CursorField } from '../../../store/editor/EditorState';

const SEGMENTS: readonly Segment<CursorField>[] = [
  { value: 'note', label: 'Notes' },
  { value: 'effect', label: 'Effects' },
];

export function FieldTabs(): ReactNode {
  const cursorField = useAppStore('editor', (editor) => editor.cursor.field);
  const { setCursor } = useActions('editor');
  return (
    <SegmentedControl
      segments={SEGMENTS}
      value={cursorField}
      onChange={(field) => setCursor({ field })}
    />
  );
}
