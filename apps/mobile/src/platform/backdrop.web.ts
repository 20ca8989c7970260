import type { Backdrop } from './backdrop';

const sheet = new CSSStyleSheet();
document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];

/** Colours the page itself, and gives it a focus ring of two tones, one of which always shows. */
export function paintBackdrop({ dark, ground, ink }: Backdrop) {
  sheet.replaceSync(`
    :root { color-scheme: ${dark ? 'dark' : 'light'}; }
    html, body { background: ${ground}; }
    :focus-visible { outline: 2px solid ${ink}; outline-offset: 2px; box-shadow: 0 0 0 2px ${ground}; }
    input, textarea, select { scroll-margin: 56px; }
    :is(input, textarea, select):focus-visible { outline-offset: 0; box-shadow: none; }
    div[tabindex]:not([role]):focus-visible { outline-offset: -2px; }
    [role='heading']:focus-visible { outline: none; box-shadow: none; }
  `);
}
