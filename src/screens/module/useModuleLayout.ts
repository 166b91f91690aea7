import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useEditorDensity } from './useEditorDensity';

const SIDE_DOCK_ORDER_STRIP_MIN_HEIGHT = 385;

type ModuleLayout = {
  /** The input dock is beside the grid instead of below it. */
  hasSideDock: boolean;
  /** False where the strip would leave too little room for the grid or the piano. */
  hasOrderStrip: boolean;
  isTransportInHeader: boolean;
  /** The header and the transport show only their main controls. */
  isHeaderCompact: boolean;
};

export function useModuleLayout(): ModuleLayout {
  const { isWide, isNarrow, isShort, isSmallPhone } = useLayout();
  const { height } = useWindowDimensions();
  const density = useEditorDensity();
  const hasSideDock = isShort && !isNarrow;
  return {
    hasSideDock,
    hasOrderStrip: hasSideDock ? height >= SIDE_DOCK_ORDER_STRIP_MIN_HEIGHT : !isSmallPhone,
    isTransportInHeader: isWide || hasSideDock,
    isHeaderCompact: density === 'compact' || (density === 'medium' && isWide),
  };
}
