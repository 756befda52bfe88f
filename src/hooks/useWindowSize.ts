import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;
const NARROW_WINDOW_WIDTH = 350;

/** `isNarrow` is relative to the text, so a large font scale makes any phone narrow. */
export function useWindowSize(): { isShort: boolean; isNarrow: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return { isShort: height < SHORT_WINDOW_HEIGHT, isNarrow: width / fontScale < NARROW_WINDOW_WIDTH };
}
