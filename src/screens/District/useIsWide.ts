import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 720;

/** True when the window has room for table columns at the current text size. */
export function useIsWide(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDE_WIDTH;
}
