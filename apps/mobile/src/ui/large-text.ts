import { useWindowDimensions } from 'react-native';
import { column } from './tokens';

/** In a narrower window, measured in text of the usual size, long words break beside an icon. */
const NARROWEST_WITH_COLUMNS = 220;

/** True when text is so large that words need the whole width, and what is beside them must go under. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_WITH_COLUMNS;
}

/** The width of a letter or digit of the sign face, as a share of its size. */
const LETTER_WIDTH = 0.6;

/**
 * How far a text in the sign face may grow: to 200%, unless a word would then break, as a broken
 * amount is misread. `margins` is how much of the column it cannot use.
 */
export function useLargestScale(text: string, fontSize: number, margins: number): number {
  const room = Math.min(useWindowDimensions().width, column.maxWidth) - margins;
  const longestWord = Math.max(...text.split(' ').map((word) => word.length));
  const fitting = room / (longestWord * LETTER_WIDTH * fontSize);
  return Math.max(1, Math.min(fitting, 2));
}
