import { useWindowDimensions } from 'react-native';

const MIN_SCALED_HEIGHT = 640;

/** True when a small screen or large text leaves no room to keep optional bars fixed. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
}
