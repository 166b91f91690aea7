import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';

/** The editors show toasts at the top, since the piano is at the bottom. */
export type ToastEdge = 'top' | 'bottom';

/** Below the editor's header rows and order strip. */
const TOP_OFFSETS = { short: 60, narrow: 164, regular: 112 };

/** In portrait, above the bottom bar and the mini player. */
const BOTTOM_OFFSETS = { landscape: 28, portrait: 160 };

export function useToastPosition(edge: ToastEdge): ViewStyle {
  const insets = useSafeAreaInsets();
  const { isNarrow, isShort, isLandscape } = useLayout();
  if (edge === 'bottom') {
    return { bottom: insets.bottom + BOTTOM_OFFSETS[isLandscape ? 'landscape' : 'portrait'] };
  }
  if (isShort) return { top: insets.top + TOP_OFFSETS.short };
  return { top: insets.top + TOP_OFFSETS[isNarrow ? 'narrow' : 'regular'] };
}
