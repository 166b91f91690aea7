import type { ComponentProps, ReactNode } from 'react';

import { useActions } from '../../../hooks/useAppStore';
import { MAX_OCTAVE, MIN_OCTAVE } from '../../../store/editor/EditorState';
import { usePianoRange } from './usePianoRange';
import { ValueButton } from './ValueButton';

export function OctaveButton(props: Pick<ComponentProps<typeof ValueButton>, 'shape'>): ReactNode {
  const { firstOctave, octaveCount } = usePianoRange();
  const { setOctave } = useActions('editor');
  const nextOctave = firstOctave + octaveCount > MAX_OCTAVE ? MIN_OCTAVE : firstOctave + 1;
  return (
    <ValueButton
      label={`Oct ${firstOctave}`}
      accessibilityHint={`Changes to octave ${nextOctave}`}
      onPress={() => setOctave(nextOctave)}
      {...props}
    />
  );
}
