import { useWindowDimensions } from 'react-native';

/** In a narrower window, measured in text of the usual size, long words break beside an icon. */
const NARROWEST_WITH_COLUMNS = 220;

/** True when text is so large that words need the whole width, and what is beside them must go under. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_WITH_COLUMNS;
}
