import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { MAX_OCTAVE } from '../../../store/editor/EditorState';
import { useEditorDensity } from '../../module/useEditorDensity';

/** Returns as many octaves as fit with keys of touch size, starting at the editor's octave. */
export function usePianoRange(): { firstOctave: number; octaveCount: number } {
  const { isWide } = useLayout();
  const narrowOctaveCount = useEditorDensity() === 'compact' ? 1 : 2;
  const octaveCount = isWide ? MAX_OCTAVE : narrowOctaveCount;
  const octave = useAppStore('editor', (editor) => editor.octave);
  return { firstOctave: Math.min(octave, MAX_OCTAVE - octaveCount + 1), octaveCount };
}
