import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Piano } from '../../components/piano/Piano';
import type { NoteHandlers } from '../../components/piano/usePressedNotes';
import { clampNumber } from '../../core/common/numbers';
import { usePianoRange } from '../pattern-editor/dock/usePianoRange';

const WINDOW_HEIGHT_FRACTION = 0.14;
const MIN_HEIGHT = 84;
const MAX_HEIGHT = 150;

export function RecorderPiano(noteHandlers: NoteHandlers): ReactNode {
  const range = usePianoRange();
  const preferredHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const height = clampNumber(preferredHeight, MIN_HEIGHT, MAX_HEIGHT);
  return <Piano {...range} {...noteHandlers} style={{ height }} />;
}
