import { setBackgroundColorAsync } from 'expo-system-ui';

export interface Backdrop {
  dark: boolean;
  ground: string;
  ink: string;
}

/** Colours what lies behind the app, which shows during rotation and between screens. */
export function paintBackdrop({ ground }: Backdrop) {
  void setBackgroundColorAsync(ground);
}
