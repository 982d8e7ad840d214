import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 480;

/** True on a phone in landscape, where bars that do not scroll must be compact to leave room for the content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
