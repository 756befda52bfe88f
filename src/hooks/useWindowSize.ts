import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;
const NARROW_WINDOW_WIDTH = 350;
const LARGE_FONT_SCALE = 1.5;

interface WindowSize {
  isShort: boolean;
  /** Relative to the text, so a large font scale makes any phone narrow. */
  isNarrow: boolean;
  /** Narrow at any font scale. */
  isSmallPhone: boolean;
  hasLargeText: boolean;
}

export function useWindowSize(): WindowSize {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height < SHORT_WINDOW_HEIGHT,
    isNarrow: width / fontScale < NARROW_WINDOW_WIDTH,
    isSmallPhone: width < NARROW_WINDOW_WIDTH,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
