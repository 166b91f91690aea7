import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { useAppStore } from '../../../hooks/useAppStore';

/** Says whether the keys write notes or only play them. */
export function EntryModeLabel(): ReactNode {
  const isRecording = useAppStore('editor', (editor) => editor.isRecording);
  return (
    <AppText variant="label" color={isRecording ? 'danger' : 'textMuted'} isCentered isCompact>
      {isRecording ? 'Writing notes' : 'Preview only'}
    </AppText>
  );
}
