import type { Insurer } from '@insurance/domain/insurer';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { paintBackdrop } from '../platform/backdrop';
import { contrast, letteringOn, tint } from './contrast';
import { darkColors, lightColors } from './tokens';

type BrandColors = Insurer['colors'];

const TEXT_CONTRAST = 4.5;

export function createTheme({ brand, brandDark }: BrandColors, dark: boolean) {
  const base = dark ? darkColors : lightColors;
  const wanted = dark ? brandDark : brand;
  // A pale brand still makes a good sign, but not a link that anyone can read.
  const accent = contrast(wanted, base.neutralSoft) >= TEXT_CONTRAST ? wanted : base.ink;
  const colors = {
    ...base,
    sign: brand,
    onSign: letteringOn(brand),
    accent,
    onAccent: letteringOn(accent),
    accentSoft: tint(base.surface, accent),
  };
  return { dark, colors };
}

export type Theme = ReturnType<typeof createTheme>;
export type Color = keyof Theme['colors'];

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme needs a ThemeProvider above it');
  return theme;
}

export function ThemeProvider({ colors, children }: { colors: BrandColors; children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  const { brand, brandDark } = colors;
  const theme = useMemo(() => createTheme({ brand, brandDark }, dark), [brand, brandDark, dark]);

  useEffect(() => paintBackdrop({ dark: theme.dark, ...theme.colors }), [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Keeps what stands for paper, such as the ID card, dark on white at night too. */
export function Paper({ children }: { children: ReactNode }) {
  const { sign } = useTheme().colors;
  const theme = useMemo(() => createTheme({ brand: sign, brandDark: sign }, false), [sign]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Makes a hook for styles that depend on the theme. They are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const built = new WeakMap<Theme, Styles>();

  function stylesFor(theme: Theme) {
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return stylesFor(useTheme());
  };
}
