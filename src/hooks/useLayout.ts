import { useWindowDimensions } from 'react-native';

const TWO_PANE_MIN_WIDTH = 900;
const REGULAR_MIN_WIDTH = 600;
const REGULAR_MIN_HEIGHT = 500;
const REGULAR_PHONE_MIN_HEIGHT = 720;

export type Layout = {
  /** Room for two panes, such as a tablet in landscape. */
  isWide: boolean;
  /** A phone in portrait, or a slim split view. */
  isNarrow: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Narrow or short. */
  isPhoneSized: boolean;
  /** Narrow, and lower than most phones in portrait. */
  isSmallPhone: boolean;
  isLandscape: boolean;
};

/** Layout follows the window, not the device. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isShort = height < REGULAR_MIN_HEIGHT;
  const isNarrow = width < REGULAR_MIN_WIDTH;
  return {
    isWide: width >= TWO_PANE_MIN_WIDTH && !isShort,
    isNarrow,
    isShort,
    isPhoneSized: isNarrow || isShort,
    isSmallPhone: isNarrow && height < REGULAR_PHONE_MIN_HEIGHT,
    isLandscape: width > height,
  };
}
