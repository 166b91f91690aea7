import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Piano } from '../../components/piano/Piano';
import { clampNumber } from '../../core/common/numbers';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { MAX_OCTAVE, MIN_OCTAVE } from '../../store/editor/EditorState';
import { PreviewButton } from './PreviewButton';

/** Plays the current sample and writes no note. A narrow window has its Preview button here. */
export const SamplePiano = memo(function SamplePiano(): ReactNode {
  const { isNarrow, isShort } = useLayout();
  const height = clampNumber(useWindowDimensions().height * 0.13, 72, 140);
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const octave = useAppStore('editor', (editor) => editor.octave);
  const { setOctave } = useActions('editor');
  const { startPreview, stopPreview } = useActions('playback');
  const hasOneOctave = isNarrow || isShort;

  const piano = (
    <Piano
      firstOctave={hasOneOctave ? octave : MIN_OCTAVE}
      octaveCount={hasOneOctave ? 1 : MAX_OCTAVE}
      onNoteOn={(note) => startPreview(`sample-piano:${note}`, { sample: sampleNumber, note })}
      onNoteOff={(note) => stopPreview(`sample-piano:${note}`)}
      style={[styles.fill, { height }]}
    />
  );
  const octaveButton = hasOneOctave && (
    <Button
      label={`Oct ${octave}`}
      aria-label={`Octave ${octave}`}
      accessibilityHint="Switches the piano to the next octave"
      onPress={() => setOctave(octave === MAX_OCTAVE ? MIN_OCTAVE : octave + 1)}
      style={styles.octaveButton}
    />
  );

  return (
    <>
      {isNarrow && (
        <HorizontalStack>
          <PreviewButton style={styles.fill} />
          {octaveButton}
        </HorizontalStack>
      )}
      <HorizontalStack>
        {piano}
        {!isNarrow && octaveButton}
      </HorizontalStack>
    </>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, octaveButton: { minWidth: 94 } });
