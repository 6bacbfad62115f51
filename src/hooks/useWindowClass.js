import { useWindowDimensions } from 'react-native';

/** Returns whether the window is narrower or shorter than a typical phone's, or a tablet's. */
export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < 360, isShort: height < 700, isTablet: width >= 600 };
}
