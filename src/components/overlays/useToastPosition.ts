import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';

const BELOW_HEADER_OFFSET = 56;
const BELOW_ORDER_STRIP_OFFSETS = { narrow: 164, regular: 112 };

/** In portrait, above the bottom bar and the mini player. */
const BOTTOM_OFFSETS = { landscape: 28, portrait: 160 };

/** Only the root tabs show toasts at the bottom, where other screens have a piano or a keyboard. */
export function useToastPosition(routeName: string): ViewStyle {
  const insets = useSafeAreaInsets();
  const { isNarrow, isShort, isSmallPhone, isLandscape } = useLayout();
  if (routeName === 'Tabs') {
    return { bottom: insets.bottom + BOTTOM_OFFSETS[isLandscape ? 'landscape' : 'portrait'] };
  }
  if (routeName !== 'Module' || isShort || isSmallPhone)
    return { top: insets.top + BELOW_HEADER_OFFSET };
  return { top: insets.top + BELOW_ORDER_STRIP_OFFSETS[isNarrow ? 'narrow' : 'regular'] };
}
