import type { TextStyle } from 'react-native';
import { signFace } from '../platform/typeface';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { badge: 4, control: 8, plate: 12 } as const;

export const TOUCH_TARGET = 48;

/** In a wide window the app is a centred column. */
export const column = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export const typeScale = {
  display: { ...signFace, fontSize: 36, lineHeight: 44 },
  title: { ...signFace, fontSize: 24, lineHeight: 30 },
  heading: { ...signFace, fontSize: 19, lineHeight: 25 },
  action: { ...signFace, fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export const lightColors = {
  ground: '#f0f1ee',
  surface: '#ffffff',
  ink: '#14191b',
  inkMuted: '#505a5e',
  line: '#d5d9d5',
  lineStrong: '#727c80',
  scrim: '#101314a6',
  caution: '#ffc61a',
  onCaution: '#14191b',
  neutral: '#3d4649',
  neutralSoft: '#e4e7e3',
  info: '#0b4a9c',
  infoSoft: '#e0ebfa',
  success: '#0a6234',
  successSoft: '#dbf1e3',
  warning: '#6b4700',
  warningSoft: '#fff0c2',
  danger: '#b3141b',
  dangerSoft: '#fde6e4',
};

export const darkColors: typeof lightColors = {
  ground: '#101314',
  surface: '#1c2123',
  ink: '#f2f4f3',
  inkMuted: '#aab4b7',
  line: '#333b3e',
  lineStrong: '#859094',
  scrim: '#000000b8',
  caution: '#f5bd1f',
  onCaution: '#14191b',
  neutral: '#ccd4d6',
  neutralSoft: '#2b3235',
  info: '#9cc5ff',
  infoSoft: '#15283f',
  success: '#7fdfa9',
  successSoft: '#12301f',
  warning: '#ffd666',
  warningSoft: '#372b0a',
  danger: '#ffa39e',
  dangerSoft: '#421819',
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';
