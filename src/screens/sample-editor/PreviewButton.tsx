import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import { useAppStore, useStores } from '../../hooks/useAppStore';
import { getSelectedRange } from '../../store/sample-editor/SampleEditorContext';
import { usePreview } from './usePreview';

/** Plays the selection once or, without one, the whole sample with its loop. */
export function PreviewButton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { sampleEditor } = useStores();
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const isFocused = useIsFocused();
  const { isPlaying, startPreview, stopPreview } = usePreview('sample-editor');
  useEffect(() => stopPreview, [stopPreview, sampleNumber, isFocused]);

  function togglePreview(): void {
    if (isPlaying) stopPreview();
    else startPreview({ sample: sampleNumber, range: getSelectedRange(sampleEditor.getState()) });
  }

  return (
    <Button
      variant="primary"
      icon={isPlaying ? 'stop' : 'play'}
      label={isPlaying ? 'Stop' : 'Preview'}
      aria-label={isPlaying ? 'Stop preview' : 'Preview'}
      onPress={togglePreview}
      style={style}
    />
  );
}
