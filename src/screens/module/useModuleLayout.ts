import { useLayout } from '../../hooks/useLayout';
import { useEditorDensity } from './useEditorDensity';

type ModuleLayout = {
  /** The input dock is beside the grid instead of below it. */
  hasSideDock: boolean;
  isTransportInHeader: boolean;
  /** The header and the transport show only their main controls. */
  isHeaderCompact: boolean;
};

export function useModuleLayout(): ModuleLayout {
  const { isWide, isNarrow, isShort } = useLayout();
  const density = useEditorDensity();
  const hasSideDock = isShort && !isNarrow;
  return {
    hasSideDock,
    isTransportInHeader: isWide || hasSideDock,
    isHeaderCompact: density === 'compact' || (density === 'medium' && isWide),
  };
}
