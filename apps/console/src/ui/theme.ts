import { colorsTuple, createTheme, isLightColor, type CSSVariablesResolver } from '@mantine/core';
import { deployment } from '../services/deployment';

const { brand, brandDark } = deployment.insurer.colors;

export const theme = createTheme({
  colors: {
    brand: colorsTuple(brand),
    // prettier-ignore
    dark: ['#f2f4f3', '#cdd3d5', '#aab4b7', '#859094', '#333b3e', '#2b3336', '#232a2c', '#1c2123', '#161a1b', '#101314'],
  },
  primaryColor: 'brand',
  black: '#14191b',
  autoContrast: true,
  respectReducedMotion: true,
  cursorType: 'pointer',
  defaultRadius: 6,
  headings: {
    fontWeight: '650',
    sizes: {
      h1: { fontSize: '1.375rem' },
      h2: { fontSize: '0.9375rem' },
      h3: { fontSize: '0.875rem' },
    },
  },
  components: {
    Text: { defaultProps: { size: 'sm' } },
    Anchor: { defaultProps: { size: 'sm', underline: 'always' } },
    Modal: { defaultProps: { closeButtonProps: { 'aria-label': 'Close' } } },
    Drawer: { defaultProps: { position: 'right', closeButtonProps: { 'aria-label': 'Close' } } },
    InputWrapper: { defaultProps: { errorProps: { role: 'alert' } } },
  },
});

/** The palette of LOOK.md. */
const palettes = {
  light: {
    accent: brand,
    ground: '#f0f1ee',
    muted: '#505a5e',
    line: '#d5d9d5',
    lineStrong: '#727c80',
    success: '#0a6234',
    warning: '#6b4700',
    danger: '#b3141b',
    info: '#0b4a9c',
  },
  dark: {
    accent: brandDark,
    ground: '#101314',
    muted: '#aab4b7',
    line: '#333b3e',
    lineStrong: '#859094',
    success: '#7fdfa9',
    warning: '#ffd666',
    danger: '#ffa39e',
    info: '#9cc5ff',
  },
};

function variablesOf(palette: typeof palettes.light) {
  const tint = (percent: number) =>
    `color-mix(in srgb, ${palette.accent} ${percent}%, transparent)`;
  return {
    ...Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])),
    '--mantine-color-dimmed': palette.muted,
    '--mantine-color-placeholder': palette.muted,
    '--mantine-color-error': palette.danger,
    '--mantine-color-red-text': palette.danger,
    '--mantine-color-red-filled': palettes.light.danger,
    '--mantine-color-red-filled-hover': '#931016',
    '--mantine-color-default-border': palette.line,
    '--mantine-color-anchor': palette.accent,
    '--mantine-color-brand-text': palette.accent,
    '--mantine-color-brand-filled-hover': `color-mix(in srgb, ${brand} 85%, black)`,
    '--mantine-color-brand-outline': palette.accent,
    '--mantine-color-brand-outline-hover': tint(6),
    '--mantine-color-brand-light': tint(10),
    '--mantine-color-brand-light-hover': tint(14),
    '--mantine-color-brand-light-color': palette.accent,
  };
}

export const colorVariables: CSSVariablesResolver = () => ({
  variables: { '--sign': brand, '--on-sign': isLightColor(brand) ? '#000' : '#fff' },
  light: variablesOf(palettes.light),
  dark: variablesOf(palettes.dark),
});
