import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 375;

/** Returns whether the window is narrower than a regular phone's, so that headings must shrink. */
export function useIsNarrowWindow() {
  return useWindowDimensions().width < REGULAR_MIN_WIDTH;
}
