import type { TextStyle } from 'react-native';

/** The lettering of signs. The font is built into the app, so nothing waits for it. */
export const signFace: TextStyle = { fontFamily: 'Overpass-Bold' };
