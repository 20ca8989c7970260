import type { TextStyle } from 'react-native';
import fontUrl from '../../assets/fonts/Overpass-Bold.woff2';

document.fonts.add(new FontFace('Overpass', `url(${fontUrl})`, { weight: '700', display: 'swap' }));

/** The lettering of signs. Text shows in the browser's own face until the font has arrived. */
export const signFace: TextStyle = {
  fontFamily: 'Overpass, system-ui, sans-serif',
  fontWeight: '700',
};
