declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  /** Makes an HTML element that takes React Native styles. */
  export function unstable_createElement(tag: string, props: object): ReactElement;
}
