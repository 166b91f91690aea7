import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HorizontalStack } from '../../components/HorizontalStack';
import { Piano } from '../../components/piano/Piano';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { MAX_OCTAVE } from '../../store/editor/EditorState';
import { OctaveButton } from '../pattern-editor/dock/OctaveButton';
import { usePianoRange } from '../pattern-editor/dock/usePianoRange';
import { PreviewButton } from './PreviewButton';

const WINDOW_HEIGHT_FRACTION = 0.13;
const DENSE_HEIGHT = 72;
const MAX_HEIGHT = 140;

/** Plays the current sample and writes no note. A narrow window has its Preview button here. */
export function SamplePiano({ isDense }: { isDense: boolean }): ReactNode {
  const { isNarrow } = useLayout();
  const regularHeight = Math.min(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION, MAX_HEIGHT);
  const range = usePianoRange();
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const { startPreview, stopPreview } = useActions('playback');
  const octaveButton = range.octaveCount < MAX_OCTAVE && <OctaveButton shape="pill" />;

  return (
    <>
      {isNarrow && (
        <HorizontalStack>
          <PreviewButton style={styles.fill} />
          {octaveButton}
        </HorizontalStack>
      )}
      <HorizontalStack>
        <Piano
          {...range}
          onNoteOn={(note) => startPreview(`sample-piano:${note}`, { sample: sampleNumber, note })}
          onNoteOff={(note) => stopPreview(`sample-piano:${note}`)}
          style={[styles.fill, { height: isDense ? DENSE_HEIGHT : regularHeight }]}
        />
        {!isNarrow && octaveButton}
      </HorizontalStack>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
