import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../hooks/useLayout';

const MEDIUM_MIN_WIDTH = 720;
const FULL_MIN_WIDTH = 1120;

/** `full` toolbars have labelled tools, `medium` ones icons, `compact` ones only the main tools. */
export type EditorDensity = 'compact' | 'medium' | 'full';

export function useEditorDensity(): EditorDensity {
  const { width } = useWindowDimensions();
  const { isShort } = useLayout();
  if (isShort || width < MEDIUM_MIN_WIDTH) return 'compact';
  return width < FULL_MIN_WIDTH ? 'medium' : 'full';
}
