import type { Style } from './typesetting';

/** US Letter, in points. */
export const page = { left: 60, top: 54, width: 492, bottom: 712 };

const INK = '#14191b';
const MUTED = '#505a5e';
export const RULE = '#d5d9d5';

export const styles = {
  figure: { size: 28, weight: 700, color: INK },
  title: { size: 20, weight: 700, color: INK },
  heading: { size: 13, weight: 700, color: INK },
  value: { size: 11, weight: 700, color: INK },
  body: { size: 11, weight: 400, color: INK },
  label: { size: 11, weight: 400, color: MUTED },
  small: { size: 8.5, weight: 400, color: MUTED },
} satisfies Record<string, Style>;
