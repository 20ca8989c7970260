import type { TextStyle } from 'react-native';
import extended from '../../assets/fonts/Overpass-Bold-latin-ext.woff2';
import latin from '../../assets/fonts/Overpass-Bold-latin.woff2';
import vietnamese from '../../assets/fonts/Overpass-Bold-vietnamese.woff2';

// A file is fetched only when one of its letters is on screen. Where they overlap, the later wins.
const FILES = [
  { url: extended, unicodeRange: 'U+100-2BA, U+1E00-1E9F' },
  {
    url: vietnamese,
    unicodeRange: 'U+102-103, U+110-111, U+128-129, U+168-169, U+1A0-1A1, U+1AF-1B0, U+1EA0-1EF9',
  },
  { url: latin, unicodeRange: 'U+0-FF, U+131, U+152-153, U+2BB-2BC, U+2000-206F, U+2212' },
];

for (const { url, unicodeRange } of FILES) {
  const descriptors = { unicodeRange, weight: '700', display: 'swap' } as const;
  document.fonts.add(new FontFace('Overpass', `url(${url})`, descriptors));
}

// Fetched while the app starts, so that the first screen is not laid out again for its lettering.
document.fonts.load('700 1em Overpass').catch(() => {});

/** The lettering of signs. Text shows in the browser's own face until the font has arrived. */
export const signFace: TextStyle = {
  fontFamily: 'Overpass, system-ui, sans-serif',
  fontWeight: '700',
};
