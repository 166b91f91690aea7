import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useActions } from '../../../hooks/useAppStore';
import { MAX_OCTAVE, MIN_OCTAVE } from '../../../store/editor/EditorState';
import { usePianoRange } from './usePianoRange';

export function OctaveButton(): ReactNode {
  const { firstOctave, octaveCount } = usePianoRange();
  const { setOctave } = useActions('editor');
  const nextOctave = firstOctave + octaveCount > MAX_OCTAVE ? MIN_OCTAVE : firstOctave + 1;
  return (
    <Button
      label={`Oct ${firstOctave}`}
      accessibilityHint={`Changes to octave ${nextOctave}`}
      shape="tool"
      onPress={() => setOctave(nextOctave)}
    />
  );
}
