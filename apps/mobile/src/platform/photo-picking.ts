/** Enough to read a license plate, and small enough to send on one bar of signal. */
export const LONGEST_SIDE = 2048;
export const QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export interface Picked {
  /** The copies that the app now keeps. None when the picker was canceled. */
  ids: string[];
  /** More were chosen than there was room for. */
  tooMany?: boolean;
  /** The app may not use the camera or the library. */
  refused?: boolean;
}
