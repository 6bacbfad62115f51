import { useWindowDimensions } from 'react-native';

/** Returns whether the window is too narrow, or too short, for the full-size layout. */
export function useIsCompact() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < 360, isShort: height < 700 };
}
